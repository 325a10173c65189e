import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type FC, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from '@/components/ErrorView';
import { StatusView } from '@/components/StatusView';
import { useIsOnline } from '@/hooks/useIsOnline';
import { NetworkError } from '@/services/api/errors';

import { ReaderSkeleton } from './ReaderSkeleton';

/** The state of the reader while `query` has no data. It retries when the connection returns. */
export const ContentStatusView: FC<{ query: UseQueryResult }> = ({ query }) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const retryFailedQuery = useEffectEvent(() => query.isError && query.refetch());
    useEffect(() => {
        if (isOnline) void retryFailedQuery();
    }, [isOnline]);

    if (!query.isError) return <ReaderSkeleton />;
    if (!(query.error instanceof NetworkError))
        return <ErrorView onRetry={() => query.refetch()} />;
    return (
        <StatusView
            icon={CloudOff}
            tone="neutral"
            title={t('reader.states.offlineTitle')}
            message={t('reader.states.offlineMessage')}
            actions={[{ label: t('common.retry'), icon: RotateCw, onPress: () => query.refetch() }]}
        />
    );
};
