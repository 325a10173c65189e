import BookDashed from 'lucide-react-native/icons/book-dashed';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { InlineBanner } from '@/components/InlineBanner';
import { Skeleton } from '@/components/Skeleton';

import { useAnswer } from '../hooks/useAnswer';
import type { Citation } from '../types';
import { AnswerView } from './AnswerView';
import { RequestErrorNote } from './RequestErrorNote';

export interface ItemAnswerProps {
    itemId: string;
    question: string;
    onOpenCitation: (citation: Citation) => void;
}

export const ItemAnswer: FC<ItemAnswerProps> = ({ itemId, question, onOpenCitation }) => {
    const { t } = useTranslation();
    const { data: answer, error, isFetching, refetch } = useAnswer(question, itemId);

    if (error)
        return <RequestErrorNote title={t('search.ask.failed')} error={error} onRetry={refetch} />;
    if (!answer) {
        return (
            <Skeleton>
                <Box height={160} borderRadius="container" backgroundColor="surfaceVariant" />
            </Skeleton>
        );
    }
    if (answer.citations.length === 0) {
        return (
            <InlineBanner
                icon={BookDashed}
                title={t('search.ask.itemNotCovered')}
                detail={t('search.ask.notCoveredHint')}
            />
        );
    }
    return (
        <AnswerView
            answer={answer}
            isRefreshing={isFetching}
            onRefresh={refetch}
            onOpenCitation={onOpenCitation}
        />
    );
};
