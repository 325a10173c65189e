import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BOTTOM_BAR_HEIGHT, useAppTheme } from '@/theme/theme';
import type { PageAppearance } from '@reader/protocol/hostMessages';

import { TOP_BAR_HEIGHT } from '../readerLayout';
import { useFontSize, useReaderPreferences } from '../stores/readerPreferences';

export function usePageAppearance(): PageAppearance {
    const { scheme, colors } = useAppTheme();
    const { marginWidth, typeface } = useReaderPreferences();
    const fontSize = useFontSize();
    const bottomInset = useSafeAreaInsets().bottom + BOTTOM_BAR_HEIGHT;
    return useMemo(
        () => ({
            scheme,
            colors,
            fontSize,
            marginWidth,
            typeface,
            topInset: TOP_BAR_HEIGHT,
            bottomInset,
        }),
        [scheme, colors, fontSize, marginWidth, typeface, bottomInset],
    );
}
