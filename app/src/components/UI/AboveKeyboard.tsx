import { KeyboardAvoidingView, type KeyboardAvoidingViewProps, Platform } from 'react-native';
import { useAndroidKeyboard } from '../../hooks/useAndroidKeyboard';

/** Ends where the keyboard begins. */
export function AboveKeyboard(props: Omit<KeyboardAvoidingViewProps, 'behavior'>) {
  // Edge to edge, Android puts a closed keyboard's top too high by the system bars, leaving a gap.
  const isClosed = useAndroidKeyboard() === 0 && Platform.OS === 'android';
  return <KeyboardAvoidingView {...props} behavior={isClosed ? undefined : 'padding'} />;
}
