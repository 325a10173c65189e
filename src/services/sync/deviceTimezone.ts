import { getSyncState, updateSyncState } from '@/services/database/syncStateRepository';
import { getUser } from '@/services/database/userRepository';

import type { RecordStore } from './recordStore';

/**
 * Sets `User.timezone` when this device's own zone has changed. Comparing with the user's zone
 * would make two devices in different zones overwrite each other.
 */
export function recordDeviceTimezone(store: RecordStore, timezone: string): Promise<void> {
    return store.writeRecords(async ({ executor, updateRecord }) => {
        const { deviceTimezone } = await getSyncState(executor);
        if (deviceTimezone === timezone) return;
        await updateSyncState(executor, { deviceTimezone: timezone });
        if (deviceTimezone !== null) {
            await updateRecord('user', (await getUser(executor)).id, { timezone });
        }
    });
}
