import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '@/platform/AdaptersContext';
import { createApiClient, readData } from '@/services/api/client';
import { getDeviceTimezone } from '@/services/timezone';
import { startSession } from '@/stores/sessionStore';

/** Asks the server to email a code. The server also validates the address. */
export function useRequestCode(): UseMutationResult<unknown, Error, string> {
    const { apiUrl } = useAdapters();
    return useMutation({
        mutationFn: (email) => createApiClient({ apiUrl }).POST('/auth/code', { body: { email } }),
    });
}

/** Exchanges a code for a session, which replaces the sign-in screens with Home. */
export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
    const adapters = useAdapters();
    return useMutation({
        mutationFn: async (code) => {
            const api = createApiClient({ apiUrl: adapters.apiUrl });
            const body = { email, code, timezone: getDeviceTimezone() };
            await startSession(adapters, await readData(api.POST('/auth/verify', { body })));
        },
    });
}
