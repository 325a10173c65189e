import { getUser } from '@/services/database/userRepository';
import { createTestStore } from '@tests/records';

import { recordDeviceTimezone } from './deviceTimezone';

it('leaves the zone that another device set while its own is unchanged', async () => {
    const store = await createTestStore({ timezone: 'Europe/Paris' });

    await recordDeviceTimezone(store, 'Asia/Tokyo');
    await recordDeviceTimezone(store, 'Asia/Tokyo');

    expect((await getUser(store.database)).timezone).toBe('Europe/Paris');
});

it('updates the user when the device changes zone', async () => {
    const store = await createTestStore({ timezone: 'Europe/Paris' });

    await recordDeviceTimezone(store, 'Europe/Paris');
    await recordDeviceTimezone(store, 'America/New_York');

    expect((await getUser(store.database)).timezone).toBe('America/New_York');
});
