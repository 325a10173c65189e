import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { useOpenItem } from '@/hooks/useOpenItem';
import { useRetryFetch } from '@/hooks/useRetryFetch';
import { useServices } from '@/hooks/useServices';
import type { Item } from '@/services/api/types';
import { findItem, findItemByUrl } from '@/services/database/itemRepository';
import type { RecordWriter } from '@/services/sync/recordStore';

import { useChangeToast } from './useChangeToast';

type SaveResult = { newItemId: string } | { existingItem: Item };

/** Returns a function that saves a URL, also offline, or opens the item that already has it. */
export function useSaveLink(): (url: string) => void {
    const { t } = useTranslation();
    const { store, syncScheduler } = useServices();
    const openItem = useOpenItem();
    const showChangeToast = useChangeToast();
    const { mutate: retryFetch } = useRetryFetch();

    function openDuplicate(item: Item): void {
        if (item.status === 'failed') retryFetch(item.id);
        showToast({ message: t('library.add.duplicate'), icon: Check });
        openItem({ ...item, hasContent: item.contentUpdatedAt !== null });
    }

    /** Only the server normalizes URLs. It merges a new item into the one that it duplicates. */
    async function openMergeTarget(itemId: string): Promise<void> {
        await syncScheduler.requestSync();
        const item = await findItem(store.database, itemId);
        if (item && item.id !== itemId) openDuplicate(item);
    }

    const { mutate } = useLocalMutation(saveUrl, {
        onSuccess(result) {
            if ('existingItem' in result) return openDuplicate(result.existingItem);
            showChangeToast({ message: t('library.add.saved'), icon: Check });
            return openMergeTarget(result.newItemId);
        },
    });
    return mutate;
}

async function saveUrl(writer: RecordWriter, sourceUrl: string): Promise<SaveResult> {
    const existingItem = await findItemByUrl(writer.executor, sourceUrl);
    // An imported article has only highlights. The server merges the new item into it and fetches.
    const lacksContent = existingItem?.status === 'ready' && !existingItem.contentUpdatedAt;
    if (!existingItem || lacksContent) {
        return { newItemId: await writer.createRecord('item', { sourceUrl }) };
    }

    if (existingItem.deletedAt) {
        await writer.updateRecord('item', existingItem.id, { deletedAt: null });
    }
    return { existingItem };
}
