import '@/i18n';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { FC } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ErrorView } from '@/components/ErrorView';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Adapters } from '@/platform/adapters';
import { AccountProvider } from '@/shell/AccountProvider';
import { AppFrame } from '@/shell/AppFrame';
import { StartupGate } from '@/shell/StartupGate';
import { useSessionStore } from '@/stores/sessionStore';

export const App: FC<{ adapters: Adapters }> = ({ adapters }) => {
    const services = useSessionStore((state) => state.services);
    return (
        <AppFrame adapters={adapters}>
            <StartupGate>
                <ErrorBoundary
                    fallbackRender={({ resetErrorBoundary }) => (
                        <ErrorView onRetry={resetErrorBoundary} />
                    )}
                >
                    <AccountProvider key={services?.initialUser.id} services={services}>
                        <RootNavigator isSignedIn={services !== null} />
                    </AccountProvider>
                </ErrorBoundary>
            </StartupGate>
        </AppFrame>
    );
};

/** Starts the app with the `adapters` of an entry point. */
export function registerApp(adapters: Adapters): void {
    void SplashScreen.preventAutoHideAsync();
    registerRootComponent(() => <App adapters={adapters} />);
}
