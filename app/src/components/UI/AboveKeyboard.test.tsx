import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { AboveKeyboard } from './AboveKeyboard';

const [SHOW, HIDE] =
  Platform.OS === 'ios'
    ? ['keyboardWillShow', 'keyboardWillHide']
    : ['keyboardDidShow', 'keyboardDidHide'];

const keyboard = (event: string, screenY: number, height: number) =>
  act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY, height } }));
const gap = () => StyleSheet.flatten(screen.getByTestId('page').props.style)?.paddingBottom ?? 0;

test('a page makes room for the keyboard, and leaves no gap once it has closed', async () => {
  render(<AboveKeyboard testID="page" />);
  const nativeEvent = { layout: { y: 0, height: 800 } };
  await act(async () =>
    fireEvent(screen.getByTestId('page'), 'layout', { nativeEvent, persist() {} }),
  );
  await keyboard(SHOW, 500, 300);
  expect(gap()).toBe(300);
  // Android sends the height between the system bars.
  await keyboard(HIDE, 728, 0);
  expect(gap()).toBe(0);
});
