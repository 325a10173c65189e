import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, StrictMode, Suspense } from 'react';
import { createRoot } from 'react-dom/client';
import { ErrorBoundary } from 'react-error-boundary';
import { browser } from 'wxt/browser';

import { t } from '../i18n';
import { ErrorText } from './components/ErrorText';
import { STORAGE_QUERY_KEY } from './hooks/useStoredValue';
import { refreshProfile } from '../services/connection';
import { buildThemeCss } from '../theme/themeCss';

import '../theme/base.css';
import '../theme/controls.css';
import '../theme/panels.css';

export function renderScreen(screen: ReactNode): void {
    const queryClient = new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', retry: false },
            mutations: { networkMode: 'always' },
        },
    });
    const reloadStoredValues = (): void =>
        void queryClient.invalidateQueries({ queryKey: [STORAGE_QUERY_KEY] });
    browser.storage.local.onChanged.addListener(reloadStoredValues);
    browser.permissions.onAdded.addListener(reloadStoredValues);
    browser.permissions.onRemoved.addListener(reloadStoredValues);
    void refreshProfile();

    createRoot(document.body.appendChild(document.createElement('main'))).render(
        <StrictMode>
            <style>{buildThemeCss(':root')}</style>
            <QueryClientProvider client={queryClient}>
                <ErrorBoundary fallback={<ErrorText message={t('common.error')} />}>
                    <Suspense>{screen}</Suspense>
                </ErrorBoundary>
            </QueryClientProvider>
        </StrictMode>,
    );
}
