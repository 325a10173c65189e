import type { FC } from 'react';

import { type MenuAction, MenuSheet } from '@/components/MenuSheet';
import type { ItemSummary } from '@/services/database/itemRepository';
import { getItemTitle } from '@/utils/itemLabels';

import { useContentActions } from '../hooks/useContentActions';
import { useItemActions } from '../hooks/useItemActions';

interface ItemMenuProps {
    item: ItemSummary;
    /** The actions of the calling screen, listed first. */
    screenActions: MenuAction[];
    isOpen: boolean;
    onClose: () => void;
    onDelete?: () => void;
}

export const ItemMenu: FC<ItemMenuProps> = ({ item, screenActions, onDelete, ...sheetProps }) => {
    const actions = useItemActions()(item);
    const contentActions = useContentActions(item);
    const handleDelete = (): void => {
        actions.delete.onPress();
        onDelete?.();
    };

    return (
        <MenuSheet
            {...sheetProps}
            title={getItemTitle(item)}
            actions={[
                ...screenActions,
                actions.archive,
                actions.later,
                actions.favorite,
                actions.read,
                ...contentActions,
                { ...actions.delete, onPress: handleDelete },
            ]}
        />
    );
};
