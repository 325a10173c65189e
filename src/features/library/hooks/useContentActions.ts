import { useMutation } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/MenuSheet';
import { showErrorToast, showToast } from '@/components/toast';
import { useDownloadManager } from '@/hooks/useDownloadManager';
import { useServices } from '@/hooks/useServices';
import { findItem, type ItemSummary } from '@/services/database/itemRepository';

/** Returns those of Download, Remove download and Open original that apply to `item`. */
export function useContentActions({
    id,
    hasContent,
    isDownloaded,
    sourceUrl,
}: ItemSummary): MenuAction[] {
    const { t } = useTranslation();
    const { database } = useServices().store;
    const downloadManager = useDownloadManager();

    const { mutate: downloadItem } = useMutation({
        async mutationFn(itemId: string) {
            showToast({ message: t('library.toasts.downloading'), icon: CircleArrowDown });
            const item = await findItem(database, itemId);
            if (item) await downloadManager.downloadItem(item, 'kept');
        },
        onSuccess: () =>
            showToast({ message: t('library.toasts.downloaded'), icon: CircleArrowDown }),
        onError: () => showErrorToast(t('library.toasts.downloadFailed')),
    });
    const { mutate: removeDownload } = useMutation({
        mutationFn: downloadManager.removeDownload,
        onSuccess: () =>
            showToast({ message: t('library.toasts.downloadRemoved'), icon: CircleMinus }),
        meta: { shouldShowErrorToast: true },
    });

    const actions: MenuAction[] = [];
    if (isDownloaded) {
        const label = t('library.actions.removeDownload');
        actions.push({ icon: CircleMinus, label, onPress: () => removeDownload(id) });
    } else if (hasContent) {
        const label = t('library.actions.download');
        actions.push({ icon: CircleArrowDown, label, onPress: () => downloadItem(id) });
    }
    if (sourceUrl) {
        const label = t('library.actions.openOriginal');
        actions.push({ icon: ExternalLink, label, onPress: () => openBrowserAsync(sourceUrl) });
    }
    return actions;
}
