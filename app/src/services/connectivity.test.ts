import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { openFlakyLine } from '../../../testing/flakyLine';
import { http } from './api';
import './connectivity';
import { serverAddress } from './serverAddress';

const reportNetwork = (NetInfo.addEventListener as jest.Mock).mock.calls[0][0];
const reportAppState = (AppState.addEventListener as jest.Mock).mock.calls.at(-1)[1];

afterAll(() => reportNetwork({ type: 'none', isConnected: false }));

test("the server's answer decides, whatever Android says of the internet", async () => {
  const line = await openFlakyLine(serverAddress);
  http.defaults.baseURL = line.url;
  const wifi = { type: 'wifi', isConnected: true };
  line.when(/health/, 'cut');
  reportNetwork({ ...wifi, isInternetReachable: true });
  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));
  reportNetwork({ ...wifi, isInternetReachable: true });
  expect(onlineManager.isOnline()).toBe(false);

  line.mend();
  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
  reportNetwork({ ...wifi, isInternetReachable: false });
  expect(onlineManager.isOnline()).toBe(true);
  reportNetwork({ type: 'none', isConnected: false });
  expect(onlineManager.isOnline()).toBe(false);
  line.close();
});

test('the app stays in front under a prompt, until it goes to the background', () => {
  reportAppState('inactive');
  expect(focusManager.isFocused()).toBe(true);
  reportAppState('background');
  expect(focusManager.isFocused()).toBe(false);
});
