import Quote from 'lucide-react-native/icons/quote';
import type { FC } from 'react';

import { useQuoteVariant } from '@/hooks/useQuoteVariant';
import { isRightToLeft } from '@/utils/textDirection';

import { Box } from './Box';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface FeaturedQuoteProps {
    overline: string;
    text: string;
    maxLineCount?: number;
}

/** The overline and text of a highlight, for a featured surface. */
export const FeaturedQuote: FC<FeaturedQuoteProps> = ({ overline, text, maxLineCount }) => {
    const variant = useQuoteVariant(text);
    const isReversed = isRightToLeft(text);
    return (
        <Box gap="m">
            <Row justifyContent="space-between" gap="m">
                <Text variant="overline" color="brand" flexShrink={1} maxFontSizeMultiplier={1.4}>
                    {overline}
                </Text>
                <Icon icon={Quote} size={18} color="brand" strokeWidth={1} isFilled />
            </Row>
            <Text
                variant={variant}
                color="onFeatured"
                numberOfLines={maxLineCount}
                textAlign={isReversed ? 'right' : 'left'}
                style={{ writingDirection: isReversed ? 'rtl' : 'ltr' }}
            >
                {text}
            </Text>
        </Box>
    );
};
