import type { Notifications } from '@/platform/notifications';

export function createFakeNotifications(): Notifications {
    return {};
}
