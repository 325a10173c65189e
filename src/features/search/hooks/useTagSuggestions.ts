import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { readData } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';

import { useAiAvailability } from './useAiAvailability';

/** Returns the names of the tags that are suggested for `text`. */
export function useTagSuggestions(text: string): UseQueryResult<string[]> {
    const { api } = useServices();
    return useQuery({
        queryKey: ['tagSuggestions', text],
        queryFn: async () => {
            try {
                const response = await readData(api.POST('/tag-suggestions', { body: { text } }));
                return response.suggestions.map(({ name }) => name);
            } catch (error) {
                // The user did not start this request, so its refusal must not open the Paywall.
                if (hasErrorCode(error, 'subscription_required')) return [];
                throw error;
            }
        },
        enabled: useAiAvailability() === 'available',
    });
}
