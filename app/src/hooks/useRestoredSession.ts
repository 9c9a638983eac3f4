import { useEffect, useState } from 'react';
import { openOfflineData } from '../services/offlineData';
import { restoreSession, type Session, session } from '../services/session';
import { useStore } from './useStore';

/** The sign-in, or null without one. Undefined until what the device keeps for it has been read. */
export function useRestoredSession(): Session | null | undefined {
  const current = useStore(session);
  const [restoredFor, setRestoredFor] = useState<Session>();
  // A keychain that cannot be read leaves the sign-in screen.
  useEffect(() => void restoreSession().catch(() => session.set(null)), []);
  useEffect(() => {
    if (!current) return undefined;
    const { restored, close } = openOfflineData(current);
    void restored.then(() => session.get() === current && setRestoredFor(current));
    return close;
  }, [current]);
  return current && current !== restoredFor ? undefined : current;
}
