import type { FC } from 'react';
import type { DimensionValue } from 'react-native';

import { Box } from '@/components/Box';
import { Skeleton } from '@/components/Skeleton';

const PARAGRAPH = { height: 14, widths: ['100%', '94%', '98%', '96%', '58%'] } as const;
const BLOCKS: { height: number; widths: readonly DimensionValue[] }[] = [
    { height: 10, widths: ['42%'] },
    { height: 26, widths: ['82%', '60%'] },
    PARAGRAPH,
    PARAGRAPH,
    PARAGRAPH,
];

export const ReaderSkeleton: FC = () => (
    <Skeleton>
        <Box paddingHorizontal="xxl" paddingTop="l" gap="xxxl">
            {BLOCKS.map(({ height, widths }, index) => (
                <Box key={index} gap="l">
                    {widths.map((width) => (
                        <Box
                            key={String(width)}
                            width={width}
                            height={height}
                            borderRadius="small"
                            backgroundColor="surfaceVariant"
                        />
                    ))}
                </Box>
            ))}
        </Box>
    </Skeleton>
);
