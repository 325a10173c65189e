import Search from 'lucide-react-native/icons/search';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChip } from '@/components/ChoiceChip';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useTags } from '@/hooks/useTags';
import type { Tag } from '@/services/api/types';
import { filterTags } from '@/utils/tagNames';

const MAX_CHIP_COUNT = 40;

interface TagChoicesProps {
    selectedTagId?: string;
    onSelect: (tag: Tag) => void;
}

export const TagChoices: FC<TagChoicesProps> = ({ selectedTagId, onSelect }) => {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState('');
    const { data: tags } = useTags();
    if (tags?.length === 0) {
        return <Text color="onSurfaceVariant">{t('exports.scope.noTags')}</Text>;
    }

    const matchingTags = filterTags(tags ?? [], searchText);
    const hiddenCount = matchingTags.length - MAX_CHIP_COUNT;
    return (
        <>
            <TextField
                autoCapitalize="none"
                icon={Search}
                label={t('exports.scope.findTag')}
                hint={
                    hiddenCount > 0
                        ? t('exports.scope.moreTags', { count: hiddenCount })
                        : undefined
                }
                value={searchText}
                onChangeText={setSearchText}
            />
            <Row flexWrap="wrap" columnGap="s" rowGap="m" paddingVertical="s">
                {matchingTags.slice(0, MAX_CHIP_COUNT).map((tag) => (
                    <ChoiceChip
                        key={tag.id}
                        label={`#${tag.name}`}
                        variant={tag.id === selectedTagId ? 'selected' : 'plain'}
                        onPress={() => onSelect(tag)}
                    />
                ))}
                {searchText !== '' && matchingTags.length === 0 && (
                    <Text color="onSurfaceVariant">{t('exports.scope.noMatchingTags')}</Text>
                )}
            </Row>
        </>
    );
};
