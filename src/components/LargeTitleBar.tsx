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
    <Row
        minHeight={72}
        paddingHorizontal="xl"
        paddingTop="m"
        paddingBottom="s"
        gap="m"
        alignItems="flex-end"
    >
        <Box flex={1}>
            <Text
                variant="overline"
                color="onSurfaceMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
            >
                {overline}
            </Text>
            <Text variant="displayMedium" role="heading" maxFontSizeMultiplier={1.4}>
                {title}
            </Text>
        </Box>
        {trailing}
    </Row>
);
