import { useReviewQuery } from './useReviewQuery';
import { listDailyQueue } from '../repositories/queueRepository';

/** Returns the number of cards left in today's queue, or undefined while it is being read. */
export function useRemainingCardCount(): number | undefined {
    return useReviewQuery('dailyQueue', listDailyQueue).data?.length;
}
