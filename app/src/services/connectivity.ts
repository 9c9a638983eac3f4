import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { getHealth, MINUTE_MS } from '@receptionist/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';
import { callApi } from './api';

const OFFLINE_RECHECK_MS = 3000;

// NetInfo only says which network there is. Its own check asks Google, and on Android it puts the
// system's verdict in place of any other, though the server may be down, or up on the local network.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function recheckConnection(): void {
  void NetInfo.refresh();
}

/** Online means that the server answers. While it is being asked, the last verdict stands. */
onlineManager.setEventListener((setOnline) => {
  let network: NetInfoState['type'] | undefined;
  let check: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout>;

  function stopChecking(): void {
    clearTimeout(timer);
    check?.abort();
    check = undefined;
  }

  async function askServer(): Promise<void> {
    stopChecking();
    check = new AbortController();
    const { signal } = check;
    const hasAnswered = await callApi(getHealth, {}, { signal }).then(Boolean, () => false);
    if (signal.aborted) return;
    check = undefined;
    timer = setTimeout(askServer, hasAnswered ? MINUTE_MS : OFFLINE_RECHECK_MS);
    setOnline(hasAnswered);
  }

  const stopListening = NetInfo.addEventListener(({ isConnected, type }) => {
    if (isConnected === false) {
      stopChecking();
      setOnline(false);
    } else if (!check || type !== network) {
      void askServer();
    }
    network = type;
  });
  return () => {
    stopListening();
    stopChecking();
  };
});

if (Platform.OS === 'web') {
  // In Chromium NetInfo listens to `navigator.connection` alone, which can miss these.
  window.addEventListener('online', recheckConnection);
  window.addEventListener('offline', recheckConnection);
}

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => {
    // An iPhone is `inactive` under a prompt or the notification centre, with the app still running.
    setFocused(state !== 'background');
    // iOS sends no network changes to an app in the background.
    if (state === 'active') recheckConnection();
  });
  return () => subscription.remove();
});
