import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Info from 'lucide-react-native/icons/info';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ItemMenu } from '@/features/library/components/ItemMenu';
import { useItemActions } from '@/features/library/hooks/useItemActions';
import { type ItemSummary } from '@/services/database/itemRepository';

export const ItemButtons: FC<{ item: ItemSummary }> = ({ item }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const { archive } = useItemActions()(item);
    const detailsAction = {
        icon: Info,
        label: t('library.actions.details'),
        onPress: () => navigation.navigate('ItemDetail', { itemId: item.id }),
    };
    const handleArchive = (): void => {
        archive.onPress();
        if (item.location !== 'archive') navigation.goBack();
    };

    return (
        <>
            {item.hasContent && (
                <IconButton icon={archive.icon} label={archive.label} onPress={handleArchive} />
            )}
            <IconButton
                icon={Ellipsis}
                label={t('library.actions.menu')}
                onPress={() => setIsMenuOpen(true)}
            />
            <ItemMenu
                item={item}
                screenActions={[detailsAction]}
                isOpen={isMenuOpen}
                onClose={() => setIsMenuOpen(false)}
                onDelete={() => navigation.goBack()}
            />
        </>
    );
};
