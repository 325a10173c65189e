import {
    useMutation,
    type UseMutationResult,
    useQuery,
    useQueryClient,
    type UseQueryResult,
} from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { readData } from '@/services/api/client';

import { flushChanges } from '../flushChanges';
import type { NotionPage, NotionStatus } from '../types';

const STATUS_QUERY_KEY = ['notionStatus'];
const POLL_INTERVAL_MS = 1000;

type StatusMutation<Variables> = UseMutationResult<NotionStatus, Error, Variables>;

/** Polls while an export is running. */
export function useNotionStatus(): UseQueryResult<NotionStatus> {
    const { api } = useServices();
    return useQuery({
        queryKey: STATUS_QUERY_KEY,
        queryFn: () => readData(api.GET('/exports/notion')),
        refetchInterval: ({ state }) => state.data?.job?.state === 'running' && POLL_INTERVAL_MS,
    });
}

export function useNotionPages(query: string): UseQueryResult<NotionPage[]> {
    const { api } = useServices();
    return useQuery({
        queryKey: ['notionPages', query],
        queryFn: () => readData(api.GET('/exports/notion/pages', { params: { query: { query } } })),
        select: ({ results }) => results,
        enabled: useIsOnline(),
        // The next token may belong to another workspace.
        gcTime: 0,
    });
}

export function useConnectNotion(): StatusMutation<string> {
    const { api } = useServices();
    return useStatusMutation((token) =>
        readData(api.PUT('/exports/notion/connection', { body: { token } })),
    );
}

export function useDisconnectNotion(): StatusMutation<void> {
    const { api } = useServices();
    return useStatusMutation(() => readData(api.DELETE('/exports/notion/connection')));
}

export function useStartNotionExport(tagId?: string): StatusMutation<string> {
    const { api, syncScheduler } = useServices();
    return useStatusMutation(async (pageId) => {
        await flushChanges(syncScheduler);
        return readData(api.POST('/exports/notion', { body: { pageId, tagId } }));
    });
}

export function useCancelNotionExport(): StatusMutation<void> {
    const { api } = useServices();
    return useStatusMutation(() => readData(api.DELETE('/exports/notion')));
}

function useStatusMutation<Variables>(
    mutationFn: (variables: Variables) => Promise<NotionStatus>,
): StatusMutation<Variables> {
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn,
        onSuccess: (status) => queryClient.setQueryData(STATUS_QUERY_KEY, status),
        // Another device may have changed the status, or only the response may have been lost.
        onError: () => void queryClient.invalidateQueries({ queryKey: STATUS_QUERY_KEY }),
    });
}
