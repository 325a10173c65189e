/** 'undetermined' means that the system can still show its prompt. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface ScheduledNotification {
    deliverAt: Date;
    title: string;
    body: string;
}

export interface Notifications {
    getPermission(): Promise<NotificationPermission>;
    /** Resolves when the user has answered the system's prompt. */
    requestPermission(): Promise<void>;
    /** Cancels all scheduled notifications, then schedules `notifications`. */
    replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
    /** Returns the APNs or FCM token of this phone. */
    getPushToken(): Promise<string>;
    deletePushToken(): Promise<void>;
    /**
     * Calls `listener` when the user opens a reminder (a notification, or a link in the email),
     * including one that launched the app. Returns a function that removes `listener`.
     */
    addOpenListener(listener: () => void): () => void;
}
