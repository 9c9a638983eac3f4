import { connectCalendar, startGoogleCalendar } from '@receptionist/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { callApi } from '../services/api';
import { returnUrl, takeWaitingReturn, visit } from '../services/providerSignIn/browser';
import { type BrowserReturn, proofOf } from '../services/providerSignIn/browserReturn';
import { refreshAfter } from '../services/queryClient';
import { showFailure } from '../services/toast';

async function askConsent(): Promise<BrowserReturn | undefined> {
  const { url, state } = await callApi(startGoogleCalendar, { body: { returnUrl: returnUrl() } });
  return visit(url, state);
}

async function connect(waiting?: BrowserReturn): Promise<void> {
  const returned = waiting ?? (await askConsent());
  const proof = returned && proofOf(returned);
  if (!proof) return;
  await callApi(connectCalendar, {
    body: { provider: 'google', code: proof.code, state: proof.verifier },
  });
  await refreshAfter('booking');
}

/** Connects through the browser. On the web the page itself leaves, and finishes here when it is back. */
export function useGoogleCalendar() {
  const { mutate, isPending } = useMutation({ mutationFn: connect, onError: showFailure });
  useEffect(() => {
    const waiting = takeWaitingReturn();
    if (waiting) mutate(waiting);
  }, [mutate]);
  return { connect: () => mutate(undefined), isConnecting: isPending };
}
