import { useNavigation } from '@react-navigation/native';

import { useUser } from './useUser';

/** Returns a function that runs `action`, or opens the Paywall for a lapsed user. */
export function useEntitlementGuard(): (action: () => void) => void {
    const navigation = useNavigation();
    const { subscriptionStatus } = useUser();
    return (action) =>
        subscriptionStatus === 'lapsed' ? navigation.navigate('Paywall') : action();
}
