import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../contexts/Account';
import { startLiveUpdates } from '../services/live/liveUpdates';
import { syncPushToken } from '../services/push/registration';
import { useOnline } from './useOnline';

/** Holds the event stream open, and keeps the server's copy of the push token right. */
export function useLiveUpdates(): void {
  const { business } = useAccount();
  const isOnline = useOnline();
  useEffect(() => startLiveUpdates(business.id), [business.id]);
  useEffect(() => {
    void syncPushToken();
    // The member may be coming back from the system's settings.
    return focusManager.subscribe((isFocused) => void (isFocused && syncPushToken()));
  }, [isOnline]);
}
