import { getUsage, HEARTBEAT_MS, listCalls } from '@receptionist/contract';
import { focusManager, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { openBusiness } from '../../../../testing/apiClient';
import { apiQuery } from '../queries';
import { queryClient } from '../queryClient';
import { serverAddress } from '../serverAddress';
import { beginSession } from '../session';
import { openEventStream } from './eventStream';
import { startLiveUpdates } from './liveUpdates';

jest.mock('expo/fetch', () => ({ fetch: jest.fn(globalThis.fetch) }));
const { fetch } = require('expo/fetch');
const { phone } = require('expo-notifications');

const openStreams = () => fetch.mock.calls.filter(([, { signal }]) => !signal.aborted).length;
const stops: (() => void)[] = [];

afterEach(() => {
  stops.splice(0).forEach((stop) => stop());
  jest.useRealTimers();
});

/** Gives the observer once it has loaded, and loaded again for the stream's opening. */
async function watch(endpoint) {
  const owner = await openBusiness(serverAddress);
  await beginSession(owner.tokens);
  const query = apiQuery(endpoint);
  const observer = new QueryObserver<any>(queryClient, query as any);
  await queryClient.fetchQuery(query);
  stops.push(
    observer.subscribe(() => undefined),
    startLiveUpdates(owner.business.id),
  );
  const loads = () => queryClient.getQueryState(query.queryKey)!.dataUpdateCount;
  await waitFor(() => expect(loads()).toBe(2));
  return { owner, loads, shown: () => observer.getCurrentResult().data };
}

test('the stream closes in the background, and the return catches up', async () => {
  const { owner, shown } = await watch(getUsage);
  focusManager.setFocused(false);
  expect(openStreams()).toBe(0);
  await owner.report({ durationSec: 61 });
  expect(shown().usedMinutes).toBe(0);
  focusManager.setFocused(true);
  await waitFor(() => expect(shown().usedMinutes).toBe(2));
  expect(openStreams()).toBe(1);
});

test('a call and its notification load the list once', async () => {
  const { owner, loads, shown } = await watch(listCalls);
  await owner.report();
  await waitFor(() => expect([phone.tray.length, shown().items.length]).toEqual([1, 1]));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(loads()).toBe(3);
});

test('heartbeats keep a stream, and one that falls silent is replaced', async () => {
  await beginSession((await openBusiness(serverAddress)).tokens);
  jest.useFakeTimers();
  let beat!: () => void;
  const read = () =>
    new Promise((resolve) => (beat = () => resolve({ value: Buffer.from(':\n\n') })));
  const silentLine = { ok: true, body: { getReader: () => ({ read }) } };
  fetch.mockResolvedValueOnce(silentLine).mockResolvedValueOnce(silentLine);
  stops.push(openEventStream({ onOpen() {}, onEvent() {}, onRefused() {} }));
  for (let beats = 0; beats < 5; beats++) {
    await jest.advanceTimersByTimeAsync(HEARTBEAT_MS);
    beat();
  }
  expect(fetch).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(3 * HEARTBEAT_MS);
  expect(fetch).toHaveBeenCalledTimes(2);
  expect(openStreams()).toBe(1);
});
