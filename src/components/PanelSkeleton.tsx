import type { FC } from 'react';

import { Box } from './Box';
import { Skeleton } from './Skeleton';

/** Placeholders for a column of panels with the given `heights`. */
export const PanelSkeleton: FC<{ heights?: number[] }> = ({ heights = [140, 108, 108] }) => (
    <Skeleton>
        <Box paddingHorizontal="xl" paddingTop="xs" gap="m">
            {heights.map((height, index) => (
                <Box
                    key={index}
                    height={height}
                    borderRadius="container"
                    backgroundColor="surfaceVariant"
                />
            ))}
        </Box>
    </Skeleton>
);
