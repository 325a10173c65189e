import { getSyncState } from '@/services/database/syncStateRepository';
import { getUser } from '@/services/database/userRepository';
import type { RecordWriter } from '@/services/sync/recordStore';

/** Makes this phone the one that shows reminders. The user's first phone also replaces the email. */
export async function claimReminderDevice({ executor, updateRecord }: RecordWriter): Promise<void> {
    const user = await getUser(executor);
    const { deviceId } = await getSyncState(executor);
    if (user.reminderDeviceId === deviceId) return;

    const hasDefaultChannel = user.reminderDeviceId === null && user.reviewChannel === 'email';
    await updateRecord('user', user.id, {
        reminderDeviceId: deviceId,
        ...(hasDefaultChannel && { reviewChannel: 'push' }),
    });
}
