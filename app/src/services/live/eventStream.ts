import {
  type BusinessEvent,
  businessEventSchema,
  HEARTBEAT_MS,
  streamEvents,
} from '@receptionist/contract';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { presentSession, replaceAccessToken } from '../api';
import { recheckConnection } from '../connectivity';
import { serverAddress } from '../serverAddress';

interface Listener {
  /** Whatever happened before this was missed. */
  onOpen(): void;
  onEvent(event: BusinessEvent): void;
  /** The sign-in no longer belongs to a business. */
  onRefused(): void;
}

const SILENCE_MS = 2.5 * HEARTBEAT_MS;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Keeps the event stream open until the returned function is called. */
export function openEventStream(listener: Listener): () => void {
  const signIn = presentSession();
  let connection: AbortController;
  let timer: ReturnType<typeof setTimeout>;
  let retryMs = FIRST_RETRY_MS;

  function hangUp(): void {
    clearTimeout(timer);
    connection.abort();
  }

  function retry(): void {
    hangUp();
    // A server that has gone then shows as Offline, and its return ends the back-off.
    recheckConnection();
    // At a random point, so that a restarted server does not get every phone at once.
    timer = setTimeout(connect, retryMs * (0.5 + Math.random() / 2));
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  /** `expo/fetch` has no timeout, and a dead line looks like a quiet one. */
  function expectHeartbeat(): void {
    clearTimeout(timer);
    timer = setTimeout(retry, SILENCE_MS);
  }

  async function read(signal: AbortSignal): Promise<void> {
    const { accessToken } = signIn().tokens;
    const response = await fetch(`${serverAddress}${streamEvents.path}`, {
      headers: { accept: 'text/event-stream', authorization: `Bearer ${accessToken}` },
      signal,
    });
    if (signal.aborted) return;
    if (response.status === 401) return replaceAccessToken(signIn(), accessToken);
    if (response.status === 403) return listener.onRefused();
    if (!response.ok || !response.body) return;

    const parser = createParser({
      onEvent({ data }) {
        // A newer server may send a type that this app does not know.
        const event = businessEventSchema.safeParse(JSON.parse(data));
        if (event.success) listener.onEvent(event.data);
      },
    });
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (let chunks = 0; ; chunks++) {
      const { done, value } = await reader.read();
      if (done || signal.aborted) return;
      // A stream that opens only to end at once must still back off.
      if (chunks === 0) listener.onOpen();
      else retryMs = FIRST_RETRY_MS;
      signIn();
      expectHeartbeat();
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  function connect(): void {
    connection = new AbortController();
    const { signal } = connection;
    const ended = () => void (signal.aborted || retry());
    expectHeartbeat();
    read(signal).then(ended, ended);
  }

  connect();
  return hangUp;
}
