import { getAnswering, getUsage } from '@receptionist/contract';
import { useAccount } from '../contexts/Account';
import { dueNotices, type Notice } from '../utils/notices';
import { useApiQuery } from './useApiQuery';
import { useSubscription } from './useBilling';

export function useNotices(): Notice[] {
  const { isAdmin } = useAccount();
  const subscription = useSubscription().data;
  return dueNotices({
    answering: useApiQuery(getAnswering).data,
    usage: useApiQuery(getUsage).data,
    // Someone who was an admin may still have it in their cache.
    billing: isAdmin ? subscription?.notices : [],
  });
}
