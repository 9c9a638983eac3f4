import type { Endpoint, InputOf } from '@receptionist/contract';
import { useState } from 'react';
import { describeFailure } from '../services/failure';
import { type ActionOptions, useApiAction } from './useApiAction';

/** A write that asks first. While it asks, `dialog` holds the props that run a `ConfirmDialog`. */
export function useConfirmedAction<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  { refreshes, onDone }: Omit<ActionOptions<E>, 'onFailed'>,
) {
  const [isAsking, setAsking] = useState(false);
  const [problem, setProblem] = useState<string>();
  const onClose = () => setAsking(false);
  const action = useApiAction(endpoint, {
    refreshes,
    onDone(reply) {
      onClose();
      return onDone?.(reply);
    },
    onFailed: (error) => setProblem(describeFailure(error)),
  });
  function ask(): void {
    setProblem(undefined);
    setAsking(true);
  }
  const onConfirm = () => action.mutate(input);
  return { ask, dialog: isAsking && { busy: action.isPending, problem, onConfirm, onClose } };
}
