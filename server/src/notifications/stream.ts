import { finished } from 'node:stream';
import { HEARTBEAT_MS, type streamEvents } from '@receptionist/contract';
import type { AddressedEvent } from '../platform/events';
import type { RouteContext } from '../platform/http/route';
import type { Reader } from '../platform/scope';
import { memberSignIns } from './signIns';

/** Past this, a client has stopped reading. It is cut off, and catches up when it reconnects. */
const MOST_UNSENT_BYTES = 64 * 1024;
const HEARTBEAT = ':\n\n';

async function sessionsWithAccess({ db }: Reader): Promise<Set<string>> {
  const sessions = await memberSignIns(db).select('sessions.id').execute();
  return new Set(sessions.map(({ id }) => id));
}

// However many streams an event goes to, they share one look at who still has access.
const accessByEvent = new WeakMap<AddressedEvent, Promise<Set<string>>>();

function accessAt(addressed: AddressedEvent, reader: Reader): Promise<Set<string>> {
  const access = accessByEvent.get(addressed) ?? sessionsWithAccess(reader);
  accessByEvent.set(addressed, access);
  return access;
}

/** Access is checked before every event and heartbeat, so nothing is sent once it has ended. */
export function openStream({
  scope,
  member,
  user,
  reply,
}: RouteContext<typeof streamEvents>): void {
  const { events } = scope.services;
  const response = reply.hijack().raw;
  let lastWrite = Promise.resolve();

  function end(): void {
    if (response.writableEnded) return;
    if (response.writableLength > 0) response.destroy();
    else response.end();
  }

  function send(text: string, access: Promise<Set<string>>): void {
    lastWrite = Promise.all([access, lastWrite]).then(([sessions]) => {
      const mayRead = sessions.has(user.sessionId) && Date.now() < user.tokenExpiresAt;
      if (!mayRead || response.writableLength > MOST_UNSENT_BYTES) end();
      else if (!response.writableEnded) response.write(text);
    }, end);
  }

  reply.headers({
    'content-type': 'text/event-stream; charset=utf-8',
    // Keeps a proxy from compressing or buffering the stream.
    'cache-control': 'no-store, no-transform',
    'x-accel-buffering': 'no',
    connection: 'close',
  });
  for (const [name, value] of Object.entries(reply.getHeaders())) {
    if (value !== undefined) response.setHeader(name, value);
  }
  response.write(HEARTBEAT);
  if (events.isClosed) return end();

  const unsubscribe = events.subscribe(scope.business.id, {
    receive(addressed) {
      if (addressed.memberId && addressed.memberId !== member.id) return;
      send(`data: ${JSON.stringify(addressed.event)}\n\n`, accessAt(addressed, scope));
    },
    interrupted: end,
  });
  const heartbeat = setInterval(() => send(HEARTBEAT, sessionsWithAccess(scope)), HEARTBEAT_MS);
  const expiry = setTimeout(end, user.tokenExpiresAt - Date.now());
  finished(response, () => {
    unsubscribe();
    clearInterval(heartbeat);
    clearTimeout(expiry);
  });
}
