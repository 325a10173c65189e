import { useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { useAppearanceStore } from '@/stores/appearanceStore';
import type { ColorScheme } from '@/theme/theme';

/** Resolves the user's theme, and applies it to system UI such as dialogs and scroll indicators. */
export function useAppColorScheme(): ColorScheme {
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const preference = useAppearanceStore((state) => state.theme);

    useEffect(() => {
        if (Platform.OS === 'web') return;
        Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    }, [preference]);

    return preference === 'system' ? systemScheme : preference;
}
