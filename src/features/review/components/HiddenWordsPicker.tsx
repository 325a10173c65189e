import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ChoiceChip } from '@/components/ChoiceChip';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { useUpdateRecord } from '@/hooks/useUpdateRecord';
import type { Highlight } from '@/services/api/types';
import { isRightToLeft } from '@/utils/textDirection';

import {
    getHiddenPhrases,
    locateChosenPhrases,
    MAX_PHRASE_COUNT,
    toggleWord,
} from '../recall/hiddenPhrases';
import { overlapsAnySpan, splitWords, type TextSpan } from '../recall/words';

const PAGE_WORD_COUNT = 120;

/** The words of a highlight as chips. Each press saves which of them Recall hides. */
export const HiddenWordsPicker: FC<{ highlight: Highlight }> = ({ highlight }) => {
    const { t } = useTranslation();
    const updateHighlight = useUpdateRecord('highlight');
    const [chosenPhrases, setChosenPhrases] = useState(() => locateChosenPhrases(highlight));
    const [visibleWordCount, setVisibleWordCount] = useState(PAGE_WORD_COUNT);

    const { text } = highlight;
    const words = splitWords(text);
    const hiddenPhrases = getHiddenPhrases({ text, recallPhrases: chosenPhrases });
    const isAutomatic = chosenPhrases.length === 0;
    const hiddenVariant = isAutomatic ? 'suggested' : 'selected';

    const handleChange = (recallPhrases: TextSpan[]): void => {
        if (recallPhrases.length > MAX_PHRASE_COUNT) {
            showErrorToast(t('review.hiddenWords.tooMany', { limit: MAX_PHRASE_COUNT }));
            return;
        }
        setChosenPhrases(recallPhrases);
        updateHighlight(highlight.id, { recallPhrases });
    };

    return (
        <>
            <Text color="onSurfaceVariant">{t('review.hiddenWords.instructions')}</Text>
            <Row
                flexDirection={isRightToLeft(text) ? 'row-reverse' : 'row'}
                flexWrap="wrap"
                columnGap="s"
                rowGap="m"
                paddingVertical="xs"
            >
                {words.slice(0, visibleWordCount).map((word) => (
                    <ChoiceChip
                        key={word.offset}
                        label={word.text}
                        variant={overlapsAnySpan(word, hiddenPhrases) ? hiddenVariant : 'plain'}
                        onPress={() => handleChange(toggleWord(text, chosenPhrases, word.offset))}
                    />
                ))}
            </Row>
            {words.length > visibleWordCount && (
                <ActionButton
                    isCompact
                    variant="tonal"
                    label={t('review.hiddenWords.showMore')}
                    onPress={() => setVisibleWordCount(visibleWordCount + PAGE_WORD_COUNT)}
                />
            )}
            <ActionButton
                isCompact
                variant="text"
                label={t('review.hiddenWords.reset')}
                isDisabled={isAutomatic}
                onPress={() => handleChange([])}
            />
        </>
    );
};
