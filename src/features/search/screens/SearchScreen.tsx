import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { LargeTitleBar } from '@/components/LargeTitleBar';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useIsOnline } from '@/hooks/useIsOnline';

import { NothingToSearchView } from '../components/NothingToSearchView';
import { OfflineNote } from '../components/OfflineNote';
import { RequestErrorNote } from '../components/RequestErrorNote';
import { SearchBody } from '../components/SearchBody';
import { SearchField } from '../components/SearchField';
import { useLibraryCounts } from '../hooks/useLibraryCounts';
import { useSearchState } from '../hooks/useSearchState';
import { SEARCH_MODES } from '../types';

export const SearchScreen: FC = () => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const search = useSearchState();
    const counts = useLibraryCounts();

    const overline = counts?.itemCount
        ? [
              t('common.highlightCount', { count: counts.highlightCount }),
              t('common.itemCount', { count: counts.itemCount }),
          ].join(' · ')
        : t('search.overline');
    const modeOptions = SEARCH_MODES.map((mode) => ({
        value: mode,
        label: t(`search.modes.${mode}`),
        isDisabled: mode !== 'keyword' && !search.isServerAvailable,
    }));

    return (
        <Screen>
            <LargeTitleBar overline={overline} title={t('common.tabs.Search')} />
            <Box paddingHorizontal="xl" paddingBottom="s" gap="s">
                <SearchField
                    mode={search.mode}
                    text={search.text}
                    onChange={search.setText}
                    onSubmit={search.submitQuery}
                />
                <SegmentedControl
                    label={t('search.modeLabel')}
                    options={modeOptions}
                    value={search.mode}
                    onChange={search.selectMode}
                />
                {!isOnline && <OfflineNote feature="modes" />}
                {isOnline && search.requestError && (
                    <RequestErrorNote
                        title={t('search.modesUnavailable')}
                        error={search.requestError}
                        onRetry={() => search.setRequestError(null)}
                    />
                )}
            </Box>
            {counts?.itemCount === 0 ? <NothingToSearchView /> : <SearchBody search={search} />}
        </Screen>
    );
};
