import type { FC } from 'react';

import { Box } from './Box';
import { Text } from './Text';

export const StepHeading: FC<{ title: string; detail: string }> = ({ title, detail }) => (
    <Box gap="xxs">
        <Text variant="headline" role="heading" maxFontSizeMultiplier={1.4}>
            {title}
        </Text>
        <Text color="onSurfaceVariant">{detail}</Text>
    </Box>
);
