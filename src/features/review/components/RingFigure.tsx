import type { FC } from 'react';

import { Box } from '@/components/Box';
import { Text } from '@/components/Text';

interface RingFigureProps {
    value: number;
    unit: string;
    numeralVariant?: 'displayLarge' | 'displayMedium';
}

/** A numeral above its unit, sized to stay inside a ProgressRing. */
export const RingFigure: FC<RingFigureProps> = ({
    value,
    unit,
    numeralVariant = 'displayLarge',
}) => (
    <Box accessible role="figure" aria-label={`${value} ${unit}`} alignItems="center">
        <Text variant={numeralVariant} color="onFeatured" allowFontScaling={false}>
            {value}
        </Text>
        <Text
            variant="labelSmall"
            color="onFeaturedMuted"
            marginBottom="xs"
            allowFontScaling={false}
        >
            {unit}
        </Text>
    </Box>
);
