import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useUser } from '@/hooks/useUser';
import { readData } from '@/services/api/client';

/** Returns how many newsletters the server holds until the user subscribes, or 0 if unknown. */
export function useHeldNewsletterCount(): number {
    const { api } = useServices();
    const isLapsed = useUser().subscriptionStatus === 'lapsed';
    const isOnline = useIsOnline();
    const { data } = useQuery({
        queryKey: ['heldNewsletters', useToday()],
        queryFn: () => readData(api.GET('/newsletters/held')),
        enabled: isLapsed && isOnline,
    });
    return isLapsed && data ? data.heldCount : 0;
}
