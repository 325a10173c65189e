import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useToday } from '@/hooks/useToday';
import type { SqlExecutor } from '@/platform/sqlite';
import type { TableName } from '@/services/database/entities';

export const QUEUE_TABLES: TableName[] = [
    'users',
    'items',
    'highlights',
    'reviewCards',
    'reviewLogs',
];

/** Runs `queryFn` again when the queue may have changed: after a write, and on a new local day. */
export function useReviewQuery<Data>(
    name: string,
    queryFn: (executor: SqlExecutor, today: Date) => Promise<Data>,
): UseQueryResult<Data> {
    const today = useToday();
    return useLocalQuery({
        queryKey: ['review', name, today.getTime()],
        tables: QUEUE_TABLES,
        queryFn: (database) => queryFn(database, today),
        placeholderData: keepPreviousData,
    });
}
