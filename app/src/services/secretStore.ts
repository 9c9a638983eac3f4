import * as SecureStore from 'expo-secure-store';

export { deleteItemAsync, getItemAsync } from 'expo-secure-store';

/** By default a locked iPhone refuses the item, and a token renewed just then would be lost. */
export const setItemAsync = (key: string, value: string): Promise<void> =>
  SecureStore.setItemAsync(key, value, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
