import { openBrowserAsync } from 'expo-web-browser';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from '@/components/StatusView';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRetryFetch } from '@/hooks/useRetryFetch';
import { describeFetchError } from '@/i18n/describeFetchError';
import type { Item } from '@/services/api/types';
import { isLinkOnly } from '@/utils/itemLabels';

/** The state of an item whose content the server is still fetching, or could not fetch. */
export const FetchStatusView: FC<{ item: Item }> = ({ item }) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const retryFetch = useRetryFetch();
    const { sourceUrl } = item;
    const openActions = sourceUrl
        ? [{ label: t('library.actions.openOriginal'), onPress: () => openBrowserAsync(sourceUrl) }]
        : [];

    if (item.status === 'fetching') {
        const state = isOnline ? 'fetching' : 'waiting';
        return (
            <StatusView
                icon={isOnline ? CloudDownload : CloudOff}
                title={t(`reader.states.${state}Title`)}
                message={t(`reader.states.${state}Message`)}
                actions={
                    isOnline ? openActions.map((action) => ({ ...action, variant: 'tonal' })) : []
                }
            />
        );
    }

    const retryAction = {
        label: t('common.retry'),
        icon: RotateCw,
        isLoading: retryFetch.isPending,
        onPress: () => retryFetch.mutate(item.id),
    };
    return (
        <StatusView
            icon={Unlink}
            tone="error"
            title={t('reader.states.failedTitle')}
            message={t('reader.states.failedMessage', {
                reason: describeFetchError(item.fetchError),
            })}
            actions={
                isLinkOnly(item) ? [...openActions, retryAction] : [retryAction, ...openActions]
            }
        />
    );
};
