import type { FC } from 'react';

import { Box } from '@/components/Box';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

export const MarginPreview: FC<{ level: number }> = ({ level }) => (
    <Row gap="s">
        <Box
            width={26}
            height={28}
            gap="xs"
            alignItems="center"
            justifyContent="center"
            borderWidth={1}
            borderRadius="extraSmall"
            borderColor="onSurfaceVariant"
        >
            {[0, 1, 2].map((lineIndex) => (
                <Box
                    key={lineIndex}
                    width={18 - 3 * level}
                    height={1.5}
                    backgroundColor="onSurfaceVariant"
                />
            ))}
        </Box>
        <Text variant="labelMedium" maxFontSizeMultiplier={1.4}>
            {level}
        </Text>
    </Row>
);
