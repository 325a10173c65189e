import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Inbox from 'lucide-react-native/icons/inbox';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { LucideIcon } from '@/components/Icon';
import type { MenuAction } from '@/components/MenuSheet';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { useUpdateRecord } from '@/hooks/useUpdateRecord';
import type { ItemSummary } from '@/services/database/itemRepository';

import { applyItemEdit, type ItemEdit } from '../itemEdits';
import { useChangeToast } from './useChangeToast';

const EDIT_ICONS: Record<ItemEdit, LucideIcon> = {
    inbox: Inbox,
    later: Clock,
    archive: Archive,
    favorite: Heart,
    unfavorite: HeartOff,
    markRead: Check,
    markUnread: Circle,
};

export interface ItemAction extends MenuAction {
    /** Replaces a `label` that is too long for a swipe button. */
    shortLabel?: string;
}

/** Each action toggles: on an archived item, `archive` moves it back to Inbox. */
export type ItemActions = Record<'archive' | 'later' | 'favorite' | 'read' | 'delete', ItemAction>;

/** Returns a function that builds the actions of an item. Each offers Undo, with no confirmation. */
export function useItemActions(): (item: ItemSummary) => ItemActions {
    const { t } = useTranslation();
    const updateItem = useUpdateRecord('item');
    const deleteItem = useDeleteRecord('item');
    const showChangeToast = useChangeToast();
    const { mutate: editItem } = useLocalMutation(applyItemEdit, {
        onSuccess: (previousFields, { itemId, edit }) =>
            showChangeToast({
                message: t(`library.toasts.${edit}`),
                icon: EDIT_ICONS[edit],
                onUndo: () => updateItem(itemId, previousFields),
            }),
    });

    return useCallback(
        ({ id: itemId, location, isFavorite, isRead }) => {
            const createAction = (edit: ItemEdit): ItemAction => ({
                icon: EDIT_ICONS[edit],
                label: t(`library.actions.${edit}`),
                shortLabel:
                    edit === 'inbox' || edit === 'later' ? t(`library.tabs.${edit}`) : undefined,
                onPress: () => editItem({ itemId, edit }),
            });
            return {
                archive: createAction(location === 'archive' ? 'inbox' : 'archive'),
                later: createAction(location === 'later' ? 'inbox' : 'later'),
                favorite: createAction(isFavorite ? 'unfavorite' : 'favorite'),
                read: createAction(isRead ? 'markUnread' : 'markRead'),
                delete: {
                    icon: Trash2,
                    label: t('common.delete'),
                    isDestructive: true,
                    onPress: () => deleteItem(itemId, t('library.toasts.deleted')),
                },
            };
        },
        [deleteItem, editItem, t],
    );
}
