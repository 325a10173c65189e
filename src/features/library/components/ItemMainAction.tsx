import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import Unlink from 'lucide-react-native/icons/unlink';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { InlineBanner } from '@/components/InlineBanner';
import { useOpenItem } from '@/hooks/useOpenItem';
import { useRetryFetch } from '@/hooks/useRetryFetch';
import { describeFetchError } from '@/i18n/describeFetchError';

import type { ItemDetail } from '../itemDetailRepository';

/** What the user most likely does next with `item`: retry its fetch, read it or scan a page. */
export const ItemMainAction: FC<{ item: ItemDetail }> = ({ item }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const openItem = useOpenItem();
    const retryFetch = useRetryFetch();

    if (item.status === 'failed') {
        return (
            <>
                <InlineBanner
                    tone="error"
                    icon={Unlink}
                    title={t('library.detail.fetchFailed')}
                    detail={describeFetchError(item.fetchError)}
                />
                <ActionButton
                    icon={RotateCw}
                    label={t('common.retry')}
                    isLoading={retryFetch.isPending}
                    onPress={() => retryFetch.mutate(item.id)}
                />
            </>
        );
    }
    if (item.hasContent) {
        const isMedia = item.type === 'video' || item.type === 'podcast';
        return (
            <ActionButton
                icon={isMedia ? CirclePlay : BookOpen}
                label={t(`library.detail.open.${isMedia ? 'media' : getReadingStage(item)}`)}
                onPress={() => openItem(item)}
            />
        );
    }
    if (item.type !== 'book') return null;
    return (
        <ActionButton
            variant="outlined"
            icon={ScanText}
            label={t('library.detail.scanPage')}
            onPress={() => navigation.navigate('Scan', { itemId: item.id })}
        />
    );
};

function getReadingStage({ isRead, progress }: ItemDetail): 'unread' | 'started' | 'finished' {
    if (isRead) return 'finished';
    return progress > 0 ? 'started' : 'unread';
}
