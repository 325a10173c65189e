import type { TokenStorage } from '@/platform/tokenStorage';

export function createFakeTokenStorage(): TokenStorage {
    let storedToken: string | null = null;
    return {
        readToken: async () => storedToken,
        writeToken: async (token) => void (storedToken = token),
        deleteToken: async () => void (storedToken = null),
    };
}
