import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { readData } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

const DEBOUNCE_DELAY_MS = 300;

export function useServerSearch(
    query: string,
    mode: 'keyword' | 'meaning',
    { includeWeakMatches = false } = {},
): UseQueryResult<Schemas['SearchResponse']> {
    const { api } = useServices();
    return useQuery({
        queryKey: ['serverSearch', mode, query, includeWeakMatches],
        queryFn: async ({ signal }) => {
            // A keystroke during the delay aborts `signal`, so the request is never sent.
            await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_DELAY_MS));
            const params = { query: { query, mode, includeWeakMatches } };
            return readData(api.GET('/search', { params, signal }));
        },
        enabled: useIsOnline(),
        placeholderData: keepPreviousData,
        retry: false,
    });
}
