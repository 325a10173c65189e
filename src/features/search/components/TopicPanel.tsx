import type { FC } from 'react';

import { Box } from '@/components/Box';
import { FeaturedPanel } from '@/components/FeaturedPanel';
import { ItemCover } from '@/components/ItemCover';
import { Text } from '@/components/Text';

import { describeTopicSize } from '../describeTopicSize';
import { useTopicSources } from '../hooks/useTopicSources';
import type { Topic } from '../types';

const COVER_WIDTH = 84;
const COVER_AREA_WIDTH = 124;
const COVER_STYLES = [
    { right: 16, bottom: -10, zIndex: 1, transform: [{ rotate: '8deg' }] },
    { right: 48, bottom: -34, transform: [{ rotate: '-8deg' }] },
];

/** A featured panel with the label and size of `topic`, beside the covers of its main sources. */
export const TopicPanel: FC<{ topic: Topic; overline: string }> = ({ topic, overline }) => {
    const sources = useTopicSources(topic, COVER_STYLES.length);
    return (
        <FeaturedPanel minHeight={134} justifyContent="center">
            {sources.map((source, index) => (
                <Box key={source.id} position="absolute" style={COVER_STYLES[index]}>
                    <ItemCover source={source} width={COVER_WIDTH} />
                </Box>
            ))}
            <Box gap="xs" style={{ marginRight: COVER_AREA_WIDTH }}>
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
