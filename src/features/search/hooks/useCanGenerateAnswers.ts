import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { readData } from '@/services/api/client';

/** Whether the server has a language model. Undefined until the server has answered. */
export function useCanGenerateAnswers(): boolean | undefined {
    const { api } = useServices();
    return useQuery({
        queryKey: ['askCapabilities'],
        queryFn: () => readData(api.GET('/ask/capabilities')),
        enabled: useIsOnline(),
    }).data?.canGenerate;
}
