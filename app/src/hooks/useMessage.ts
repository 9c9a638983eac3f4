import { getMessage } from '@receptionist/contract';
import { useMemo } from 'react';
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
  const message = useMemo(() => data && actions.reduce(messageAfter, data), [actions, data]);
  return { data: message, error, fetchStatus, refetch };
}
