import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';
import { serverAddress } from './serverAddress';

// Before any listener: left alone, NetInfo asks Google whether there is a connection.
NetInfo.configure({
  reachabilityUrl: `${serverAddress}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async ({ status }) => status === 200,
  reachabilityShortTimeout: 3000,
  useNativeReachability: false,
});

export function recheckConnection(): void {
  void NetInfo.refresh();
}

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // While a check is under way there is no verdict, and the last one stands.
    if (isConnected === false) setOnline(false);
    else if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
  }),
);

if (Platform.OS === 'web') {
  // In Chromium NetInfo listens to `navigator.connection` alone, which can miss these.
  window.addEventListener('online', recheckConnection);
  window.addEventListener('offline', recheckConnection);
}

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => {
    setFocused(state === 'active');
    // iOS sends no network changes to an app in the background.
    if (state === 'active') recheckConnection();
  });
  return () => subscription.remove();
});
