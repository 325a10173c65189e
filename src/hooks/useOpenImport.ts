import { useNavigation } from '@react-navigation/native';

import { useEntitlementGuard } from './useEntitlementGuard';

/** Returns a function that opens Import, or the Paywall for a lapsed user. */
export function useOpenImport(): () => void {
    const navigation = useNavigation();
    const runIfEntitled = useEntitlementGuard();
    return () => runIfEntitled(() => navigation.navigate('Import'));
}
