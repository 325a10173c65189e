import { addDays } from 'date-fns/addDays';

import type { SqlExecutor } from '@/platform/sqlite';
import { getUser } from '@/services/database/userRepository';
import { getDayEnd } from '@/utils/localDay';

import { listDailyQueue, listEarliestDueTimes } from './repositories/queueRepository';

export interface ForecastDay {
    date: Date;
    /** The size of the day's queue if every earlier queue is finished. */
    cardCount: number;
    /** The size of the day's queue if nothing is graded until then. */
    cardCountIfIdle: number;
}

/** Returns the queue sizes of `dayCount` days. The first is what remains of `today`. */
export async function getQueueForecast(
    executor: SqlExecutor,
    today: Date,
    dayCount: number,
): Promise<ForecastDay[]> {
    const { dailyCardCount } = await getUser(executor);
    const dueTimes = await listEarliestDueTimes(executor, dailyCardCount * dayCount);
    const remainingCount = (await listDailyQueue(executor, today)).length;

    const days = [{ date: today, cardCount: remainingCount, cardCountIfIdle: remainingCount }];
    let finishedCount = remainingCount;
    while (days.length < dayCount) {
        const date = addDays(today, days.length);
        const dayEnd = getDayEnd(date).toISOString();
        const dueCount = dueTimes.filter((dueAt) => dueAt < dayEnd).length;
        const cardCount = Math.min(dailyCardCount, dueCount - finishedCount);
        days.push({ date, cardCount, cardCountIfIdle: Math.min(dailyCardCount, dueCount) });
        finishedCount += cardCount;
    }
    return days;
}
