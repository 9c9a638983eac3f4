import {
  listSignInProviders,
  type ProviderProof,
  type SignInProvider,
} from '@receptionist/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { describeFailure } from '../services/failure';
import { takeWaitingReturn } from '../services/providerSignIn/browser';
import { type BrowserReturn, proofOf } from '../services/providerSignIn/browserReturn';
import { visitProvider } from '../services/providerSignIn/start';
import { useApiQuery } from './useApiQuery';

/** Sends the person to a provider, and hands the proof that they bring back to `redeem`. */
export function useProviderSignIn(redeem: (proof: ProviderProof) => Promise<unknown>) {
  const providers = useApiQuery(listSignInProviders).data?.items ?? [];
  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(step: SignInProvider | BrowserReturn) {
      const returned = typeof step === 'string' ? await visitProvider(step) : step;
      const proof = returned && proofOf(returned);
      if (proof) await redeem(proof);
    },
  });
  useEffect(() => {
    const returned = takeWaitingReturn();
    if (returned) mutate(returned);
  }, [mutate]);
  return {
    providers,
    start: (provider: SignInProvider) => void (isPending || mutate(provider)),
    isBusyWith: (provider: SignInProvider) => isPending && variables === provider,
    problem: error ? describeFailure(error) : undefined,
  };
}
