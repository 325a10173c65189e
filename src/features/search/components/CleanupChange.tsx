import type { FC } from 'react';

import { Text } from '@/components/Text';
import type { Schemas } from '@/services/api/types';
import { useAppTheme } from '@/theme/theme';

const TRAILING_SPACE = / $/;

/** Inline content for a Text: the removed words struck through, then the inserted ones underlined. */
export const CleanupChange: FC<Schemas['CleanupSegment']> = ({ originalText, cleanedText }) => {
    const { colors } = useAppTheme();
    return (
        <>
            <Text
                variant="quoteSmall"
                color="error"
                textDecorationLine="line-through"
                style={{ backgroundColor: colors.errorContainer }}
            >
                {originalText.replace(TRAILING_SPACE, '').replaceAll('\n', '¶')}
            </Text>{' '}
            <Text
                variant="quoteSmall"
                color="success"
                textDecorationLine="underline"
                style={{ backgroundColor: colors.successContainer }}
            >
                {cleanedText.replace(TRAILING_SPACE, '')}
            </Text>
            {TRAILING_SPACE.test(cleanedText) && ' '}
        </>
    );
};
