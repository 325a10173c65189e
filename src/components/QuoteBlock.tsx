import type { FC, ReactNode } from 'react';

import type { Highlight } from '@/services/api/types';
import { HIGHLIGHT_COLORS } from '@/theme/highlightColors';
import { isRightToLeft } from '@/utils/textDirection';

import { Box } from './Box';
import { Text } from './Text';

export interface QuoteBlockProps {
    highlight: Pick<Highlight, 'text' | 'color'>;
    variant?: 'quoteSmall' | 'quoteMedium' | 'quoteLarge';
    maxLineCount?: number;
    /** Inline content that replaces `highlight.text`, such as the text with its matches marked. */
    formattedText?: ReactNode;
}

/** The text of a highlight beside a rule in its color. */
export const QuoteBlock: FC<QuoteBlockProps> = ({
    highlight,
    variant = 'quoteSmall',
    maxLineCount,
    formattedText,
}) => {
    const isReversed = isRightToLeft(highlight.text);
    return (
        <Box flexDirection={isReversed ? 'row-reverse' : 'row'} gap="m">
            <Box
                width={3}
                marginVertical="xs"
                borderRadius="round"
                backgroundColor={HIGHLIGHT_COLORS[highlight.color].swatch}
            />
            <Text
                variant={variant}
                flex={1}
                numberOfLines={maxLineCount}
                textAlign={isReversed ? 'right' : 'left'}
                style={{ writingDirection: isReversed ? 'rtl' : 'ltr' }}
            >
                {formattedText ?? highlight.text}
            </Text>
        </Box>
    );
};
