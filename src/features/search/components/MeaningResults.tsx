import Hourglass from 'lucide-react-native/icons/hourglass';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { InlineBanner } from '@/components/InlineBanner';

import type { SearchState } from '../hooks/useSearchState';
import { useServerSearch } from '../hooks/useServerSearch';
import { buildItemSection } from '../resultRows';
import { NoResultsView } from './NoResultsView';
import { ResultList } from './ResultList';
import { ServerQueryView } from './ServerQueryView';

export const MeaningResults: FC<{ search: SearchState }> = ({ search }) => {
    const { t } = useTranslation();
    const queryText = search.text.trim();
    const [weakMatchQueryText, setWeakMatchQueryText] = useState<string>();
    const includeWeakMatches = weakMatchQueryText === queryText;
    const query = useServerSearch(queryText, 'meaning', { includeWeakMatches });
    const hasWeakMatchResponse = includeWeakMatches && !query.isPlaceholderData;
    const weakMatchAction = {
        label: t('search.noResults.showWeakMatches'),
        isLoading: includeWeakMatches,
        onPress: () => setWeakMatchQueryText(queryText),
    };
    return (
        <>
            {query.data?.isIndexComplete === false && (
                <Box paddingHorizontal="xl" paddingTop="xs">
                    <InlineBanner
                        icon={Hourglass}
                        title={t('search.indexing.title')}
                        detail={t('search.indexing.detail')}
                    />
                </Box>
            )}
            <ServerQueryView query={query} onFailure={search.setRequestError}>
                {({ highlights, items }) =>
                    highlights.length + items.length === 0 ? (
                        <NoResultsView
                            mode="meaning"
                            search={search}
                            primaryAction={hasWeakMatchResponse ? undefined : weakMatchAction}
                        />
                    ) : (
                        <ResultList
                            sections={[
                                {
                                    name: 'highlights',
                                    ids: highlights.map(({ id }) => id),
                                    detail: t(
                                        includeWeakMatches
                                            ? 'search.weakMatches'
                                            : 'search.closestFirst',
                                    ),
                                },
                                buildItemSection('items', items),
                            ]}
                            queryText={queryText}
                            onOpenResult={() => search.submitQuery(queryText)}
                        />
                    )
                }
            </ServerQueryView>
        </>
    );
};
