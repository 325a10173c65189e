import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { useAdapters } from '@/platform/AdaptersContext';
import type { StoreReceipt } from '@/platform/billing';

export type CheckoutRequest = { action: 'purchase'; planId: string } | { action: 'restore' };
export type CheckoutOutcome = 'subscribed' | 'cancelled' | 'pending' | 'nothingToRestore';

/** Obtains a receipt from the store, has the server validate it and pulls the new status. */
export function useCheckout(): UseMutationResult<CheckoutOutcome, Error, CheckoutRequest> {
    const { billing } = useAdapters();
    const { api, syncScheduler } = useServices();

    async function submitReceipt(body: StoreReceipt): Promise<CheckoutOutcome> {
        await api.POST('/billing/receipt', { body });
        await syncScheduler.requestSync();
        return 'subscribed';
    }

    return useMutation({
        mutationFn: async (request) => {
            if (request.action === 'restore') {
                const receipt = await billing.restore();
                return receipt ? submitReceipt(receipt) : 'nothingToRestore';
            }
            const result = await billing.purchase(request.planId);
            return result.status === 'purchased' ? submitReceipt(result.receipt) : result.status;
        },
    });
}
