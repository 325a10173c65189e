import { StackActions, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanText from 'lucide-react-native/icons/scan-text';
import Share from 'lucide-react-native/icons/share';
import UserPen from 'lucide-react-native/icons/user-pen';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FavoriteButton } from '@/components/FavoriteButton';
import { IconButton } from '@/components/IconButton';
import type { MenuAction } from '@/components/MenuSheet';
import { TextEditSheet } from '@/components/TextEditSheet';
import { useShare } from '@/features/sharing/hooks/useShare';
import { useServices } from '@/hooks/useServices';
import { useUpdateRecord } from '@/hooks/useUpdateRecord';
import { useAdapters } from '@/platform/AdaptersContext';
import maxLengths from '@/services/api/maxLengths.json';
import { listItemHighlights } from '@/services/database/highlightRepository';
import { truncateText } from '@/utils/truncateText';

import { ItemMenu } from './ItemMenu';
import { formatItemAsText } from '../formatItemAsText';
import type { ItemDetail } from '../itemDetailRepository';

// Android rejects an intent of about 1 MB.
const MAX_SHARED_TEXT_LENGTH = 100_000;

/** The buttons in the top bar of an item's details, with the sheets that they open. */
export const ItemDetailActions: FC<{ item: ItemDetail }> = ({ item }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { database } = useServices().store;
    const { highlightSharing } = useAdapters();
    const updateItem = useUpdateRecord('item');
    const [openSheet, setOpenSheet] = useState<'menu' | 'title' | 'author' | null>(null);
    const handleClose = (): void => setOpenSheet(null);

    const { mutate: shareItem } = useShare(async () => {
        const text = formatItemAsText(item, await listItemHighlights(database, item.id));
        return highlightSharing.shareText(truncateText(text, MAX_SHARED_TEXT_LENGTH));
    }, handleClose);

    const screenActions: MenuAction[] = [
        {
            icon: Pencil,
            label: t('library.detail.editTitle'),
            onPress: () => setOpenSheet('title'),
        },
        {
            icon: UserPen,
            label: t('library.detail.editAuthor'),
            onPress: () => setOpenSheet('author'),
        },
    ];
    // For a book without content, scanning is the main button.
    if (item.type === 'book' && item.hasContent) {
        screenActions.push({
            icon: ScanText,
            label: t('library.detail.scanPage'),
            onPress: () => navigation.navigate('Scan', { itemId: item.id }),
        });
    }

    return (
        <>
            <FavoriteButton entity="item" record={item} />
            <IconButton icon={Share} label={t('library.detail.share')} onPress={shareItem} />
            <IconButton
                icon={Ellipsis}
                label={t('common.more')}
                onPress={() => setOpenSheet('menu')}
            />
            <ItemMenu
                item={item}
                screenActions={screenActions}
                isOpen={openSheet === 'menu'}
                onClose={handleClose}
                onDelete={() => navigation.dispatch(StackActions.popToTop())}
            />
            {(['title', 'author'] as const).map((field) => (
                <TextEditSheet
                    key={field}
                    isOpen={openSheet === field}
                    isSingleLine
                    isRequired={field === 'title'}
                    title={t(`library.detail.${field}`)}
                    initialText={item[field]}
                    maxLength={maxLengths.title}
                    onSave={(text) => updateItem(item.id, { [field]: text })}
                    onClose={handleClose}
                />
            ))}
        </>
    );
};
