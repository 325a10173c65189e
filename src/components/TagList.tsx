import type { FC } from 'react';

import { useTags } from '@/hooks/useTags';

import { Box } from './Box';
import { Row } from './Row';
import { Text } from './Text';

/** The names of the tags among `tagIds`, read-only. */
export const TagList: FC<{ tagIds: string[] }> = ({ tagIds }) => {
    const tags = useTags().data?.filter((tag) => tagIds.includes(tag.id)) ?? [];
    if (tags.length === 0) return null;
    return (
        <Row flexWrap="wrap" gap="s">
            {tags.map((tag) => (
                <Box
                    key={tag.id}
                    minHeight={26}
                    maxWidth="100%"
                    paddingHorizontal="m"
                    justifyContent="center"
                    borderRadius="round"
                    backgroundColor="surfaceVariant"
                >
                    <Text variant="labelSmall" color="onSurfaceVariant" numberOfLines={1}>
                        #{tag.name}
                    </Text>
                </Box>
            ))}
        </Row>
    );
};
