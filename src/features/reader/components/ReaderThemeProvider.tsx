import { ThemeProvider } from '@shopify/restyle';
import { StatusBar } from 'expo-status-bar';
import { createContext, type FC, type PropsWithChildren, useMemo } from 'react';

import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { type ColorScheme, THEMES, useAppTheme } from '@/theme/theme';
import tokens from '@/theme/tokens.json';

import { useReaderPreferences } from '../stores/readerPreferences';

/** The color scheme outside the reader, which can differ from that of the reader's theme. */
export const AppSchemeContext = createContext<ColorScheme>('light');

/** Replaces the app's theme with the reader theme that the user chose for its color scheme. */
export const ReaderThemeProvider: FC<PropsWithChildren> = ({ children }) => {
    const appScheme = useAppTheme().scheme;
    const isFocused = useIsScreenFocused();
    const themeName = useReaderPreferences(({ themeNames }) => themeNames[appScheme]);
    const theme = useMemo(() => {
        const baseTheme = THEMES[themeName === 'dark' ? 'dark' : 'light'];
        return { ...baseTheme, colors: { ...baseTheme.colors, ...tokens.readerThemes[themeName] } };
    }, [themeName]);

    return (
        <AppSchemeContext value={appScheme}>
            {isFocused && <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />}
            <AppThemeProvider scheme={theme.scheme}>
                <ThemeProvider theme={theme}>{children}</ThemeProvider>
            </AppThemeProvider>
        </AppSchemeContext>
    );
};
