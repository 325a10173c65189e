import { expect, type Page } from '@playwright/test';

import { pressButton } from './app';

/** The row of an item in Library, whose name starts with its title. */
export function getItemRow(page: Page, title: string) {
    return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

export function selectLibraryTab(page: Page, name: 'Inbox' | 'Later' | 'Archive' | 'Favorites') {
    return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

export async function swipeItemRow(page: Page, title: string, direction: 'left' | 'right') {
    const row = getItemRow(page, title);
    await row.hover();
    const { x, y, width, height } = (await row.boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + (direction === 'right' ? 160 : -160), y + height / 2, {
        steps: 8,
    });
    await page.mouse.up();
}

export async function openItemMenu(page: Page, title: string) {
    await getItemRow(page, title).hover();
    await page.mouse.down();
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.mouse.up();
}

export function openAddSheet(page: Page) {
    return pressButton(page, /^Add( to library)?$/);
}

export async function saveLink(page: Page, url: string) {
    await openAddSheet(page);
    await page.getByRole('textbox', { name: 'Link' }).fill(url);
    await pressButton(page, 'Save link');
}

export async function addFile(page: Page, name: string, content: string | Buffer) {
    await openAddSheet(page);
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, /^Choose a file/);
    const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
    await (await fileChooser).setFiles(file);
}
