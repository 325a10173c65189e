import SearchX from 'lucide-react-native/icons/search-x';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActionButtonProps } from '@/components/ActionButton';
import { ScrollBody } from '@/components/ScrollBody';
import { StatusView } from '@/components/StatusView';
import { truncateText } from '@/utils/truncateText';

import type { SearchState } from '../hooks/useSearchState';

const MAX_QUOTED_LENGTH = 60;

interface NoResultsViewProps {
    mode: 'keyword' | 'meaning' | 'topics';
    search: SearchState;
    /** Another way to search, which is shown above Clear search. */
    primaryAction?: ActionButtonProps;
}

export const NoResultsView: FC<NoResultsViewProps> = ({ mode, search, primaryAction }) => {
    const { t } = useTranslation();
    const query = truncateText(search.text.trim(), MAX_QUOTED_LENGTH);
    const clearAction: ActionButtonProps = {
        label: t('search.clear'),
        variant: 'tonal',
        onPress: () => search.setText(''),
    };
    return (
        <ScrollBody>
            <StatusView
                icon={SearchX}
                tone="neutral"
                title={t('search.noResults.title')}
                message={t(`search.noResults.${mode}`, { query })}
                actions={primaryAction ? [primaryAction, clearAction] : [clearAction]}
            />
        </ScrollBody>
    );
};
