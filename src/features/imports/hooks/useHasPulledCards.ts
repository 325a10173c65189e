import { useEffect } from 'react';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useServices } from '@/hooks/useServices';
import { findRecord } from '@/services/database/rows';

/** Starts a sync and returns whether the cards of `highlightIds`, which arrive in order, are here. */
export function useHasPulledCards(highlightIds: string[]): boolean {
    const { syncScheduler } = useServices();
    useEffect(() => void syncScheduler.requestSync(), [syncScheduler]);

    const lastId = highlightIds.at(-1) ?? '';
    const query = useLocalQuery({
        queryKey: ['importedCard', lastId],
        tables: ['reviewCards'],
        queryFn: (database) => findRecord(database, 'reviewCard', lastId),
    });
    return Boolean(query.data);
}
