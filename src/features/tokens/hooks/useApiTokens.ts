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
import type { Schemas } from '@/services/api/types';

const queryKey = ['apiTokens'];

export type ApiToken = Schemas['TokenResponse'];

export function useApiTokens(): UseQueryResult<ApiToken[]> {
    const { api } = useServices();
    return useQuery({
        queryKey,
        // The server allows an account no more tokens than fit on one page.
        queryFn: async () => (await readData(api.GET('/tokens'))).results,
        enabled: useIsOnline(),
    });
}

export function useCreateToken(): UseMutationResult<Schemas['NewTokenResponse'], Error, string> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (name) => readData(api.POST('/tokens', { body: { name } })),
        onSuccess: () => void queryClient.invalidateQueries({ queryKey }),
        // The result holds the secret, so it leaves the cache as soon as nothing shows it.
        gcTime: 0,
    });
}

export function useRevokeToken(id: string): UseMutationResult<unknown, Error, void> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: () => api.DELETE('/tokens/{id}', { params: { path: { id } } }),
        onSettled: () => void queryClient.invalidateQueries({ queryKey }),
    });
}
