import { type Tokens, tokensSchema } from '@receptionist/contract';
import { parseJson } from '../utils/parseJson';
import { createStore } from '../utils/store';
import { onWriteElsewhere } from './otherTabs';
import { deleteItemAsync, getItemAsync, setItemAsync } from './secretStore';

const TOKENS_KEY = 'tokens';

/** One sign-in. Its tokens rotate while the object stays, so its identity tells sign-ins apart. */
export interface Session {
  readonly userId: string;
  tokens: Tokens;
}

/** Undefined until the keychain has been read; null when signed out. */
export const session = createStore<Session | null | undefined>(undefined);

type Cleanup = (ended: Session) => unknown;
const cleanups = new Set<Cleanup>();

/** Registers what must be wiped from this device when its sign-in ends. */
export function onSignOut(cleanup: Cleanup): () => void {
  cleanups.add(cleanup);
  return () => void cleanups.delete(cleanup);
}

/** The token's subject, which is known without a connection. */
function userOf({ refreshToken }: Tokens): string {
  try {
    const claims = (refreshToken.split('.')[1] ?? '').replace(/-/g, '+').replace(/_/g, '/');
    const padded = claims.padEnd(Math.ceil(claims.length / 4) * 4, '=');
    return (JSON.parse(atob(padded)) as { sub: string }).sub;
  } catch {
    return 'unknown';
  }
}

async function leave(): Promise<void> {
  const ended = session.get();
  session.set(null);
  if (ended) await Promise.allSettled([...cleanups].map(async (cleanup) => cleanup(ended)));
}

async function adopt(tokens: Tokens): Promise<void> {
  const userId = userOf(tokens);
  const current = session.get();
  if (current?.userId === userId) {
    current.tokens = tokens;
    return;
  }
  if (current) await leave();
  session.set({ userId, tokens });
}

/** Takes on the stored sign-in: at the start, and whenever another tab may have changed it. */
export async function restoreSession(): Promise<void> {
  const before = session.get();
  const { data: tokens } = tokensSchema.safeParse(parseJson(await getItemAsync(TOKENS_KEY)));
  if (session.get() !== before) return;
  await (tokens ? adopt(tokens) : leave());
}

onWriteElsewhere(TOKENS_KEY, () => void restoreSession());

export async function beginSession(tokens: Tokens): Promise<void> {
  await setItemAsync(TOKENS_KEY, JSON.stringify(tokens));
  await adopt(tokens);
}

export async function rotateTokens(current: Session, tokens: Tokens): Promise<void> {
  current.tokens = tokens;
  await setItemAsync(TOKENS_KEY, JSON.stringify(tokens));
}

export async function endSession(): Promise<void> {
  await Promise.allSettled([deleteItemAsync(TOKENS_KEY), leave()]);
}
