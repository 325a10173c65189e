import { act } from '@testing-library/react-native';

import type { NotificationPermission } from '@/platform/notifications';
import type { User } from '@/services/api/types';
import { getSyncState } from '@/services/database/syncStateRepository';
import { getUser } from '@/services/database/userRepository';
import { useSessionStore } from '@/stores/sessionStore';
import { createFakeNotifications } from '@tests/fakes/notifications';
import { mockApi } from '@tests/mockApi';
import { buildUser, createHighlight, createTestStore, setFields } from '@tests/records';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { useReminders } from './useReminders';

const USER_ID = buildUser().id;

function RemindersHost() {
    useReminders();
    return null;
}

/** Runs the chain of queries, effects and timers that follows a change. */
async function flushEffects() {
    for (let step = 0; step < 5; step++) await advanceTime(500);
}

/** Launches the app at 07:59 with one card due. */
async function launchApp(permission: NotificationPermission, userFields: Partial<User> = {}) {
    jest.setSystemTime(new Date('2027-03-01T12:00'));
    const store = await createTestStore(userFields);
    const highlightId = await createHighlight(store);
    jest.setSystemTime(new Date('2027-03-02T07:59'));
    const notifications = createFakeNotifications(permission);
    const { onNavigate } = await renderScreen(RemindersHost, {
        store,
        adapters: { notifications },
    });
    await flushEffects();
    return { store, highlightId, notifications, onNavigate };
}

function mockPushServer() {
    const registerDevice = jest.fn().mockReturnValue({ status: 204 });
    mockApi({
        'GET /reminders/config': { body: { pushMode: 'server' } },
        'POST /devices': registerDevice,
    });
    return registerDevice;
}

describe('the permission', () => {
    it('is not requested at launch', async () => {
        const { notifications } = await launchApp('undetermined');

        expect(notifications.state.promptCount).toBe(0);
    });

    it('is requested after the first new highlight, and not again after a later launch', async () => {
        const promptCounts = [];
        for (let launchIndex = 0; launchIndex < 2; launchIndex++) {
            const { store, notifications } = await launchApp('undetermined');
            await createHighlight(store);
            await flushEffects();
            promptCounts.push(notifications.state.promptCount);
        }

        expect(promptCounts).toEqual([1, 0]);
    });

    it('changes the default channel to push when it is granted', async () => {
        const { store } = await launchApp('undetermined');

        await createHighlight(store);
        await flushEffects();

        expect((await getUser(store.database)).reviewChannel).toBe('push');
    });
});

it('moves reminders to the phone in use and keeps the chosen channel', async () => {
    const { store } = await launchApp('granted', { reminderDeviceId: 'other-phone' });

    expect(await getUser(store.database)).toMatchObject({
        reminderDeviceId: (await getSyncState(store.database)).deviceId,
        reviewChannel: 'email',
    });
});

it('opens Review when a reminder is opened', async () => {
    const { notifications, onNavigate } = await launchApp('granted');

    act(notifications.openReminder);

    expect(onNavigate).toHaveBeenCalledWith('Home', { screen: 'Review' });
});

describe('local notifications', () => {
    it('state the count of the queue', async () => {
        const { notifications } = await launchApp('granted');

        expect(notifications.state.schedule[0]).toEqual({
            deliverAt: new Date('2027-03-02T08:00'),
            title: 'Your daily review is ready',
            body: '1 highlight to review today',
        });
    });

    it('are rescheduled when a card changes', async () => {
        const { store, highlightId, notifications } = await launchApp('granted');

        const dueAt = new Date('2027-03-05T12:00').toISOString();
        await setFields(store, 'reviewCard', highlightId, { dueAt });
        await flushEffects();

        expect(notifications.state.schedule[0]?.deliverAt).toEqual(new Date('2027-03-05T08:00'));
    });

    it('do not repeat on a day when reviewTime moves later', async () => {
        const { store, notifications } = await launchApp('granted');
        jest.setSystemTime(new Date('2027-03-02T09:00'));

        for (const reviewTime of ['19:00', '20:00']) {
            await setFields(store, 'user', USER_ID, { reviewTime });
            await flushEffects();
        }

        expect(notifications.state.schedule[0]?.deliverAt).toEqual(new Date('2027-03-03T20:00'));
    });

    it('are canceled when another phone was used last', async () => {
        const { store, notifications } = await launchApp('granted');

        await setFields(store, 'user', USER_ID, { reminderDeviceId: 'other-phone' });
        await flushEffects();

        expect(notifications.state.schedule).toEqual([]);
    });

    it('are canceled at sign-out', async () => {
        const { notifications } = await launchApp('granted');

        useSessionStore.setState({ services: null });
        await flushEffects();

        expect(notifications.state.schedule).toEqual([]);
    });
});

describe('with a server that sends push', () => {
    it('registers the push token', async () => {
        const registerDevice = mockPushServer();

        await launchApp('granted');

        expect(registerDevice).toHaveBeenCalledWith({ body: { token: 'device-token' }, query: {} });
    });

    it('schedules no local notification, also after an offline launch', async () => {
        mockPushServer();
        await launchApp('granted');
        mockApi({});

        const { notifications } = await launchApp('granted');

        expect(notifications.state.schedule).toEqual([]);
    });

    it('deletes the push token at sign-out', async () => {
        mockPushServer();
        const { notifications } = await launchApp('granted');

        useSessionStore.setState({ services: null });
        await flushEffects();

        expect(notifications.deletePushToken).toHaveBeenCalled();
    });
});
