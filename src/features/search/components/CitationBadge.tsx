import type { FC } from 'react';

import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { FONTS } from '@/theme/typography';

export const CITATION_BADGE_SIZE = 20;

export const CitationBadge: FC<{ number: number }> = ({ number }) => (
    <Box
        width={CITATION_BADGE_SIZE}
        height={CITATION_BADGE_SIZE}
        alignItems="center"
        justifyContent="center"
        borderRadius="round"
        backgroundColor="accentContainer"
    >
        <Text
            variant="navigationLabel"
            color="accent"
            fontFamily={FONTS.sansSemiBold}
            maxFontSizeMultiplier={1.3}
        >
            {number}
        </Text>
    </Box>
);
