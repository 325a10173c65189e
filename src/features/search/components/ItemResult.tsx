import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';

import { ItemRow } from '@/components/ItemRow';
import { Text } from '@/components/Text';
import { useItem } from '@/hooks/useItem';
import { useOpenItem } from '@/hooks/useOpenItem';
import type { ItemSummary } from '@/services/database/itemRepository';
import { getItemTitle } from '@/utils/itemLabels';

import { MarkedText } from './MarkedText';
import { NoteAndTagMatches } from './NoteAndTagMatches';

interface ItemResultProps {
    item: ItemSummary;
    /** The matching passage of the item's content. The reader opens at it. */
    excerpt?: string | null;
    terms: string[];
    onOpen?: () => void;
}

export const ItemResult: FC<ItemResultProps> = ({ item, excerpt, terms, onOpen }) => {
    const navigation = useNavigation();
    const openItem = useOpenItem();
    const { annotation = '', tagIds = [] } = useItem(item.id).data ?? {};
    const handlePress = (): void => {
        onOpen?.();
        if (excerpt) navigation.navigate('Reader', { itemId: item.id, passageText: excerpt });
        else openItem(item);
    };
    const footer = excerpt ? (
        <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={3} paddingVertical="xs">
            <MarkedText text={excerpt} terms={terms} />
        </Text>
    ) : (
        <NoteAndTagMatches note={annotation} tagIds={tagIds} terms={terms} paddingVertical="xs" />
    );
    return (
        <ItemRow
            item={item}
            formattedTitle={<MarkedText text={getItemTitle(item)} terms={terms} />}
            footer={footer}
            onPress={handlePress}
        />
    );
};
