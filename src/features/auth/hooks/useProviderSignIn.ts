import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { useAdapters } from '@/platform/AdaptersContext';
import type { IdentityProvider } from '@/platform/identityProviders';
import { type ApiClient, createApiClient, readData } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { getDeviceTimezone } from '@/services/timezone';
import { startSession } from '@/stores/sessionStore';

/** Exchanges a provider's identity token for a session. Cancelling is not an error. */
export function useProviderSignIn(): UseMutationResult<void, Error, IdentityProvider> {
    const adapters = useAdapters();
    return useMutation({
        mutationFn: async (provider) => {
            const api = createApiClient({ apiUrl: adapters.apiUrl });
            const session = await requestSession(api, provider);
            if (session) await startSession(adapters, session);
        },
    });
}

async function requestSession(
    api: ApiClient,
    provider: IdentityProvider,
): Promise<Schemas['SessionResponse'] | null> {
    const fields = { nonce: randomUUID(), timezone: getDeviceTimezone() };
    const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, fields.nonce);
    if (provider.name === 'apple') {
        const credential = await provider.requestCredential(nonceHash);
        if (credential === null) return null;
        return readData(api.POST('/auth/apple', { body: { ...fields, ...credential } }));
    }
    const identityToken = await provider.requestIdentityToken(nonceHash);
    if (identityToken === null) return null;
    return readData(api.POST('/auth/google', { body: { ...fields, identityToken } }));
}
