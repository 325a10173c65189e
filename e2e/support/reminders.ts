import { expect } from '@playwright/test';

import { type Account, listEmails } from './accounts';
import { createDevice } from './device';
import { API_URL } from './environment';

/** Makes today's reminder of `account` due, and returns the email that a beat tick sends. */
export async function receiveReminderEmail(account: Account) {
    const device = await createDevice(account);
    await device.updateRecord('user', account.user.id, { reviewTime: '00:00' });
    await device.syncStore();
    await fetch(`${API_URL}/dev/reminders/tick`, { method: 'POST' });
    const readEmails = () => listEmails(account.user.email);
    await expect.poll(readEmails).toHaveLength(1);
    return (await readEmails())[0]!;
}
