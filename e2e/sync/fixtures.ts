import { test as base } from '@playwright/test';

import { createHighlight } from '@tests/records';

import { type Account, createAccount } from '../support/accounts';
import { createDevice, type Device, syncDevices } from '../support/device';

interface SyncFixtures {
    account: Account;
    phone: Device;
    tablet: Device;
    /** A highlight that both devices have. */
    highlightId: string;
}

export const DAY_MS = 24 * 3600 * 1000;

export const test = base.extend<SyncFixtures>({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    account: async ({}, provide) => provide(await createAccount()),
    phone: async ({ account }, provide) => provide(await createDevice(account)),
    tablet: async ({ account }, provide) => provide(await createDevice(account)),
    highlightId: async ({ phone, tablet }, provide) => {
        const highlightId = await createHighlight(phone.store);
        await syncDevices(phone, tablet);
        await provide(highlightId);
    },
});
