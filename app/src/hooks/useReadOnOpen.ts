import type { Message } from '@receptionist/contract';
import { useEffect, useRef } from 'react';
import { useChangeMessage } from './useChangeMessage';

/**
 * Marks a message read once, when it opens: at once if the device's copy is unread, else if the
 * server's turns out to be. Gives a function that calls this off, for when the member has chosen.
 */
export function useReadOnOpen({ id, isRead }: Message, isFetching: boolean): () => void {
  const changeMessage = useChangeMessage();
  const isDecided = useRef(false);
  useEffect(() => {
    if (isDecided.current) return;
    isDecided.current = !isRead || !isFetching;
    if (!isRead) changeMessage(id, { isRead: true });
  }, [changeMessage, id, isRead, isFetching]);
  return () => void (isDecided.current = true);
}
