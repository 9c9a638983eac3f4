// The page itself goes to the provider and back. A popup could not report its result: the server's
// opener policy cuts it off from this window, and phones' browsers block one that opens late.
import { SIGN_IN_RETURN_PATH } from '@receptionist/contract';
import type { BrowserReturn } from './browserReturn';

const VISIT_KEY = 'providerVisit';
const RETURN_PATH = `/app/${SIGN_IN_RETURN_PATH}`;

interface Visit {
  verifier: string;
  leftFrom: string;
}

export const returnUrl = (): string => location.origin + RETURN_PATH;

export async function visit(url: string, verifier: string): Promise<BrowserReturn | undefined> {
  const stored: Visit = { verifier, leftFrom: location.href };
  sessionStorage.setItem(VISIT_KEY, JSON.stringify(stored));
  location.assign(url);
  return undefined;
}

/** Takes the code out of the address, which then opens the screen that the visit began on. */
function arrive(): BrowserReturn | undefined {
  if (location.pathname !== RETURN_PATH) return undefined;
  const url = location.href;
  const stored = JSON.parse(sessionStorage.getItem(VISIT_KEY) ?? 'null') as Visit | null;
  sessionStorage.removeItem(VISIT_KEY);
  history.replaceState(null, '', stored?.leftFrom ?? '/app/');
  return stored ? { url, verifier: stored.verifier } : undefined;
}

let waiting = arrive();

export function takeWaitingReturn(): BrowserReturn | undefined {
  const taken = waiting;
  waiting = undefined;
  return taken;
}
