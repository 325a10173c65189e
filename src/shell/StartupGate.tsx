import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import AppWindow from 'lucide-react-native/icons/app-window';
import { type FC, type PropsWithChildren, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from '@/components/ErrorView';
import { StatusView } from '@/components/StatusView';
import { useAdapters } from '@/platform/AdaptersContext';
import { restoreSession } from '@/stores/sessionStore';
import { FONT_ASSETS } from '@/theme/fontAssets';

type StartupPhase = 'loading' | 'blocked' | 'failed' | 'ready';

/** Keeps the splash screen up until fonts and the cached session are loaded. */
export const StartupGate: FC<PropsWithChildren> = ({ children }) => {
    const { t } = useTranslation();
    const adapters = useAdapters();
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const [phase, setPhase] = useState<StartupPhase>('loading');
    const isLoading = phase === 'loading' || !(areFontsLoaded || fontError);

    const openSession = useCallback(
        () =>
            restoreSession(adapters).then(
                () => setPhase('ready'),
                () => setPhase('failed'),
            ),
        [adapters],
    );

    useEffect(() => {
        adapters
            .acquireInstanceLock(() => setPhase('blocked'))
            .then(openSession, () => setPhase('failed'));
    }, [adapters, openSession]);

    useEffect(() => {
        if (!isLoading) SplashScreen.hide();
    }, [isLoading]);

    if (isLoading) return null;
    if (phase === 'failed') return <ErrorView onRetry={openSession} />;
    if (phase === 'blocked') {
        return (
            <StatusView
                icon={AppWindow}
                title={t('common.secondTab.title')}
                message={t('common.secondTab.message')}
            />
        );
    }
    return children;
};
