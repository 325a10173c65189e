import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { t } from 'i18next';

import type { Notifications, ScheduledNotification } from '@/platform/notifications';
import type { RecordStore } from '@/services/sync/recordStore';

import { planLocalReminders } from './reminderPlan';

/** Calls run one at a time. A failure is logged, and the next call repeats the work. */
interface ReminderScheduler {
    updateSchedule(): void;
    clearSchedule(): void;
}

/** Keeps the local notifications of the phone equal to `planLocalReminders`. */
export function createReminderScheduler(
    store: RecordStore,
    notifications: Notifications,
    userId: string,
): ReminderScheduler {
    // The system does not report a delivery, so a scheduled time that has passed counts as one.
    const storageKey = `reminderTimes:${userId}`;
    const mutex = new Mutex();
    let scheduleJson: string | undefined;

    async function replaceSchedule(schedule: ScheduledNotification[]): Promise<void> {
        if (JSON.stringify(schedule) === scheduleJson) return;
        const lastDeliveredAt = await findLastDeliveryTime();
        const times = [lastDeliveredAt ?? [], schedule.map(({ deliverAt }) => deliverAt)].flat();
        await notifications.replaceSchedule(schedule);
        await AsyncStorage.setItem(storageKey, JSON.stringify(times));
        scheduleJson = JSON.stringify(schedule);
    }

    async function findLastDeliveryTime(): Promise<Date | undefined> {
        const timestamps = JSON.parse((await AsyncStorage.getItem(storageKey)) ?? '[]') as string[];
        return timestamps
            .map((timestamp) => new Date(timestamp))
            .findLast((time) => time <= store.getCurrentTime());
    }

    async function applyPlan(): Promise<void> {
        const now = store.getCurrentTime();
        const plan = await planLocalReminders(store.database, now, await findLastDeliveryTime());
        await replaceSchedule(
            plan.map(({ deliverAt, cardCount }) => ({
                deliverAt,
                title: t('reminders.title'),
                body: t('reminders.body', { count: cardCount }),
            })),
        );
    }

    function enqueueWork(work: () => Promise<void>): void {
        mutex
            .runExclusive(work)
            .catch((error: unknown) => console.warn('Scheduling notifications failed', error));
    }

    return {
        updateSchedule: () => enqueueWork(applyPlan),
        clearSchedule: () => enqueueWork(() => replaceSchedule([])),
    };
}
