import type { Page } from '@playwright/test';

import { openTab, pressButton } from './app';

/** Opens the More tab and presses the row that starts with `label`. */
export async function openMoreRow(page: Page, label: string) {
    await openTab(page, 'More');
    await pressButton(page, new RegExp(`^${label}`));
}
