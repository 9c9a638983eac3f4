import { openBrowserAsync } from 'expo-web-browser';
import { AppState } from 'react-native';

function appIsActiveAgain(): Promise<void> {
  return new Promise((resolve) => {
    const watch = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      watch.remove();
      resolve();
    });
  });
}

/** Opens an address that is still being fetched, and calls `onReturn` when the member is back. */
export async function browse(address: Promise<string>, onReturn: () => void): Promise<void> {
  const { type } = await openBrowserAsync(await address);
  // iOS answers when the browser is closed, Android as soon as it has opened.
  if (type === 'opened') void appIsActiveAgain().then(onReturn);
  else onReturn();
}
