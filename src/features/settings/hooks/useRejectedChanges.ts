import { keepPreviousData, useMutation } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useServices } from '@/hooks/useServices';
import { listRejectedChanges } from '@/services/database/pendingChangeRepository';
import { discardRejectedChanges, retryRejectedChanges } from '@/services/sync/rejectedChanges';

import { describeRejectedChange, type RejectionDescription } from '../describeRejectedChange';

interface RejectedChanges {
    descriptions: RejectionDescription[];
    retryChanges: () => void;
    discardChanges: () => void;
}

/** Describes the first `maxCount` rejected changes. Retrying and discarding apply to all. */
export function useRejectedChanges(maxCount: number): RejectedChanges {
    const { store } = useServices();
    const { data: descriptions = [] } = useLocalQuery<RejectionDescription[]>({
        queryKey: ['rejectedChanges', maxCount],
        tables: ['pendingChanges'],
        placeholderData: keepPreviousData,
        async queryFn(database) {
            const changes = (await listRejectedChanges(database)).slice(0, maxCount);
            return Promise.all(changes.map((change) => describeRejectedChange(database, change)));
        },
    });
    const meta = { shouldShowErrorToast: true };
    const retry = useMutation({ meta, mutationFn: () => retryRejectedChanges(store) });
    const discard = useMutation({ meta, mutationFn: () => discardRejectedChanges(store) });
    return { descriptions, retryChanges: retry.mutate, discardChanges: discard.mutate };
}
