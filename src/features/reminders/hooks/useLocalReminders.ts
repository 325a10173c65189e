import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { QUEUE_TABLES } from '@/features/review/hooks/useReviewQuery';
import { useServices } from '@/hooks/useServices';
import { useAdapters } from '@/platform/AdaptersContext';

import type { PushMode } from './usePushMode';
import { useSessionEnd } from './useSessionEnd';
import { createReminderScheduler } from '../reminderScheduler';

// Keeps scheduling out of the frames between a grade and the next card.
const DEBOUNCE_DELAY_MS = 1000;

/** While `pushMode` is 'local', reschedules notifications after each change to the queue. */
export function useLocalReminders(pushMode: PushMode | undefined): void {
    const { notifications } = useAdapters();
    const { store, initialUser } = useServices();
    const [scheduler] = useState(() =>
        createReminderScheduler(store, notifications, initialUser.id),
    );

    useSessionEnd(scheduler.clearSchedule);
    useEffect(() => {
        if (pushMode === 'server') scheduler.clearSchedule();
        if (pushMode !== 'local') return undefined;

        let timer = setTimeout(scheduler.updateSchedule, DEBOUNCE_DELAY_MS);
        const removeStoreListener = store.addListener(({ changedTables }) => {
            if (!QUEUE_TABLES.some((table) => changedTables.has(table))) return;
            clearTimeout(timer);
            timer = setTimeout(scheduler.updateSchedule, DEBOUNCE_DELAY_MS);
        });
        // Timers stop in the background, so leaving the app updates the schedule immediately.
        const appSubscription = AppState.addEventListener('change', scheduler.updateSchedule);
        return () => {
            clearTimeout(timer);
            removeStoreListener();
            appSubscription.remove();
        };
    }, [pushMode, scheduler, store]);
}
