import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { NotificationPermission } from '@/platform/notifications';
import type { User } from '@/services/api/types';
import { getUser } from '@/services/database/userRepository';
import { createFakeNotifications } from '@tests/fakes/notifications';
import { createTestStore } from '@tests/records';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { SettingsScreen } from './SettingsScreen';

async function renderSettings(fields: Partial<User> = {}, permission?: NotificationPermission) {
    const store = await createTestStore(fields);
    const notifications = createFakeNotifications(permission);
    const { user } = await renderScreen(SettingsScreen, { store, adapters: { notifications } });
    const readSettings = async () => {
        await advanceTime(100);
        return getUser(store.database);
    };
    return { user, notifications, readSettings };
}

it('turns the reminder off', async () => {
    const { readSettings } = await renderSettings();

    fireEvent(screen.getByLabelText('Daily reminder'), 'valueChange', false);

    expect(await readSettings()).toMatchObject({ isReminderEnabled: false });
});

it('stores the reminder time', async () => {
    const { user, readSettings } = await renderSettings();

    await user.press(screen.getByText('Reminder time'));
    fireEvent.changeText(await screen.findByLabelText('Time of day'), '21:45');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await readSettings()).toMatchObject({ reviewTime: '21:45' });
});

it.each([
    [5, 'Decrease Cards per day'],
    [50, 'Increase Cards per day'],
])('limits the daily card count at %i', async (dailyCardCount, name) => {
    await renderSettings({ dailyCardCount });

    expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('stores the number of articles to keep offline', async () => {
    const { user, readSettings } = await renderSettings();

    await user.press(screen.getByText('Articles to keep offline'));
    await user.press(await screen.findByRole('radio', { name: 'The latest 50' }));

    expect(await readSettings()).toMatchObject({ autoDownloadCount: 50 });
});

it('asks for the notification permission when Push is chosen', async () => {
    const { user, notifications } = await renderSettings({}, 'undetermined');

    await user.press(screen.getByRole('radio', { name: 'Push' }));
    await advanceTime(100);

    expect(notifications.state.promptCount).toBe(1);
});

it('links to the system settings when push is chosen and the permission is denied', async () => {
    const { user } = await renderSettings({ reviewChannel: 'push' }, 'denied');

    await user.press(screen.getByRole('button', { name: 'Open Settings' }));

    expect(Linking.openSettings).toHaveBeenCalled();
});

it('says in a browser that push needs a phone', async () => {
    await renderSettings({ reviewChannel: 'push' }, 'unsupported');

    expect(screen.getByText('Push needs your phone')).toBeOnTheScreen();
});
