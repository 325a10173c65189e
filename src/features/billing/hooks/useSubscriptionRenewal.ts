import { useEffect, useRef } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useUser';
import { addForegroundListener } from '@/services/foreground';
import { retryRejectedChanges } from '@/services/sync/rejectedChanges';

import { useCheckout } from './useCheckout';

/**
 * Sends the store's latest receipt at launch, on reconnect and on foreground, so that the server
 * learns of renewals and of pending purchases that completed. When access returns, by any means,
 * it resends the changes that were rejected meanwhile.
 */
export function useSubscriptionRenewal(): void {
    const { store } = useServices();
    const { mutate: startCheckout } = useCheckout();
    const isOnline = useIsOnline();
    const isLapsed = useUser().subscriptionStatus === 'lapsed';
    const wasLapsedRef = useRef(isLapsed);

    useEffect(() => {
        if (!isOnline) return undefined;
        startCheckout({ action: 'restore' });
        return addForegroundListener(() => startCheckout({ action: 'restore' }));
    }, [isOnline, startCheckout]);

    useEffect(() => {
        if (wasLapsedRef.current && !isLapsed) void retryRejectedChanges(store);
        wasLapsedRef.current = isLapsed;
    }, [isLapsed, store]);
}
