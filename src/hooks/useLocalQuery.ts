import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { Database } from '@/services/database/database';
import type { TableName } from '@/services/database/entities';

import { useIsScreenFocused } from './useIsScreenFocused';
import { useServices } from './useServices';

type LocalQueryDefaults = Pick<UseQueryOptions, 'meta' | 'networkMode'> & { staleTime: number };

/** Options for a query of the local database: it runs offline, and again when `tables` change. */
export function getLocalQueryOptions(tables: TableName[]): LocalQueryDefaults {
    return { meta: { tables }, networkMode: 'always', staleTime: Infinity };
}

interface LocalQueryOptions<Data> extends Omit<UseQueryOptions<Data>, 'queryFn'> {
    tables: TableName[];
    queryFn: (database: Database) => Promise<Data>;
}

export function useLocalQuery<Data>({
    tables,
    queryFn,
    ...options
}: LocalQueryOptions<Data>): UseQueryResult<Data> {
    const { database } = useServices().store;
    return useQuery({
        ...getLocalQueryOptions(tables),
        // A covered screen reads again when it regains focus, so it never delays the visible one.
        subscribed: useIsScreenFocused(),
        ...options,
        queryFn: () => queryFn(database),
    });
}
