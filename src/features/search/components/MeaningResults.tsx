import Hourglass from 'lucide-react-native/icons/hourglass';
import type { FC } from 'react';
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
    const query = useServerSearch(queryText, 'meaning');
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
                        <NoResultsView mode="meaning" search={search} />
                    ) : (
                        <ResultList
                            sections={[
                                {
                                    name: 'highlights',
                                    ids: highlights.map(({ id }) => id),
                                    detail: t('search.closestFirst'),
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
