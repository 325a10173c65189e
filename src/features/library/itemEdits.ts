import type { Item, Schemas } from '@/services/api/types';
import { findItem } from '@/services/database/itemRepository';
import type { RecordWriter } from '@/services/sync/recordStore';

export type ItemEdit = Item['location'] | 'favorite' | 'unfavorite' | 'markRead' | 'markUnread';

/** Applies `edit` to the item with `itemId`, and returns the fields that undo it. */
export async function applyItemEdit(
    writer: RecordWriter,
    { itemId, edit }: { itemId: string; edit: ItemEdit },
): Promise<Schemas['ItemUpdate']> {
    const item = await findItem(writer.executor, itemId);
    if (!item) throw new Error(`No item has id ${itemId}`);

    const fields = getEditFields(edit);
    await writer.updateRecord('item', item.id, fields);
    return Object.fromEntries(Object.entries(item).filter(([name]) => name in fields));
}

function getEditFields(edit: ItemEdit): Schemas['ItemUpdate'] {
    switch (edit) {
        case 'favorite':
            return { isFavorite: true };
        case 'unfavorite':
            return { isFavorite: false };
        case 'markRead':
            return { isRead: true, readAt: new Date().toISOString() };
        case 'markUnread':
            return { isRead: false, readAt: null };
        default:
            return { location: edit };
    }
}
