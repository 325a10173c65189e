import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { readData } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

export function useCleanup(): UseMutationResult<Schemas['CleanupResponse'], Error, string> {
    const { api } = useServices();
    return useMutation({
        mutationFn: (text) => readData(api.POST('/cleanup', { body: { text } })),
    });
}
