import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChip } from '@/components/ChoiceChip';
import { Row } from '@/components/Row';
import { useTags } from '@/hooks/useTags';
import type { Highlight } from '@/services/api/types';

import { AiLabel } from './AiLabel';
import { useAddHighlightTag } from '../hooks/useAddHighlightTag';
import { useAiAvailability } from '../hooks/useAiAvailability';
import { useTagSuggestions } from '../hooks/useTagSuggestions';

interface TagSuggestionsProps {
    highlight: Pick<Highlight, 'id' | 'text' | 'tagIds'>;
}

/** Chips that each add a suggested tag to `highlight`. */
export const TagSuggestions: FC<TagSuggestionsProps> = ({ highlight }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const availability = useAiAvailability();
    const query = useTagSuggestions(highlight.text);
    const addTag = useAddHighlightTag(highlight.id);
    const appliedTags = useTags().data?.filter(({ id }) => highlight.tagIds.includes(id)) ?? [];
    const names = query.data?.filter((name) => !appliedTags.some((tag) => tag.name === name)) ?? [];

    if (availability === 'lapsed') {
        return (
            <Row>
                <ChoiceChip
                    variant="suggested"
                    icon={Sparkles}
                    label={t('search.tags.start')}
                    onPress={() => navigation.navigate('Paywall')}
                />
            </Row>
        );
    }
    if (query.isLoadingError && availability !== 'offline') {
        return (
            <Row flexWrap="wrap" gap="s">
                <AiLabel>{t('search.tags.failed')}</AiLabel>
                <ChoiceChip icon={RotateCw} label={t('common.retry')} onPress={query.refetch} />
            </Row>
        );
    }
    if (names.length === 0) return null;
    return (
        <Row flexWrap="wrap" gap="s">
            <AiLabel>{t('search.tags.title')}</AiLabel>
            {names.map((name) => (
                <ChoiceChip
                    key={name}
                    variant="suggested"
                    icon={Plus}
                    label={name}
                    accessibilityLabel={t('search.tags.add', { name })}
                    onPress={() => addTag(name)}
                />
            ))}
        </Row>
    );
};
