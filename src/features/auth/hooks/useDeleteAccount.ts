import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';

import { showToast } from '@/components/toast';
import { useServices } from '@/hooks/useServices';
import { useAdapters } from '@/platform/AdaptersContext';
import { endSession } from '@/stores/sessionStore';

/** Deletes the account on the server, and only then its data on this device. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
    const adapters = useAdapters();
    const { api } = useServices();
    return useMutation({
        mutationFn: async () => {
            await api.DELETE('/account');
            await endSession(adapters, { shouldDeleteData: true });
            showToast({ message: t('auth.deleteAccount.done') });
        },
    });
}
