import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { readData } from '@/services/api/client';

import type { Answer } from '../types';

/** Answers `question` from the item with `itemId`, or else from the whole library. */
export function useAnswer(question: string, itemId?: string): UseQueryResult<Answer> {
    const { api } = useServices();
    return useQuery({
        queryKey: ['answer', question, itemId],
        queryFn: ({ signal }) => readData(api.POST('/ask', { body: { question, itemId }, signal })),
        retry: false,
    });
}
