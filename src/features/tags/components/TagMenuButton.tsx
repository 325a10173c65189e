import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/MenuSheet';
import { TextEditSheet } from '@/components/TextEditSheet';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useServices } from '@/hooks/useServices';
import { useUpdateRecord } from '@/hooks/useUpdateRecord';
import maxLengths from '@/services/api/maxLengths.json';
import { findTagByName } from '@/services/database/tagRepository';
import { normalizeTagName } from '@/utils/tagNames';

import type { TagUsage } from '../tagUsageRepository';

interface TagMenuButtonProps {
    tag: TagUsage;
    /** Called when the user deletes `tag` or merges it into another. */
    onRemove?: () => void;
}

/** A button that opens Practice, Rename and Delete for `tag`. */
export const TagMenuButton: FC<TagMenuButtonProps> = ({ tag, onRemove }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { database } = useServices().store;
    const updateTag = useUpdateRecord('tag');
    const deleteTag = useDeleteRecord('tag');
    const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'merge' | null>(null);
    const [targetName, setTargetName] = useState('');

    const handleClose = (): void => setOpenSheet(null);
    const handleRename = async (text: string): Promise<void> => {
        const name = normalizeTagName(text) || tag.name;
        const existingTag = await findTagByName(database, name);
        if (existingTag && existingTag.id !== tag.id) {
            setTargetName(existingTag.name);
            setOpenSheet('merge');
        } else {
            updateTag(tag.id, { name });
        }
    };
    const handleMerge = (): void => {
        // The server merges a renamed tag into the one that already has its name.
        updateTag(tag.id, { name: targetName });
        handleClose();
        onRemove?.();
    };
    const handleDelete = (): void => {
        deleteTag(tag.id, t('tags.deleted', { name: tag.name }));
        onRemove?.();
    };

    return (
        <>
            <IconButton
                icon={Ellipsis}
                label={t('tags.actions', { name: tag.name })}
                onPress={() => setOpenSheet('menu')}
            />
            <MenuSheet
                isOpen={openSheet === 'menu'}
                title={`#${tag.name}`}
                onClose={handleClose}
                actions={[
                    {
                        icon: Shuffle,
                        label: t('tags.practice'),
                        isDisabled: tag.itemCount + tag.highlightCount === 0,
                        onPress: () => navigation.navigate('Practice', { tagId: tag.id }),
                    },
                    {
                        icon: Pencil,
                        label: t('tags.rename'),
                        onPress: () => setOpenSheet('rename'),
                    },
                    {
                        icon: Trash2,
                        label: t('tags.delete'),
                        isDestructive: true,
                        onPress: handleDelete,
                    },
                ]}
            />
            <TextEditSheet
                isOpen={openSheet === 'rename'}
                isRequired
                isSingleLine
                title={t('tags.name')}
                initialText={tag.name}
                maxLength={maxLengths.tagName}
                onSave={handleRename}
                onClose={handleClose}
            />
            <ConfirmSheet
                isOpen={openSheet === 'merge'}
                title={t('tags.merge.title')}
                message={t('tags.merge.message', { name: tag.name, targetName })}
                confirmLabel={t('tags.merge.confirm')}
                onConfirm={handleMerge}
                onClose={handleClose}
            />
        </>
    );
};
