import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../tokenStorage';

const KEY = 'sessionToken';
// iOS can launch the app while the phone is locked, when the default class is unreadable.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
    readToken: () => SecureStore.getItemAsync(KEY, OPTIONS),
    writeToken: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
