import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useToday } from '@/hooks/useToday';
import type { Highlight } from '@/services/api/types';
import { findRecord } from '@/services/database/rows';

import { describeDueStatus } from '../describeSchedule';

/** Returns when `highlight` comes back, such as "Due tomorrow", or undefined while it is read. */
export function useDueStatus({
    id,
    inReview,
}: Pick<Highlight, 'id' | 'inReview'>): string | undefined {
    const { t } = useTranslation();
    const today = useToday();
    const { data: card } = useLocalQuery({
        queryKey: ['review', 'card', id],
        tables: ['reviewCards'],
        queryFn: (database) => findRecord(database, 'reviewCard', id),
    });
    if (!inReview) return t('review.schedule.notInReview');
    return card ? describeDueStatus(card, today) : undefined;
}
