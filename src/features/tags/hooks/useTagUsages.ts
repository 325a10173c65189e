import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/useLocalQuery';

import { listTagUsages, type TagUsage } from '../tagUsageRepository';

export function useTagUsages(): UseQueryResult<TagUsage[]> {
    return useLocalQuery({
        queryKey: ['tagUsages'],
        tables: ['tags', 'items', 'highlights'],
        queryFn: listTagUsages,
    });
}
