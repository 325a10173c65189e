import type { TokenStorage } from '../tokenStorage';

const KEY = 'sessionToken';

export const tokenStorage: TokenStorage = {
    readToken: async () => localStorage.getItem(KEY),
    writeToken: async (token) => localStorage.setItem(KEY, token),
    deleteToken: async () => localStorage.removeItem(KEY),
};
