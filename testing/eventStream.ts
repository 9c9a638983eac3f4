import type { BusinessEvent } from '@receptionist/contract';
import { createParser } from 'eventsource-parser';
import type { TestUser } from './apiClient';

/** Opens `GET /events` as `user`, and collects what arrives. */
export async function listen(user: Pick<TestUser, 'url' | 'tokens'>, headers = {}) {
  const abort = new AbortController();
  const response = await fetch(`${user.url}/events`, {
    headers: { authorization: `Bearer ${user.tokens.accessToken}`, ...headers },
    signal: abort.signal,
  });
  const stream = {
    response,
    events: [] as BusinessEvent[],
    heartbeats: 0,
    hasEnded: false,
    notifications: () => stream.events.filter((event) => event.notification),
    close: () => abort.abort(),
  };
  const parser = createParser({
    onEvent: ({ data }) => stream.events.push(JSON.parse(data)),
    onComment: () => stream.heartbeats++,
  });
  void response
    .body!.pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: parser.feed }))
    .catch(() => undefined)
    .then(() => (stream.hasEnded = true));
  return stream;
}
