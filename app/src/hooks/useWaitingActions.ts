import { waitingActions } from '../services/messages/queue';
import { useStore } from './useStore';

/** How many changes to messages the server has not confirmed yet. Signing out loses them. */
export function useWaitingActions(): number {
  return useStore(waitingActions).length;
}
