import type {
    NotificationPermission,
    Notifications,
    ScheduledNotification,
} from '@/platform/notifications';

/** Records what the app schedules. Its user answers the permission prompt with `promptResult`. */
export function createFakeNotifications(
    permission: NotificationPermission = 'unsupported',
    promptResult: NotificationPermission = 'granted',
) {
    const openListeners = new Set<() => void>();
    const state = { permission, promptCount: 0, schedule: [] as ScheduledNotification[] };
    const notifications: Notifications = {
        getPermission: async () => state.permission,
        async requestPermission() {
            state.promptCount += 1;
            state.permission = promptResult;
        },
        async replaceSchedule(schedule) {
            state.schedule = schedule;
        },
        getPushToken: async () => 'device-token',
        deletePushToken: jest.fn().mockResolvedValue(undefined),
        addOpenListener(listener) {
            openListeners.add(listener);
            return () => void openListeners.delete(listener);
        },
    };
    const openReminder = () => openListeners.forEach((listener) => listener());
    return { ...notifications, state, openReminder };
}
