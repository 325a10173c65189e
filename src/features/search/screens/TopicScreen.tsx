import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { Box } from '@/components/Box';
import { Screen } from '@/components/Screen';
import { TopAppBar } from '@/components/TopAppBar';
import { useRouteParams } from '@/navigation/useRouteParams';

import { ResultList } from '../components/ResultList';
import { TopicPanel } from '../components/TopicPanel';

export const TopicScreen: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { topic } = useRouteParams<'Topic'>();
    const { highlightIds, itemIds } = topic;
    const header = (
        <Box paddingHorizontal="xl" paddingVertical="xs" gap="m">
            <TopicPanel topic={topic} overline={t('search.topics.overline')} />
            {highlightIds.length > 0 && (
                <ActionButton
                    variant="tonal"
                    icon={Layers}
                    label={t('search.topics.practice')}
                    onPress={() => navigation.navigate('Practice', { highlightIds })}
                />
            )}
        </Box>
    );
    return (
        <Screen>
            <TopAppBar title={t('search.topics.title')} />
            <ResultList
                header={header}
                sections={[
                    { name: 'highlights', ids: highlightIds, detail: t('search.closestFirst') },
                    { name: 'sources', ids: itemIds },
                ]}
            />
        </Screen>
    );
};
