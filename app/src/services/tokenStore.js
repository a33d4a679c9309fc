import * as SecureStore from 'expo-secure-store';

const KEY = 'binjari.token';

// iOS may start an app while the phone is locked, when by default the token could not be read.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
