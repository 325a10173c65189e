import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { PanelSkeleton } from '@/components/PanelSkeleton';
import { QueryView } from '@/components/QueryView';

import { NoResultsView } from './NoResultsView';
import { ResultList } from './ResultList';
import { useKeywordSearch } from '../hooks/useKeywordSearch';
import type { SearchState } from '../hooks/useSearchState';
import { useServerSearch } from '../hooks/useServerSearch';
import { MAX_MATCH_COUNT } from '../keywordQuery';
import { buildItemSection, type ResultSection, type SectionName } from '../resultRows';

/** Matches in the local database, followed by the server's matches in the full text of items. */
export const KeywordResults: FC<{ search: SearchState }> = ({ search }) => {
    const { t } = useTranslation();
    const queryText = search.text.trim();
    const localQuery = useKeywordSearch(queryText);
    const serverQuery = useServerSearch(queryText, 'keyword');
    const serverItems = serverQuery.isPlaceholderData ? [] : (serverQuery.data?.items ?? []);
    const meaningAction = {
        label: t('search.noResults.tryMeaning'),
        onPress: () => search.selectMode('meaning'),
    };

    return (
        <QueryView query={localQuery}>
            {({ highlightIds, itemIds, terms }) => {
                const fullTextItems = serverItems.filter(
                    ({ id, excerpt }) => excerpt && !itemIds.includes(id),
                );
                const sections = [
                    buildLocalSection('items', itemIds),
                    buildLocalSection('highlights', highlightIds),
                    buildItemSection('fullText', fullTextItems),
                ];
                if (sections.every(({ ids }) => ids.length === 0)) {
                    return serverQuery.isFetching ? (
                        <PanelSkeleton />
                    ) : (
                        <NoResultsView
                            mode="keyword"
                            search={search}
                            primaryAction={search.isServerAvailable ? meaningAction : undefined}
                        />
                    );
                }
                return (
                    <ResultList
                        sections={sections}
                        queryText={queryText}
                        terms={terms}
                        onOpenResult={() => search.submitQuery(queryText)}
                    />
                );
            }}
        </QueryView>
    );
};

function buildLocalSection(name: SectionName, ids: string[]): ResultSection {
    return { name, ids, isTruncated: ids.length === MAX_MATCH_COUNT };
}
