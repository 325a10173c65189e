import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BOTTOM_BAR_HEIGHT, useAppTheme } from '@/theme/theme';

/** Returns the padding that keeps content clear of the home indicator and, in a tab, the tab bar. */
export function useBottomPadding(): number {
    const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
    return useSafeAreaInsets().bottom + (isInTab ? BOTTOM_BAR_HEIGHT : 0) + useAppTheme().spacing.l;
}
