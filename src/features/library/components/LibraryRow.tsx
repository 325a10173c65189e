import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ItemRow } from '@/components/ItemRow';
import { useOpenItem } from '@/hooks/useOpenItem';
import type { ItemSummary } from '@/services/database/itemRepository';
import { playHaptic } from '@/services/haptics';

import { FailedFetchButton } from './FailedFetchButton';
import { type SwipeActionName, SwipeButton } from './SwipeButton';
import { SwipeRow } from './SwipeRow';
import type { ItemActions } from '../hooks/useItemActions';
import { closeSwipedRow } from '../stores/swipedRowStore';

const LEADING_ACTIONS: SwipeActionName[] = ['archive', 'later'];
const TRAILING_ACTIONS: SwipeActionName[] = ['favorite', 'delete'];

interface LibraryRowProps {
    item: ItemSummary;
    getActions: (item: ItemSummary) => ItemActions;
    onOpenMenu: (item: ItemSummary) => void;
}

/** An ItemRow whose actions are reached by swipe, long press, button and screen reader. */
export const LibraryRow = memo<LibraryRowProps>(function LibraryRow({
    item,
    getActions,
    onOpenMenu,
}) {
    const { t } = useTranslation();
    const openItem = useOpenItem();
    const actions = getActions(item);

    const handleSwipeAction = (name: SwipeActionName): void => {
        closeSwipedRow();
        actions[name].onPress();
    };
    const handleLongPress = (): void => {
        playHaptic('impact');
        onOpenMenu(item);
    };
    const renderButton = (name: SwipeActionName): ReactElement => (
        <SwipeButton
            key={name}
            {...actions[name]}
            name={name}
            onPress={() => handleSwipeAction(name)}
        />
    );

    return (
        <SwipeRow
            rowKey={item.id}
            leading={LEADING_ACTIONS.map(renderButton)}
            trailing={TRAILING_ACTIONS.map(renderButton)}
        >
            {(isSwiped) => (
                <ItemRow
                    item={item}
                    onPress={() => !isSwiped && openItem(item)}
                    onLongPress={handleLongPress}
                    accessibilityActions={[...LEADING_ACTIONS, ...TRAILING_ACTIONS].map((name) => ({
                        name,
                        label: actions[name].label,
                    }))}
                    onAccessibilityAction={({ nativeEvent }) =>
                        handleSwipeAction(nativeEvent.actionName as SwipeActionName)
                    }
                    trailing={
                        item.status === 'failed' ? (
                            <FailedFetchButton key={item.id} item={item} />
                        ) : (
                            <IconButton
                                icon={EllipsisVertical}
                                iconSize={18}
                                color="onSurfaceMuted"
                                label={t('library.actions.menu')}
                                onPress={() => onOpenMenu(item)}
                            />
                        )
                    }
                />
            )}
        </SwipeRow>
    );
});
