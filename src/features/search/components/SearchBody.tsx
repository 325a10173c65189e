import type { FC } from 'react';

import { ScrollBody } from '@/components/ScrollBody';

import { KeywordResults } from './KeywordResults';
import { LibraryAnswer } from './LibraryAnswer';
import { MeaningResults } from './MeaningResults';
import { SearchIntroduction } from './SearchIntroduction';
import { SubscriptionRequiredView } from './SubscriptionRequiredView';
import { TopicResults } from './TopicResults';
import { useAiAvailability } from '../hooks/useAiAvailability';
import type { SearchState } from '../hooks/useSearchState';

const RESULT_COMPONENTS = { keyword: KeywordResults, meaning: MeaningResults, ask: LibraryAnswer };

export const SearchBody: FC<{ search: SearchState }> = ({ search }) => {
    const availability = useAiAvailability();
    const { mode } = search;
    const queryText = search.text.trim();

    if (mode !== 'keyword' && availability === 'lapsed') {
        return (
            <ScrollBody>
                <SubscriptionRequiredView />
            </ScrollBody>
        );
    }
    if (mode === 'topics') return <TopicResults search={search} />;
    if (!queryText || (mode === 'ask' && queryText !== search.submittedQuery)) {
        return <SearchIntroduction mode={mode} search={search} />;
    }
    const Results = RESULT_COMPONENTS[mode];
    return <Results search={search} />;
};
