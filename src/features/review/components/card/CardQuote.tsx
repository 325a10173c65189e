import Pointer from 'lucide-react-native/icons/pointer';
import { type FC, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { QuoteBlock } from '@/components/QuoteBlock';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useQuoteVariant } from '@/hooks/useQuoteVariant';
import type { Highlight } from '@/services/api/types';

import { RecallMask } from './RecallMask';
import type { RecallPhase } from '../../hooks/useRecall';
import { getHiddenPhrases } from '../../recall/hiddenPhrases';
import { maskWords, replaceHiddenWords } from '../../recall/maskedText';

interface CardQuoteProps {
    highlight: Highlight;
    recallPhase: RecallPhase;
}

/** The text of a card. It is also announced, so a screen reader's focus can stay on the grades. */
export const CardQuote: FC<CardQuoteProps> = ({ highlight, recallPhase }) => {
    const { t } = useTranslation();
    const variant = useQuoteVariant(highlight.text);
    const isMasked = recallPhase !== 'off';
    const isHidden = recallPhase === 'hidden';
    const words = useMemo(
        () => (isMasked ? maskWords(highlight.text, getHiddenPhrases(highlight)) : []),
        [highlight, isMasked],
    );
    const spokenText = isHidden
        ? replaceHiddenWords(words, t('review.session.hiddenPhrase'))
        : highlight.text;
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(spokenText);
    }, [spokenText]);

    if (!isMasked) {
        return <QuoteBlock highlight={highlight} variant={variant} />;
    }
    const hiddenWords = words.filter((word) => word.isHidden);
    const hintKey = hiddenWords.every((word) => word.isUnspaced)
        ? 'review.session.hiddenCharacterCount'
        : 'review.session.hiddenWordCount';
    return (
        <Box gap="l">
            <Box accessible role="figure" aria-label={spokenText}>
                <Box aria-hidden>
                    <RecallMask highlight={highlight} words={words} isRevealed={!isHidden} />
                </Box>
            </Box>
            <Row aria-hidden={!isHidden} opacity={isHidden ? 1 : 0} paddingLeft="l" gap="s">
                <Icon icon={Pointer} size={16} color="onSurfaceMuted" />
                <Text variant="bodySmall" color="onSurfaceMuted" flexShrink={1}>
                    {t(hintKey, { count: hiddenWords.length })}
                </Text>
            </Row>
        </Box>
    );
};
