import { type Caller, numberToRing } from '@receptionist/contract';
import { useCallback } from 'react';
import { dial } from '../services/dialer';
import { useChangeMessage } from './useChangeMessage';

/** Dials a caller. With their message's id, the team then sees who called back, and when. */
export function useCallBack(): (caller: Caller, messageId?: string | null) => Promise<void> {
  const changeMessage = useChangeMessage();
  return useCallback(
    async (caller, messageId) => {
      const number = numberToRing(caller);
      const hasDialled = number !== null && (await dial(number));
      if (hasDialled && messageId) changeMessage(messageId, { calledBack: true, isRead: true });
    },
    [changeMessage],
  );
}
