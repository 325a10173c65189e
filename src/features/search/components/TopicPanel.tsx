import type { FC } from 'react';

import { Box } from '@/components/Box';
import { FeaturedPanel } from '@/components/FeaturedPanel';
import { ItemCover } from '@/components/ItemCover';
import { Text } from '@/components/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { describeTopicSize } from '../describeTopicSize';
import { useTopicSources } from '../hooks/useTopicSources';
import type { Topic } from '../types';

const REGULAR_LAYOUT = { coverCount: 2, coverWidth: 84, coverAreaWidth: 124 };
const COMPACT_LAYOUT = { coverCount: 1, coverWidth: 68, coverAreaWidth: 76 };
const COVER_STYLES = [
    { right: 16, bottom: -10, zIndex: 1, transform: [{ rotate: '8deg' }] },
    { right: 48, bottom: -34, transform: [{ rotate: '-8deg' }] },
];

/** A featured panel with the label and size of `topic`, beside the covers of its main sources. */
export const TopicPanel: FC<{ topic: Topic; overline: string }> = ({ topic, overline }) => {
    const { coverCount, coverWidth, coverAreaWidth } = useIsNarrowLayout()
        ? COMPACT_LAYOUT
        : REGULAR_LAYOUT;
    const sources = useTopicSources(topic, coverCount);
    return (
        <FeaturedPanel minHeight={134} justifyContent="center">
            {sources.map((source, index) => (
                <Box key={source.id} position="absolute" style={COVER_STYLES[index]}>
                    <ItemCover source={source} width={coverWidth} />
                </Box>
            ))}
            <Box gap="xs" style={{ marginRight: coverAreaWidth }}>
                <Text variant="overline" color="brand" maxFontSizeMultiplier={1.4}>
                    {overline}
                </Text>
                <Text variant="titleLarge" color="onFeatured" maxFontSizeMultiplier={1.4}>
                    {topic.label}
                </Text>
                <Text variant="bodySmall" color="onFeaturedMuted" maxFontSizeMultiplier={1.4}>
                    {describeTopicSize(topic).join(' · ')}
                </Text>
            </Box>
        </FeaturedPanel>
    );
};
