import path from 'node:path';

import { expect, type FileChooser, type Page } from '@playwright/test';

import { openTab, pressButton } from './app';

/** 12 highlights from Walden and Meditations, a note, a bookmark and a superseded highlight. */
export const CLIPPINGS_PATH = path.resolve('server/tests/imports/fixtures/My Clippings.txt');

export async function openImportScreen(page: Page) {
    await openTab(page, 'More');
    await pressButton(page, /^Import.*Kindle/);
    await expect(page.getByText('Bring your highlights')).toBeVisible();
}

/** Picks a file on the screen of a source. */
export async function chooseImportFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Choose file');
    await (await fileChooser).setFiles(file);
}

/** Goes from the Import screen to the preview of CLIPPINGS_PATH. */
export async function previewClippings(page: Page) {
    await pressButton(page, /^Kindle/);
    await chooseImportFile(page, CLIPPINGS_PATH);
}

/** Goes from the Import screen to the result, which offers "Practice now" and "Go to Library". */
export async function importClippings(page: Page) {
    await previewClippings(page);
    await pressButton(page, 'Confirm');
    await expect(page.getByRole('button', { name: 'Practice now' })).toBeEnabled();
}
