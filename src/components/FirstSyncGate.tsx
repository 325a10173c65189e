import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { useHasCompletedFirstSync, useSyncStatus } from '@/hooks/useSyncStatus';

import { ErrorView } from './ErrorView';
import { StatusView } from './StatusView';

/** Wraps an empty state, so that a new device never claims that the library is empty. */
export const FirstSyncGate: FC<PropsWithChildren> = ({ children }) => {
    const { t } = useTranslation();
    const { syncScheduler } = useServices();
    const { phase } = useSyncStatus();
    const hasCompletedFirstSync = useHasCompletedFirstSync();

    if (hasCompletedFirstSync === undefined) return null;
    if (hasCompletedFirstSync) return children;
    if (phase === 'offline' || phase === 'failed') {
        return (
            <ErrorView
                title={t('common.firstSync.failedTitle')}
                message={t('common.firstSync.failedMessage')}
                onRetry={syncScheduler.requestSync}
            />
        );
    }
    return (
        <StatusView
            icon={CloudDownload}
            title={t('common.firstSync.title')}
            message={t('common.firstSync.message')}
        />
    );
};
