import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

import { startBackgroundIndexing } from '../backgroundIndexing';

/** Indexes changes after each sync, so that a search does not wait for them. */
export function useSearchIndexing(): void {
    const { store, syncScheduler } = useServices();
    useEffect(
        () => startBackgroundIndexing(store.database, syncScheduler.activity),
        [store, syncScheduler],
    );
}
