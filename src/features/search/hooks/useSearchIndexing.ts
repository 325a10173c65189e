import { useLocalQuery } from '@/hooks/useLocalQuery';

import { updateSearchIndex } from '../searchIndexRepository';

/** Indexes changes while the screen is open, so that the first keystroke does not wait for it. */
export function useSearchIndexing(): void {
    useLocalQuery({
        queryKey: ['searchIndex'],
        tables: ['highlights', 'items'],
        queryFn: (database) => updateSearchIndex(database).then(() => null),
    });
}
