import type { FC } from 'react';

import { Box } from '@/components/Box';
import { Text } from '@/components/Text';

/** A numeral above its unit, sized to stay inside a ProgressRing. */
export const RingFigure: FC<{ value: number; unit: string }> = ({ value, unit }) => (
    <Box accessible role="figure" aria-label={`${value} ${unit}`} alignItems="center">
        <Text variant="displayLarge" color="onFeatured" allowFontScaling={false}>
            {value}
        </Text>
        <Text variant="labelSmall" color="onFeaturedMuted" maxFontSizeMultiplier={1.1}>
            {unit}
        </Text>
    </Box>
);
