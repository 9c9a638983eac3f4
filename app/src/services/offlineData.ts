import { removeLeftovers } from './deviceStorage';
import { keepQueue } from './messages/queue';
import { keepCache } from './persistedCache';
import { type Session, session } from './session';

/** Restores a sign-in's cache and queue, and keeps both going until `close` or its end. */
export function openOfflineData(owner: Session) {
  const life = new AbortController();
  const close = () => life.abort();
  life.signal.addEventListener('abort', session.subscribe(close));
  async function restore(): Promise<void> {
    await keepCache(owner, life.signal);
    await keepQueue(owner, life.signal);
  }
  return { restored: Promise.allSettled([restore(), removeLeftovers(owner)]), close };
}
