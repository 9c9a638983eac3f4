import { getMessage } from '@receptionist/contract';
import { useMemo } from 'react';
import { ApiFailure } from '../services/failure';
import { messageAfter } from '../services/messages/actions';
import { knownMessages } from '../services/messages/cache';
import { waitingActions } from '../services/messages/queue';
import { useApiQuery } from './useApiQuery';
import { useStore } from './useStore';

/** One message with the waiting actions laid over it, at once if any list has it. Fits `Loaded`. */
export function useMessage(id: string) {
  const { data, error, fetchStatus, refetch } = useApiQuery(
    getMessage,
    { params: { id } },
    { initialData: () => knownMessages().get(id), initialDataUpdatedAt: 1 },
  );
  const actions = useStore(waitingActions);
  const isGone = error instanceof ApiFailure && error.status === 404;
  const message = useMemo(
    () => (data && !isGone ? actions.reduce(messageAfter, data) : undefined),
    [actions, data, isGone],
  );
  return { data: message, error, fetchStatus, refetch };
}
