import Toast from 'react-native-toast-message';
import { describeFailure } from './failure';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export function showToast(text: string, action?: ToastAction): void {
  Toast.show({
    type: 'success',
    text1: text,
    props: { action },
    visibilityTime: action ? 5000 : 3000,
  });
}

/** There is one toast at a time, so a burst of failures shows as one. */
export function showProblem(text: string): void {
  Toast.show({ type: 'error', text1: text, visibilityTime: 5000 });
}

export function showFailure(error: unknown): void {
  showProblem(describeFailure(error));
}
