import AsyncStorage from '@react-native-async-storage/async-storage';
import { onSignOut, type Session, session } from './session';

const PREFIX = 'user/';

export function storageKey({ userId }: Session, name: string): string {
  return `${PREFIX}${userId}/${name}`;
}

/** What this device keeps for one sign-in. A write that comes after the sign-out is dropped. */
export function storageOf(owner: Session) {
  return {
    getItem: (name: string) => AsyncStorage.getItem(storageKey(owner, name)),
    removeItem: (name: string) => AsyncStorage.removeItem(storageKey(owner, name)),
    async setItem(name: string, value: string): Promise<void> {
      if (session.get() === owner) await AsyncStorage.setItem(storageKey(owner, name), value);
    },
  };
}

async function removeKeys(isUnwanted: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(isUnwanted);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Removes what other users left, as when the app was killed in the middle of a sign-out. */
export function removeLeftovers(owner: Session): Promise<void> {
  return removeKeys((key) => key.startsWith(PREFIX) && !key.startsWith(storageKey(owner, '')));
}

onSignOut((ended) => removeKeys((key) => key.startsWith(storageKey(ended, ''))));
