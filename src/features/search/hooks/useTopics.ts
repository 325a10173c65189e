import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useServices } from '@/hooks/useServices';
import { readData } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

const STALE_TIME_MS = 30_000;

export function useTopics(): UseQueryResult<Schemas['TopicsResponse']> {
    const { api } = useServices();
    return useQuery({
        queryKey: ['topics'],
        queryFn: () => readData(api.GET('/topics')),
        subscribed: useIsScreenFocused(),
        staleTime: STALE_TIME_MS,
        retry: false,
    });
}
