import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { useAdapters } from '@/platform/AdaptersContext';
import type { IdentityProvider } from '@/platform/identityProviders';
import { createApiClient, readData } from '@/services/api/client';
import { getDeviceTimezone } from '@/services/timezone';
import { startSession } from '@/stores/sessionStore';

/** Exchanges a provider's identity token for a session. Cancelling is not an error. */
export function useProviderSignIn(): UseMutationResult<void, Error, IdentityProvider> {
    const adapters = useAdapters();
    return useMutation({
        mutationFn: async (provider) => {
            const nonce = randomUUID();
            const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
            const identityToken = await provider.requestIdentityToken(nonceHash);
            if (identityToken === null) return;

            const api = createApiClient({ apiUrl: adapters.apiUrl });
            const body = { identityToken, nonce, timezone: getDeviceTimezone() };
            const session = await readData(api.POST(`/auth/${provider.name}`, { body }));
            await startSession(adapters, session);
        },
    });
}
