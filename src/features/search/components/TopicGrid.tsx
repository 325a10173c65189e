import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { PressableBox } from '@/components/PressableBox';
import { ScrollBody } from '@/components/ScrollBody';

import type { Topic } from '../types';
import { TopicPanel } from './TopicPanel';
import { TopicTile } from './TopicTile';

interface TopicGridProps {
    largestTopic: Topic;
    otherTopics: Topic[];
}

export const TopicGrid: FC<TopicGridProps> = ({ largestTopic, otherTopics }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const openTopic = (topic: Topic): void => navigation.navigate('Topic', { topic });
    return (
        <ScrollBody>
            <PressableBox borderRadius="featured" onPress={() => openTopic(largestTopic)}>
                <TopicPanel topic={largestTopic} overline={t('search.topics.largest')} />
            </PressableBox>
            <Box flexDirection="row" flexWrap="wrap" gap="m">
                {otherTopics.map((topic, index) => (
                    <TopicTile key={index} topic={topic} onPress={() => openTopic(topic)} />
                ))}
            </Box>
        </ScrollBody>
    );
};
