import type { FC } from 'react';

import { Box } from './Box';
import { Row } from './Row';
import { Skeleton } from './Skeleton';

const TITLE_WIDTHS = ['70%', '88%', '78%', '64%', '82%', '72%'] as const;
const PLACEHOLDER = { backgroundColor: 'surfaceVariant', borderRadius: 'extraSmall' } as const;

/** Placeholders in the shape of ItemRows. */
export const ItemRowsSkeleton: FC = () => (
    <Skeleton>
        {TITLE_WIDTHS.map((titleWidth) => (
            <Row key={titleWidth} height={84} paddingHorizontal="xl" style={{ gap: 14 }}>
                <Box {...PLACEHOLDER} width={48} height={64} />
                <Box flex={1} gap="s">
                    <Box {...PLACEHOLDER} width={titleWidth} height={16} />
                    <Box {...PLACEHOLDER} width="44%" height={12} />
                    <Box {...PLACEHOLDER} width="28%" height={8} />
                </Box>
            </Row>
        ))}
    </Skeleton>
);
