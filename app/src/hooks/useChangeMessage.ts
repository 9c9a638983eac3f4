import type { Message } from '@receptionist/contract';
import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';
import { useAccount } from '../contexts/Account';
import { type Change, messageAfter } from '../services/messages/actions';
import { knownMessages } from '../services/messages/cache';
import { enqueue, waitingActions } from '../services/messages/queue';

/** A message that this device has never loaded, described so that a change moves no count. */
const UNSEEN = { receivedAt: '9999-01-01T00:00:00Z', isRead: true, isDone: true };

function shownNow(id: string): Message | undefined {
  const known = knownMessages().get(id);
  return known && waitingActions.get().reduce(messageAfter, known);
}

/** Changes a message in this member's name. It shows at once, and is sent when it can be. */
export function useChangeMessage(): (id: string, change: Change) => void {
  const { id: memberId, name } = useAccount().member;
  return useCallback(
    (id, change) => {
      const { receivedAt, isRead, isDone } = shownNow(id) ?? UNSEEN;
      enqueue({
        kind: 'change',
        key: randomUUID(),
        before: { id, receivedAt, isRead, isDone },
        change,
        by: { memberId, name, at: new Date().toISOString() },
      });
    },
    [memberId, name],
  );
}
