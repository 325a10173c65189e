import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { listQueuedUploads } from '@/features/uploads/uploadQueue';
import { useServices } from '@/hooks/useServices';
import { useAdapters } from '@/platform/AdaptersContext';
import { countPendingChanges } from '@/services/database/pendingChangeRepository';
import { endSession } from '@/stores/sessionStore';

/** Signs out, also offline. The local data is deleted unless it holds unsynced changes or files. */
export function useSignOut(): UseMutationResult<void, Error, void> {
    const adapters = useAdapters();
    const { api, store, initialUser } = useServices();
    // Nothing waits for this request: if it fails, the session expires unused.
    const { mutate: revokeSession } = useMutation({
        mutationFn: () => api.DELETE('/auth/session'),
    });
    return useMutation({
        meta: { shouldShowErrorToast: true },
        mutationFn: async () => {
            const { unsentCount, rejectedCount } = await countPendingChanges(store.database);
            const uploads = await listQueuedUploads(initialUser.id);
            const shouldDeleteData = unsentCount + rejectedCount + uploads.length === 0;
            await endSession(adapters, { shouldDeleteData });
            revokeSession();
        },
    });
}
