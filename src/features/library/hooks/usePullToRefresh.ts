import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/components/toast';
import { useServices } from '@/hooks/useServices';
import { describeRequestError } from '@/i18n/describeRequestError';

/** Returns the list props with which a pull starts a sync and reports its failure. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
    const { syncScheduler } = useServices();
    const { mutate, isPending } = useMutation({
        mutationFn: syncScheduler.requestSync,
        onSuccess() {
            const { error } = syncScheduler.activity.getState();
            if (error) showErrorToast(describeRequestError(error));
        },
    });
    return { refreshing: isPending, onRefresh: mutate };
}
