import Check from 'lucide-react-native/icons/check';
import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalMutation } from '@/hooks/useLocalMutation';
import { useTags } from '@/hooks/useTags';
import { describeLengthError } from '@/i18n/describeLengthError';
import maxLengths from '@/services/api/maxLengths.json';
import { findOrCreateTag } from '@/services/database/tagRepository';
import { filterTags, normalizeTagName } from '@/utils/tagNames';

import { ActionButton } from './ActionButton';
import { ChoiceChip } from './ChoiceChip';
import { Row } from './Row';
import { TextField } from './TextField';

const MAX_VISIBLE_TAG_COUNT = 24;

export interface TagSelectionProps {
    tagIds: string[];
    onChange: (tagIds: string[]) => void;
}

/** A field that finds or creates a tag, above chips that toggle the matching tags. */
export const TagPicker: FC<TagSelectionProps & { onDone: () => void }> = ({
    tagIds,
    onChange,
    onDone,
}) => {
    const { t } = useTranslation();
    const [text, setText] = useState('');
    const { data: tags = [] } = useTags();
    const { mutate: addTag } = useLocalMutation(findOrCreateTag, {
        onSuccess(tagId) {
            if (!tagIds.includes(tagId)) onChange([...tagIds, tagId]);
            setText('');
        },
    });

    const name = normalizeTagName(text);
    const errorMessage = describeLengthError(name, { maxLength: maxLengths.tagName });
    const isValid = name !== '' && errorMessage === null;
    const matchingTags = filterTags(tags, name);
    const hasExactMatch = matchingTags.some((tag) => tag.name.length === name.length);

    const handleSubmit = (): void => {
        if (isValid) addTag(name);
    };
    const handleDone = (): void => {
        handleSubmit();
        onDone();
    };
    const handleToggle = (tagId: string): void => {
        onChange(tagIds.includes(tagId) ? tagIds.filter((id) => id !== tagId) : [...tagIds, tagId]);
        setText('');
    };

    return (
        <>
            <TextField
                autoFocus
                autoCapitalize="none"
                submitBehavior="submit"
                icon={Hash}
                label={t('tags.findOrCreate')}
                value={text}
                errorMessage={errorMessage}
                onChangeText={setText}
                onSubmitEditing={handleSubmit}
            />
            <Row flexWrap="wrap" gap="s" minHeight={40} paddingVertical="xs">
                {isValid && !hasExactMatch && (
                    <ChoiceChip
                        variant="suggested"
                        icon={Plus}
                        label={t('tags.create', { name })}
                        onPress={handleSubmit}
                    />
                )}
                {matchingTags.slice(0, MAX_VISIBLE_TAG_COUNT).map((tag) => (
                    <ChoiceChip
                        key={tag.id}
                        label={`#${tag.name}`}
                        {...(tagIds.includes(tag.id) && { variant: 'selected', icon: Check })}
                        onPress={() => handleToggle(tag.id)}
                    />
                ))}
            </Row>
            <ActionButton
                label={t('common.done')}
                isDisabled={errorMessage !== null}
                onPress={handleDone}
            />
        </>
    );
};
