import { MutationCache, QueryCache, QueryClient, type QueryFilters } from '@tanstack/react-query';
import { t } from 'i18next';

import { showErrorToast } from '@/components/toast';
import { navigationRef } from '@/navigation/navigationRef';
import { hasErrorCode, isTransientError } from '@/services/api/errors';
import type { TableName } from '@/services/database/entities';

const MAX_RETRY_COUNT = 2;

declare module '@tanstack/react-query' {
    interface Register {
        queryMeta: { tables?: TableName[] };
        mutationMeta: { shouldShowErrorToast?: boolean };
    }
}

export function createQueryClient(): QueryClient {
    return new QueryClient({
        // With the default networkMode, local queries would pause and requests would wait offline.
        defaultOptions: {
            queries: {
                networkMode: 'always',
                refetchOnWindowFocus: false,
                retry: (retryCount, error) =>
                    retryCount < MAX_RETRY_COUNT && isTransientError(error),
            },
            mutations: { networkMode: 'always' },
        },
        queryCache: new QueryCache({ onError: openPaywallIfRequired }),
        mutationCache: new MutationCache({
            onError(error, _variables, _context, mutation) {
                openPaywallIfRequired(error);
                if (mutation.meta?.shouldShowErrorToast) showErrorToast(t('common.saveFailed'));
            },
        }),
    });
}

/** Reads again every local query that depends on one of `changedTables`. */
export async function refreshLocalQueries(
    queryClient: QueryClient,
    changedTables: ReadonlySet<TableName>,
): Promise<void> {
    const filters: QueryFilters = {
        predicate: ({ meta }) => meta?.tables?.some((table) => changedTables.has(table)) ?? false,
    };
    // Invalidation alone would keep the result of a first read that began before the write.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
}

function openPaywallIfRequired(error: Error): void {
    if (hasErrorCode(error, 'subscription_required')) navigationRef.navigate('Paywall');
}
