import { openBrowserAsync } from 'expo-web-browser';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useRetryFetch } from '@/hooks/useRetryFetch';
import type { ItemSummary } from '@/services/database/itemRepository';
import { isLinkOnly } from '@/utils/itemLabels';

/** Retry, or Open original once only the link of `item` is kept. */
export const FailedFetchButton: FC<{ item: ItemSummary }> = ({ item }) => {
    const { t } = useTranslation();
    const retryFetch = useRetryFetch();
    const { sourceUrl } = item;

    return isLinkOnly(item) && sourceUrl ? (
        <IconButton
            icon={ExternalLink}
            label={t('library.actions.openOriginal')}
            backgroundColor="surfaceVariant"
            onPress={() => openBrowserAsync(sourceUrl)}
        />
    ) : (
        <IconButton
            icon={RotateCw}
            label={t('common.retry')}
            backgroundColor="surfaceVariant"
            isDisabled={retryFetch.isPending}
            onPress={() => retryFetch.mutate(item.id)}
        />
    );
};
