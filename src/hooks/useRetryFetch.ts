import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast } from '@/components/toast';
import { describeRequestError } from '@/i18n/describeRequestError';

import { useServices } from './useServices';

/** Asks the server to fetch the item with the given id again. A failure shows a toast. */
export function useRetryFetch(): UseMutationResult<void, Error, string> {
    const { api, syncScheduler } = useServices();
    return useMutation({
        async mutationFn(itemId) {
            await api.POST('/items/{id}/retry', { params: { path: { id: itemId } } });
            await syncScheduler.requestSync();
        },
        onError: (error) => showErrorToast(describeRequestError(error)),
    });
}
