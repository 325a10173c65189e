import { useToday } from '@/hooks/useToday';
import { useUser } from '@/hooks/useUser';

import { getSubscriptionState, type SubscriptionState } from '../subscriptionState';

export function useSubscriptionState(): SubscriptionState {
    return getSubscriptionState(useUser(), useToday());
}
