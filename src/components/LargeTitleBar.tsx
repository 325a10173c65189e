import type { FC, ReactNode } from 'react';

import { Box } from './Box';
import { Row } from './Row';
import { Text } from './Text';

interface LargeTitleBarProps {
    overline: string;
    title: string;
    trailing?: ReactNode;
}

/** The header of a tab screen. */
export const LargeTitleBar: FC<LargeTitleBarProps> = ({ overline, title, trailing }) => (
    <Box paddingHorizontal="xl" paddingTop="m" paddingBottom="s">
        <Text
            variant="overline"
            color="onSurfaceMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
        >
            {overline}
        </Text>
        <Row gap="m" alignItems="flex-end">
            <Text variant="displayMedium" role="heading" flex={1} maxFontSizeMultiplier={1.4}>
                {title}
            </Text>
            {/* A 44-point control is taller than the title's line, and must not move the title. */}
            <Box maxWidth="56%" style={{ marginTop: -4 }}>
                {trailing}
            </Box>
        </Row>
    </Box>
);
