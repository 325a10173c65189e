import type { UseQueryResult } from '@tanstack/react-query';

import { getWeekOptions } from '@/features/review/calendar';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useToday } from '@/hooks/useToday';

import { type ActivityCounts, getActivityCounts } from '../activityCounts';

export function useActivityCounts(): UseQueryResult<ActivityCounts> {
    const today = useToday();
    return useLocalQuery({
        queryKey: ['activityCounts', today],
        tables: ['items', 'highlights', 'reviewLogs'],
        queryFn: (database) => getActivityCounts(database, today, getWeekOptions()),
    });
}
