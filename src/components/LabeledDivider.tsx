import type { FC } from 'react';

import { Box, type BoxProps } from './Box';
import { Row } from './Row';
import { Text } from './Text';

export const LabeledDivider: FC<BoxProps & { label: string }> = ({ label, ...boxProps }) => (
    <Row gap="m" {...boxProps}>
        <Box flex={1} height={1} backgroundColor="outlineVariant" />
        <Text variant="labelSmall" color="onSurfaceMuted">
            {label}
        </Text>
        <Box flex={1} height={1} backgroundColor="outlineVariant" />
    </Row>
);
