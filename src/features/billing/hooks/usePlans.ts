import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAdapters } from '@/platform/AdaptersContext';
import { type Plan, StoreUnavailableError } from '@/platform/billing';

/** Loads the store's plans. A store that offers none counts as unavailable. */
export function usePlans(): UseQueryResult<[Plan, ...Plan[]]> {
    const { billing } = useAdapters();
    return useQuery({
        queryKey: ['plans'],
        queryFn: async () => {
            const [firstPlan, ...otherPlans] = await billing.getPlans();
            if (!firstPlan) throw new StoreUnavailableError();
            return [firstPlan, ...otherPlans];
        },
    });
}
