import { isSameDay } from 'date-fns/isSameDay';

import { getQueueForecast } from '@/features/review/forecast';
import type { SqlExecutor } from '@/platform/sqlite';
import type { User } from '@/services/api/types';
import { getSyncState } from '@/services/database/syncStateRepository';
import { getUser } from '@/services/database/userRepository';
import { formatLocalDate } from '@/utils/localDay';

const PLANNED_DAY_COUNT = 14;

interface PlannedReminder {
    deliverAt: Date;
    cardCount: number;
}

export function isPushEnabled({ isReminderEnabled, reviewChannel }: User): boolean {
    return isReminderEnabled && reviewChannel !== 'email';
}

/**
 * Returns the reminders that this device should show if nothing is graded after `now`.
 * The day of `lastDeliveredAt` gets none, so that a later `reviewTime` does not repeat its reminder.
 */
export async function planLocalReminders(
    executor: SqlExecutor,
    now: Date,
    lastDeliveredAt?: Date,
): Promise<PlannedReminder[]> {
    const user = await getUser(executor);
    const { deviceId } = await getSyncState(executor);
    if (!isPushEnabled(user) || user.reminderDeviceId !== deviceId) return [];

    const days = await getQueueForecast(executor, now, PLANNED_DAY_COUNT);
    return days
        .filter(({ date }) => !lastDeliveredAt || !isSameDay(date, lastDeliveredAt))
        .map(({ date, cardCountIfIdle }) => ({
            deliverAt: new Date(`${formatLocalDate(date)}T${user.reviewTime}:00`),
            cardCount: cardCountIfIdle,
        }))
        .filter(({ deliverAt, cardCount }) => cardCount > 0 && deliverAt > now);
}
