import { useLocalQuery } from '@/hooks/useLocalQuery';

import { countLibraryRecords, type LibraryCounts } from '../searchRepository';

export function useLibraryCounts(): LibraryCounts | undefined {
    return useLocalQuery({
        queryKey: ['searchableRecordCounts'],
        tables: ['highlights', 'items'],
        queryFn: countLibraryRecords,
    }).data;
}
