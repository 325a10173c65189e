import type { FC } from 'react';
import { useWindowDimensions } from 'react-native';

import { ItemCover } from '@/components/ItemCover';
import { PressableBox } from '@/components/PressableBox';
import { Row } from '@/components/Row';
import { SURFACE_PANEL_PROPS } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';

import { describeTopicSize } from '../describeTopicSize';
import { useTopicSources } from '../hooks/useTopicSources';
import type { Topic } from '../types';

const COVER_COUNT = 3;
const MIN_TILE_WIDTH = 150;

/** One cell of a wrapping grid, which has two columns unless the text is too large for them. */
export const TopicTile: FC<{ topic: Topic; onPress: () => void }> = ({ topic, onPress }) => {
    const { fontScale } = useWindowDimensions();
    const sources = useTopicSources(topic, COVER_COUNT);
    const otherSourceCount = topic.itemIds.length - COVER_COUNT;
    return (
        <PressableBox
            {...SURFACE_PANEL_PROPS}
            flexGrow={1}
            flexShrink={1}
            flexBasis={MIN_TILE_WIDTH * fontScale}
            gap="xxs"
            onPress={onPress}
        >
            <Row gap="xs" paddingBottom="s" minHeight={45}>
                {sources.map((source) => (
                    <ItemCover key={source.id} source={source} width={28} />
                ))}
                {otherSourceCount > 0 && (
                    <Text variant="labelSmall" color="onSurfaceMuted" paddingLeft="xxs" aria-hidden>
                        +{otherSourceCount}
                    </Text>
                )}
            </Row>
            <Text variant="titleMedium">{topic.label}</Text>
            <Text variant="labelSmall" color="onSurfaceMuted">
                {describeTopicSize(topic)[0]}
            </Text>
        </PressableBox>
    );
};
