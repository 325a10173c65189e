import type { UseQueryResult } from '@tanstack/react-query';

import { getWeekOptions } from '@/features/review/calendar';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useToday } from '@/hooks/useToday';

import type { Period } from '../periods';
import { getReadingSummaries, type ReadingSummary } from '../readingSummary';

export function useReadingSummaries(): UseQueryResult<Record<Period, ReadingSummary>> {
    const today = useToday();
    return useLocalQuery({
        queryKey: ['readingSummaries', today],
        tables: ['readingSessions'],
        queryFn: (database) => getReadingSummaries(database, today, getWeekOptions()),
    });
}
