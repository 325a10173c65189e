import * as ExpoNotifications from 'expo-notifications';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';

import type { Notifications } from '../notifications';

const CHANNEL_ID = 'dailyReview';
const REVIEW_URL = 'margent://review';

export const notifications: Notifications = {
    async getPermission() {
        // `status` is unusable here: Android reports it as denied before the first prompt.
        const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
        if (granted) return 'granted';
        return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
        // Android shows its prompt only to an app that has a channel.
        await createAndroidChannel();
        await ExpoNotifications.requestPermissionsAsync();
    },
    async replaceSchedule(scheduledNotifications) {
        await createAndroidChannel();
        await ExpoNotifications.cancelAllScheduledNotificationsAsync();
        for (const { deliverAt, title, body } of scheduledNotifications) {
            await ExpoNotifications.scheduleNotificationAsync({
                content: { title, body, sound: true },
                trigger: {
                    type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
                    date: deliverAt,
                    channelId: CHANNEL_ID,
                },
            });
        }
    },
    async getPushToken() {
        return String((await ExpoNotifications.getDevicePushTokenAsync()).data);
    },
    deletePushToken: () => ExpoNotifications.unregisterForNotificationsAsync(),
    addOpenListener(listener) {
        const handleResponse = (): void => {
            ExpoNotifications.clearLastNotificationResponse();
            listener();
        };
        const handleUrl = (url: string | null): void => {
            if (url === REVIEW_URL) listener();
        };
        const subscriptions = [
            ExpoNotifications.addNotificationResponseReceivedListener(handleResponse),
            Linking.addEventListener('url', ({ url }) => handleUrl(url)),
        ];
        if (ExpoNotifications.getLastNotificationResponse()) handleResponse();
        void Linking.getInitialURL().then(handleUrl);
        return () => subscriptions.forEach((subscription) => subscription.remove());
    },
};

async function createAndroidChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: t('reminders.channelName'),
        importance: ExpoNotifications.AndroidImportance.DEFAULT,
    });
}
