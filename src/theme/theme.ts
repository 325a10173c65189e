import { createTheme, useTheme } from '@shopify/restyle';

import tokens from './tokens.json';
import { TYPOGRAPHY } from './typography';

export type ColorScheme = 'light' | 'dark';

export const MIN_TOUCH_SIZE = 44;
export const BOTTOM_BAR_HEIGHT = 58;
export const DISABLED_OPACITY = 0.45;

/** Styles for the three levels of elevation above a bordered card. */
export const SHADOWS = {
    level1: { boxShadow: '0 1px 3px rgba(41, 30, 18, 0.14)' },
    level2: { boxShadow: '0 8px 20px rgba(41, 30, 18, 0.14)' },
    level3: { boxShadow: '0 8px 24px rgba(41, 30, 18, 0.26)' },
};

const lightTheme = createTheme({
    scheme: 'light' as ColorScheme,
    colors: { ...tokens.light, transparent: 'transparent' },
    spacing: { none: 0, xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 20, xxl: 24, xxxl: 32 },
    borderRadii: {
        none: 0,
        extraSmall: 4,
        small: 8,
        medium: 12,
        control: 16,
        container: 20,
        featured: 24,
        sheet: 28,
        round: 999,
    },
    textVariants: { ...TYPOGRAPHY, defaults: { ...TYPOGRAPHY.bodyMedium, color: 'onSurface' } },
});

export type Theme = typeof lightTheme;
export type ColorName = keyof Theme['colors'];
export type TextVariant = keyof typeof TYPOGRAPHY;

export const THEMES: Record<ColorScheme, Theme> = {
    light: lightTheme,
    dark: { ...lightTheme, scheme: 'dark', colors: { ...lightTheme.colors, ...tokens.dark } },
};

export function useAppTheme(): Theme {
    return useTheme<Theme>();
}
