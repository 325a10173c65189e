import { type FC, Fragment } from 'react';

import { Box } from '@/components/Box';
import { QuoteBlock } from '@/components/QuoteBlock';
import { Text } from '@/components/Text';
import { useQuoteVariant } from '@/hooks/useQuoteVariant';
import type { Highlight } from '@/services/api/types';
import { HIGHLIGHT_COLORS } from '@/theme/highlightColors';
import { useAppTheme } from '@/theme/theme';
import { isRightToLeft } from '@/utils/textDirection';

import { RecallWord } from './RecallWord';
import type { MaskedWord } from '../../recall/maskedText';

interface RecallMaskProps {
    highlight: Highlight;
    words: MaskedWord[];
    isRevealed: boolean;
}

/** A quote whose hidden words keep their width, so that revealing them does not reflow it. */
export const RecallMask: FC<RecallMaskProps> = ({ highlight, words, isRevealed }) => {
    const { colors, borderRadii } = useAppTheme();
    const { text, color } = highlight;
    const { fill, swatch } = HIGHLIGHT_COLORS[color];
    const variant = useQuoteVariant(text);

    // Only a view can have rounded corners, but a row of views is slow for long text and supports
    // neither line breaks nor bidirectional text. Those take spans of one Text.
    if (variant === 'quoteSmall' || text.includes('\n') || isRightToLeft(text)) {
        const formattedText = words.map((word) => (
            <Fragment key={word.offset}>
                {word.prefix}
                {word.isHidden ? (
                    <Text
                        variant={variant}
                        color={isRevealed ? 'onSurface' : fill}
                        style={{ backgroundColor: colors[fill], borderRadius: borderRadii.small }}
                    >
                        {word.text}
                    </Text>
                ) : (
                    word.text
                )}
                {word.suffix}
            </Fragment>
        ));
        return <QuoteBlock highlight={highlight} variant={variant} formattedText={formattedText} />;
    }

    return (
        <Box flexDirection="row" gap="m">
            <Box width={3} marginVertical="xs" borderRadius="round" backgroundColor={swatch} />
            <Box flex={1} flexDirection="row" flexWrap="wrap">
                {words.map((word) => (
                    <RecallWord
                        key={word.offset}
                        word={word}
                        variant={variant}
                        fill={fill}
                        isRevealed={isRevealed}
                    />
                ))}
            </Box>
        </Box>
    );
};
