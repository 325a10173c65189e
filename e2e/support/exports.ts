import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { pressButton } from './app';
import { openMoreRow } from './moreTab';

export function chooseOption(page: Page, title: string) {
    return page.getByRole('radio', { name: new RegExp(`^${title}`) }).click();
}

export async function openNotionExport(page: Page) {
    await openMoreRow(page, 'Export');
    await chooseOption(page, 'Notion');
    await pressButton(page, 'Continue to Notion');
}

/** The dev server's Notion gives each token that starts with "ntn_" its own workspace. */
export async function connectNotion(page: Page, token = `ntn_${randomUUID()}`) {
    await page.getByLabel('Integration token').fill(token);
    await pressButton(page, 'Connect');
}
