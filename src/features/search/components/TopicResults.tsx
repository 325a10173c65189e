import Shapes from 'lucide-react-native/icons/shapes';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollBody } from '@/components/ScrollBody';
import { StatusView } from '@/components/StatusView';

import type { SearchState } from '../hooks/useSearchState';
import { useTopics } from '../hooks/useTopics';
import { countContainedTerms, parseTerms } from '../searchText';
import { NoResultsView } from './NoResultsView';
import { ServerQueryView } from './ServerQueryView';
import { TopicGrid } from './TopicGrid';

export const TopicResults: FC<{ search: SearchState }> = ({ search }) => {
    const { t } = useTranslation();
    const query = useTopics();
    const terms = parseTerms(search.text);
    return (
        <ServerQueryView query={query} onFailure={search.setRequestError}>
            {({ topics, isLibraryTooSmall }) => {
                const [largestTopic, ...otherTopics] = topics.filter(
                    ({ label, keywords }) =>
                        countContainedTerms([label, ...keywords].join(' '), terms) === terms.length,
                );
                if (largestTopic)
                    return <TopicGrid largestTopic={largestTopic} otherTopics={otherTopics} />;
                if (topics.length > 0) return <NoResultsView mode="topics" search={search} />;

                const reason = isLibraryTooSmall ? 'tooSmall' : 'noClusters';
                return (
                    <ScrollBody>
                        <StatusView
                            icon={Shapes}
                            title={t(`search.topics.${reason}.title`)}
                            message={t(`search.topics.${reason}.message`)}
                        />
                    </ScrollBody>
                );
            }}
        </ServerQueryView>
    );
};
