import type { Tokens } from '@receptionist/contract';
import { createStore } from '../utils/store';
import { deleteItemAsync, getItemAsync, setItemAsync } from './secretStore';

const TOKENS_KEY = 'tokens';

/** One sign-in. Its tokens rotate while the object stays, so its identity tells sign-ins apart. */
export interface Session {
  tokens: Tokens;
}

/** Undefined until the keychain has been read; null when signed out. */
export const session = createStore<Session | null | undefined>(undefined);

const cleanups = new Set<() => unknown>();

/** Registers what must be wiped from this device when its sign-in ends. */
export function onSignOut(cleanup: () => unknown): () => void {
  cleanups.add(cleanup);
  return () => void cleanups.delete(cleanup);
}

export async function restoreSession(): Promise<void> {
  const stored = await getItemAsync(TOKENS_KEY);
  session.set(stored ? { tokens: JSON.parse(stored) as Tokens } : null);
}

export async function beginSession(tokens: Tokens): Promise<void> {
  await setItemAsync(TOKENS_KEY, JSON.stringify(tokens));
  session.set({ tokens });
}

export async function rotateTokens(current: Session, tokens: Tokens): Promise<void> {
  if (session.get() !== current) return;
  current.tokens = tokens;
  await setItemAsync(TOKENS_KEY, JSON.stringify(tokens));
}

export async function endSession(): Promise<void> {
  session.set(null);
  await Promise.allSettled([
    deleteItemAsync(TOKENS_KEY),
    ...[...cleanups].map(async (cleanup) => cleanup()),
  ]);
}
