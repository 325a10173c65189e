import { StatusBar } from 'expo-status-bar';
import type { FC, PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Box } from '@/components/Box';
import { ToastHost } from '@/components/ToastHost';
import type { Adapters } from '@/platform/adapters';
import { AdaptersContext } from '@/platform/AdaptersContext';
import { AppThemeProvider } from '@/theme/AppThemeProvider';

import { useAppColorScheme } from './useAppColorScheme';

const MAX_CONTENT_WIDTH = 680;

/** The providers that need no account, around a column that is centered on wide screens. */
export const AppFrame: FC<PropsWithChildren<{ adapters: Adapters }>> = ({ adapters, children }) => {
    const scheme = useAppColorScheme();
    return (
        <AdaptersContext value={adapters}>
            <GestureHandlerRootView>
                <SafeAreaProvider>
                    <AppThemeProvider scheme={scheme}>
                        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                        <Box flex={1} backgroundColor="background" alignItems="center">
                            <Box
                                flex={1}
                                width="100%"
                                maxWidth={MAX_CONTENT_WIDTH}
                                overflow="hidden"
                            >
                                {children}
                                <ToastHost />
                            </Box>
                        </Box>
                    </AppThemeProvider>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        </AdaptersContext>
    );
};
