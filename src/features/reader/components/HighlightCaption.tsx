import type { FC } from 'react';

import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { formatShortDate } from '@/i18n/formatDate';
import type { Highlight } from '@/services/api/types';

export const HighlightCaption: FC<{ highlight: Highlight }> = ({
    highlight: { note, locationLabel, createdAt },
}) => (
    <Box gap="s">
        {note !== '' && (
            <Text variant="annotation" color="onSurfaceVariant" numberOfLines={4}>
                {note}
            </Text>
        )}
        <Text variant="labelSmall" color="onSurfaceMuted" numberOfLines={1}>
            {locationLabel || formatShortDate(new Date(createdAt))}
        </Text>
    </Box>
);
