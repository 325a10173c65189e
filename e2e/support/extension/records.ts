import { expect } from '@playwright/test';

import { readData } from '@/services/api/client';

import type { Account } from '../accounts';

export async function listItems(account: Account) {
    return (await readData(account.api.GET('/items'))).results;
}

export async function listHighlights(account: Account) {
    return (await readData(account.api.GET('/highlights'))).results;
}

/** Waits until `account` has exactly one item and it is ready. Returns it with its content. */
export async function waitForSavedItem(account: Account) {
    await expect.poll(() => listItems(account)).toMatchObject([{ status: 'ready' }]);
    const item = (await listItems(account))[0]!;
    const params = { path: { id: item.id } };
    return { ...item, ...(await readData(account.api.GET('/items/{id}/content', { params }))) };
}
