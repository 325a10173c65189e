import * as ExpoNotifications from 'expo-notifications';
import { Linking } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
    SchedulableTriggerInputTypes: { DATE: 'date' },
    AndroidImportance: { DEFAULT: 5 },
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
}));

it.each([
    ['granted', { granted: true, canAskAgain: true }],
    ['undetermined', { granted: false, canAskAgain: true, status: 'denied' }],
    ['denied', { granted: false, canAskAgain: false }],
])('reports the permission as %s for %j', async (expected, response) => {
    (ExpoNotifications.getPermissionsAsync as jest.Mock).mockResolvedValue(response);

    expect(await notifications.getPermission()).toBe(expected);
});

it('replaces the schedule with one date trigger per notification', async () => {
    const deliverAt = new Date('2027-03-02T08:00');

    await notifications.replaceSchedule([{ deliverAt, title: 'Title', body: 'Body' }]);

    expect(ExpoNotifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
        content: { title: 'Title', body: 'Body', sound: true },
        trigger: { type: 'date', date: deliverAt, channelId: 'dailyReview' },
    });
});

it('reports the notification that launched the app', () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
    (ExpoNotifications.getLastNotificationResponse as jest.Mock).mockReturnValueOnce({});
    const listener = jest.fn();

    notifications.addOpenListener(listener);

    expect(listener).toHaveBeenCalledTimes(1);
});

it('reports the email link that launched the app', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue('margent://review');
    const listener = jest.fn();

    notifications.addOpenListener(listener);
    await jest.runAllTimersAsync();

    expect(listener).toHaveBeenCalledTimes(1);
});
