import Plus from 'lucide-react-native/icons/plus';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTags } from '@/hooks/useTags';

import { ChoiceChip } from './ChoiceChip';
import { ModalSheet } from './ModalSheet';
import { Row } from './Row';
import { TagChip } from './TagChip';
import { TagPicker, type TagSelectionProps } from './TagPicker';

/** The tags among `tagIds` as removable chips, and a chip that opens a sheet to add more. */
export const TagEditor: FC<TagSelectionProps> = ({ tagIds, onChange }) => {
    const { t } = useTranslation();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const tags = useTags().data?.filter((tag) => tagIds.includes(tag.id)) ?? [];

    return (
        <Row flexWrap="wrap" gap="s">
            {tags.map((tag) => (
                <TagChip
                    key={tag.id}
                    name={tag.name}
                    onRemove={() => onChange(tagIds.filter((tagId) => tagId !== tag.id))}
                />
            ))}
            <ChoiceChip icon={Plus} label={t('tags.add')} onPress={() => setIsPickerOpen(true)} />
            <ModalSheet
                isOpen={isPickerOpen}
                title={t('tags.title')}
                onClose={() => setIsPickerOpen(false)}
            >
                <TagPicker
                    tagIds={tagIds}
                    onChange={onChange}
                    onDone={() => setIsPickerOpen(false)}
                />
            </ModalSheet>
        </Row>
    );
};
