import type { Endpoint, EventType, InputArgs, InputOf, ReplyOf } from '@receptionist/contract';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { callApi, type CallOptions } from '../services/api';
import { refreshAfter } from '../services/queryClient';
import { showFailure } from '../services/toast';

export interface ActionOptions<E extends Endpoint> {
  /** What the write makes out of date. It is refreshed before `onDone`, so the next screen shows the change. */
  refreshes?: EventType[];
  onDone?(reply: ReplyOf<E>): unknown;
  /** Default: a toast. */
  onFailed?(error: Error): void;
}

/** A write that needs a connection. Trying again after a lost reply creates nothing twice. */
export function useApiAction<E extends Endpoint>(
  endpoint: E,
  { refreshes = [], onDone, onFailed = showFailure }: ActionOptions<E> = {},
) {
  const idempotencyKey = useRef<string>(undefined);
  return useMutation({
    async mutationFn(input: InputOf<E>) {
      idempotencyKey.current ??= randomUUID();
      const args = [input, { idempotencyKey: idempotencyKey.current }] as InputArgs<E, CallOptions>;
      const reply = await callApi(endpoint, ...args);
      idempotencyKey.current = undefined;
      await refreshAfter(...refreshes);
      return reply;
    },
    onSuccess: (reply) => onDone?.(reply),
    onError: (error) => onFailed(error),
  });
}
