import { useNavigation } from '@react-navigation/native';
import BookDashed from 'lucide-react-native/icons/book-dashed';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollBody } from '@/components/ScrollBody';
import { StatusView } from '@/components/StatusView';

import { useAnswer } from '../hooks/useAnswer';
import type { SearchState } from '../hooks/useSearchState';
import type { Citation } from '../types';
import { AnswerView } from './AnswerView';
import { ServerQueryView } from './ServerQueryView';

export const LibraryAnswer: FC<{ search: SearchState }> = ({ search }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = useAnswer(search.submittedQuery);
    const handleOpenCitation = ({ highlightId, itemId, text }: Citation): void => {
        if (highlightId) navigation.navigate('HighlightDetail', { highlightId });
        else navigation.navigate('Reader', { itemId, passageText: text });
    };
    return (
        <ServerQueryView query={query} onFailure={search.setRequestError}>
            {(answer) => (
                <ScrollBody>
                    {answer.citations.length > 0 ? (
                        <AnswerView
                            answer={answer}
                            isRefreshing={query.isFetching}
                            onRefresh={query.refetch}
                            onOpenCitation={handleOpenCitation}
                        />
                    ) : (
                        <StatusView
                            icon={BookDashed}
                            tone="neutral"
                            title={t('search.ask.libraryNotCovered')}
                            message={t('search.ask.notCoveredHint')}
                        />
                    )}
                </ScrollBody>
            )}
        </ServerQueryView>
    );
};
