import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useServices } from '@/hooks/useServices';
import { useHasCompletedFirstSync } from '@/hooks/useSyncStatus';
import { useUser } from '@/hooks/useUser';
import { getMaxHighlightRowId } from '@/services/database/highlightRepository';

import { useNotificationPermission } from './useNotificationPermission';

/** Asks for the notification permission once, after the first import or highlight. */
export function usePermissionPrompt(): void {
    const { id: userId, isReminderEnabled } = useUser();
    const { permission, requestPermission } = useNotificationPermission();
    const shouldPrompt = useHasNewHighlight(isReminderEnabled && permission === 'undetermined');

    useEffect(() => {
        async function promptOnce(): Promise<void> {
            const storageKey = `hasPromptedForNotifications:${userId}`;
            if (await AsyncStorage.getItem(storageKey)) return;
            await AsyncStorage.setItem(storageKey, 'true');
            requestPermission();
        }
        if (shouldPrompt) void promptOnce();
    }, [requestPermission, shouldPrompt, userId]);
}

/** Whether a highlight was added after the sync at launch, so that a launch never prompts. */
function useHasNewHighlight(isEnabled: boolean): boolean {
    const { store, syncScheduler } = useServices();
    const enabled = useHasCompletedFirstSync() === true && isEnabled;
    const { data: initialRowId = Infinity } = useQuery({
        queryKey: ['initialHighlightRowId'],
        enabled,
        staleTime: Infinity,
        async queryFn() {
            await syncScheduler.requestSync();
            return getMaxHighlightRowId(store.database);
        },
    });
    const { data: maxRowId = 0 } = useLocalQuery({
        queryKey: ['maxHighlightRowId'],
        enabled,
        tables: ['highlights'],
        queryFn: getMaxHighlightRowId,
    });
    return maxRowId > initialRowId;
}
