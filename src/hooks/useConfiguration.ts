import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/platform/AdaptersContext';
import { createApiClient, readData } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

import { useIsOnline } from './useIsOnline';

/** Returns the server's sign-in providers and public addresses, or undefined until they load. */
export function useConfiguration(): Schemas['ConfigurationResponse'] | undefined {
    const { apiUrl } = useAdapters();
    const query = useQuery({
        queryKey: ['configuration'],
        queryFn: () => readData(createApiClient({ apiUrl }).GET('/configuration')),
        enabled: useIsOnline(),
        staleTime: Infinity,
    });
    return query.data;
}
