import { useMemo } from 'react';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useToday } from '@/hooks/useToday';

import { listReviewDates } from '../repositories/reviewLogRepository';
import { deriveStreak, type Streak } from '../streak';

export interface StreakWithDates extends Streak {
    /** The local dates that have a grade or practice. */
    reviewDates: string[];
}

/** Returns the streak as of today, or undefined while it is being read. */
export function useStreak(): StreakWithDates | undefined {
    const today = useToday();
    const { data: reviewDates } = useLocalQuery({
        queryKey: ['review', 'dates'],
        tables: ['reviewLogs'],
        queryFn: listReviewDates,
    });
    return useMemo(
        () => reviewDates && { ...deriveStreak(reviewDates, today), reviewDates },
        [reviewDates, today],
    );
}
