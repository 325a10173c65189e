import { ThemeProvider } from '@shopify/restyle';
import type { FC, PropsWithChildren } from 'react';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { createPaperTheme } from './paperTheme';
import { type ColorScheme, THEMES } from './theme';

const PAPER_THEMES = { light: createPaperTheme(THEMES.light), dark: createPaperTheme(THEMES.dark) };

/** Themes Restyle and Paper from the same tokens. Nest it to give one screen its own `scheme`. */
export const AppThemeProvider: FC<PropsWithChildren<{ scheme: ColorScheme }>> = ({
    scheme,
    children,
}) => (
    <ThemeProvider theme={THEMES[scheme]}>
        <PaperThemeProvider theme={PAPER_THEMES[scheme]}>{children}</PaperThemeProvider>
    </ThemeProvider>
);
