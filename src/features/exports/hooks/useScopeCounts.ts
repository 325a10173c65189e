import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/useLocalQuery';

import { countScopeRecords, type ScopeCounts } from '../scopeRepository';

export function useScopeCounts(tagId?: string): UseQueryResult<ScopeCounts> {
    return useLocalQuery({
        queryKey: ['exportScopeCounts', tagId],
        tables: ['items', 'highlights'],
        queryFn: (database) => countScopeRecords(database, tagId),
    });
}
