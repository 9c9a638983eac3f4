import { SIGN_IN_RETURN_PATH } from '@receptionist/contract';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { BrowserReturn } from './browserReturn';

export const returnUrl = (): string => createURL(SIGN_IN_RETURN_PATH);

/** Undefined when the person closes the browser. */
export async function visit(url: string, verifier: string): Promise<BrowserReturn | undefined> {
  const result = await openAuthSessionAsync(url, returnUrl());
  return result.type === 'success' ? { url: result.url, verifier } : undefined;
}

/** A phone's visit ends where it began, so no return ever waits for the app to start. */
export function takeWaitingReturn(): BrowserReturn | undefined {
  return undefined;
}
