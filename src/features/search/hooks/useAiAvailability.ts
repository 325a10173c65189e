import { useIsOnline } from '@/hooks/useIsOnline';
import { useUser } from '@/hooks/useUser';

export function useAiAvailability(): 'available' | 'offline' | 'lapsed' {
    const isOnline = useIsOnline();
    const { subscriptionStatus } = useUser();
    if (!isOnline) return 'offline';
    return subscriptionStatus === 'lapsed' ? 'lapsed' : 'available';
}
