import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { copyTextWithToast } from '@/components/copyText';
import { FavoriteButton } from '@/components/FavoriteButton';
import { IconButton } from '@/components/IconButton';
import { type MenuAction, MenuSheet } from '@/components/MenuSheet';
import { ShareHighlightSheet } from '@/features/sharing/components/ShareHighlightSheet';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useOpenHighlightSource } from '@/hooks/useOpenHighlightSource';
import type { SourcedHighlight } from '@/services/database/highlightRepository';

/** The buttons in the top bar of a highlight's details, with the sheets that they open. */
export const HighlightActions: FC<{ highlight: SourcedHighlight }> = ({ highlight }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const openSource = useOpenHighlightSource();
    const deleteHighlight = useDeleteRecord('highlight');
    const [openSheet, setOpenSheet] = useState<'menu' | 'share' | null>(null);

    const handleDelete = (): void => {
        deleteHighlight(highlight.id, t('highlights.deleted'));
        navigation.goBack();
    };

    const passageAction = {
        icon: BookOpen,
        label: t('highlights.openPassage'),
        onPress: () => openSource(highlight),
    };
    const actions: MenuAction[] = [
        { icon: Share, label: t('highlights.share'), onPress: () => setOpenSheet('share') },
        {
            icon: Copy,
            label: t('highlights.copy'),
            onPress: () => copyTextWithToast(highlight.text),
        },
        ...(highlight.hasContent ? [passageAction] : []),
        {
            icon: Highlighter,
            label: t('highlights.openItem'),
            onPress: () =>
                navigation.navigate('ItemDetail', { itemId: highlight.itemId }, { pop: true }),
        },
        { icon: Trash2, label: t('common.delete'), isDestructive: true, onPress: handleDelete },
    ];

    return (
        <>
            <FavoriteButton entity="highlight" record={highlight} />
            <IconButton
                icon={Ellipsis}
                label={t('common.more')}
                onPress={() => setOpenSheet('menu')}
            />
            <MenuSheet
                isOpen={openSheet === 'menu'}
                title={t('highlights.title')}
                actions={actions}
                onClose={() => setOpenSheet(null)}
            />
            <ShareHighlightSheet
                highlight={highlight}
                isOpen={openSheet === 'share'}
                onClose={() => setOpenSheet(null)}
            />
        </>
    );
};
