import { useLocalMutation } from '@/hooks/useLocalMutation';
import { useLocalQuery } from '@/hooks/useLocalQuery';

import {
    deleteRecentQueries,
    insertRecentQuery,
    listRecentQueries,
} from '../recentQueryRepository';
import type { SearchMode } from '../types';

interface RecentQueries {
    queries: string[];
    saveQuery: (text: string) => void;
    clearQueries: () => void;
}

/** The history of `mode`. Keyword and Meaning share one. */
export function useRecentQueries(mode: SearchMode): RecentQueries {
    const kind = mode === 'ask' ? 'question' : 'search';
    const { data: queries = [], refetch } = useLocalQuery({
        queryKey: ['recentQueries', kind],
        tables: [],
        queryFn: (database) => listRecentQueries(database, kind),
    });
    const options = { onSuccess: () => refetch() };
    const { mutate: saveQuery } = useLocalMutation(
        ({ executor }, text: string) => insertRecentQuery(executor, kind, text),
        options,
    );
    const { mutate: clearQueries } = useLocalMutation(
        ({ executor }) => deleteRecentQueries(executor, kind),
        options,
    );
    return { queries, saveQuery, clearQueries };
}
