import {
    useMutation,
    type UseMutationResult,
    useQuery,
    useQueryClient,
    type UseQueryResult,
} from '@tanstack/react-query';

import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useServices } from '@/hooks/useServices';
import { readData } from '@/services/api/client';

import { isRunning } from '../jobStatus';
import type { ImportJob, ReviewChoice } from '../types';

const JOB_POLL_INTERVAL_MS = 700;
const LIST_POLL_INTERVAL_MS = 2000;

export function getJobQueryKey(jobId: string): string[] {
    return ['importJob', jobId];
}

/** Polls the job while the server is working on it. */
export function useImportJob(id: string): UseQueryResult<ImportJob> {
    const { api } = useServices();
    return useQuery({
        queryKey: getJobQueryKey(id),
        queryFn: () => readData(api.GET('/imports/{id}', { params: { path: { id } } })),
        refetchInterval: ({ state }) =>
            !!state.data && isRunning(state.data) && JOB_POLL_INTERVAL_MS,
    });
}

export function useRecentImportJobs(): ImportJob[] {
    const { api } = useServices();
    const query = useQuery({
        queryKey: ['recentImportJobs'],
        queryFn: () => readData(api.GET('/imports/recent')),
        refetchInterval: ({ state }) =>
            !!state.data?.results.some(isRunning) && LIST_POLL_INTERVAL_MS,
        subscribed: useIsScreenFocused(),
    });
    return query.data?.results ?? [];
}

export function useConfirmImport(id: string): UseMutationResult<ImportJob, Error, ReviewChoice> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    const queryKey = getJobQueryKey(id);
    return useMutation({
        mutationFn: (reviewChoice) =>
            readData(
                api.POST('/imports/{id}/confirm', {
                    params: { path: { id } },
                    body: { reviewChoice },
                }),
            ),
        onSuccess: (job) => queryClient.setQueryData(queryKey, job),
        // The preview may have expired, or only the response may have been lost.
        onError: () => void queryClient.invalidateQueries({ queryKey }),
    });
}

export function useDiscardImport(id: string): UseMutationResult<unknown, Error, void> {
    const { api } = useServices();
    return useMutation({
        mutationFn: () => api.DELETE('/imports/{id}', { params: { path: { id } } }),
    });
}
