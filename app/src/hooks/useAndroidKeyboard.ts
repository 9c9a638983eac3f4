import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';

/** The keyboard's height above the navigation bar. It is 0 while closed, and on other platforms. */
export function useAndroidKeyboard(): number {
  const [height, setHeight] = useState(() => (IS_ANDROID && Keyboard.metrics()?.height) || 0);
  useEffect(() => {
    if (!IS_ANDROID) return undefined;
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}
