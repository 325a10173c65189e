import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';
import { FONTS } from './typography';

/** Maps every Paper color to a token, since an unmapped one keeps Material's purple. */
export function createPaperTheme({ scheme, colors }: Theme): MD3Theme {
    const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
    const { surface } = colors;
    return {
        ...base,
        fonts: configureFonts({
            config: { fontFamily: FONTS.sans, fontWeight: 'normal', letterSpacing: 0 },
        }),
        colors: {
            ...base.colors,
            ...colors,
            primaryContainer: colors.primary,
            onPrimaryContainer: colors.onPrimary,
            secondary: colors.accent,
            onSecondary: colors.onAccent,
            secondaryContainer: colors.surfaceVariant,
            onSecondaryContainer: colors.onSurface,
            tertiary: colors.brand,
            onTertiary: colors.onBrand,
            tertiaryContainer: colors.accentContainer,
            onTertiaryContainer: colors.accent,
            onError: colors.errorContainer,
            onErrorContainer: colors.error,
            surfaceDisabled: colors.surfaceVariant,
            onSurfaceDisabled: colors.onSurfaceMuted,
            inverseSurface: colors.featuredSurface,
            inverseOnSurface: colors.onFeatured,
            inversePrimary: colors.brand,
            backdrop: colors.scrim,
            elevation: {
                level0: colors.transparent,
                level1: surface,
                level2: surface,
                level3: surface,
                level4: surface,
                level5: surface,
            },
        },
    };
}
