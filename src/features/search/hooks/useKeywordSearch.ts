import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/useLocalQuery';

import { findKeywordMatches, type RecordIds } from '../searchRepository';
import { parseTerms } from '../searchText';

export function useKeywordSearch(query: string): UseQueryResult<RecordIds & { terms: string[] }> {
    const terms = parseTerms(query);
    return useLocalQuery({
        queryKey: ['keywordMatches', terms],
        tables: ['highlights', 'items', 'tags'],
        queryFn: async (database) => ({ ...(await findKeywordMatches(database, terms)), terms }),
        placeholderData: keepPreviousData,
    });
}
