import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect, type Page, test } from '@playwright/test';

import { buildImportJob, type ImportJobFields } from '@tests/importJobs';

import type { Account } from '../support/accounts';
import { openNewAccount, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import {
    chooseImportFile,
    CLIPPINGS_PATH,
    openImportScreen,
    previewClippings,
} from '../support/imports';

let account: Account;

async function captureState(page: Page, text: string | RegExp, name: string) {
    await expect(page.getByText(text).last()).toBeVisible();
    await captureScreen(page, `import-${name}`);
}

function buildFile(content: string) {
    return { name: 'My Clippings.txt', mimeType: 'text/plain', buffer: Buffer.from(content) };
}

/** Answers for the server, to hold a job in a state that it leaves too quickly to capture. */
function serveJob(page: Page, fields: ImportJobFields) {
    const json = buildImportJob({ source: 'readwise', fileName: null, ...fields });
    return page.route(/\/imports(\/job)?$/, (route) => route.fulfill({ json }));
}

test.beforeEach(async ({ page }) => {
    account = await openNewAccount(page, 'empty');
    await openImportScreen(page);
});

test('import sources', async ({ page }) => {
    await captureScreen(page, 'import-sources');
    const names = [
        'Kindle',
        'Kobo',
        'Apple Books',
        'Readwise',
        'Goodreads',
        'Zotero',
        'Snipd',
        'X',
        'PDF',
        'Markdown',
    ];
    for (const name of names) {
        await pressButton(page, new RegExp(`^${name} `));
        await captureScreen(page, `import-guide-${name.toLowerCase().replace(' ', '-')}`);
        await pressButton(page, 'Back');
    }
});

test('Kindle import', async ({ page, context }) => {
    await previewClippings(page);
    await captureState(page, 'Ready to import', 'preview');

    await context.setOffline(true);
    await captureState(page, 'You’re offline', 'preview-offline');
    await pressButton(page, 'Back');
    await captureScreen(page, 'import-guide-offline');
    await context.setOffline(false);

    await pressButton(page, 'Back');
    await captureState(page, '12 highlights to confirm', 'sources-pending');
    await pressButton(page, /^12 highlights to confirm/);
    await pressButton(page, 'Confirm');
    await captureState(page, /They join your review tomorrow/, 'done');

    await pressButton(page, 'Back');
    await previewClippings(page);
    await captureState(page, '12 duplicates', 'nothing-new');
});

test('large and failed imports', async ({ page }) => {
    const clippings = readFileSync(CLIPPINGS_PATH, 'utf8');
    const titles = [
        'Walden',
        'Walking',
        'Cape Cod',
        'The Maine Woods',
        'A Week on the Concord and Merrimack Rivers',
    ];
    await pressButton(page, /^Kindle/);
    await chooseImportFile(
        page,
        buildFile(titles.map((title) => clippings.replaceAll('Walden', title)).join('')),
    );
    await captureState(page, 'A few at a time', 'preview-large');
    await page.getByText('Discard this import').scrollIntoViewIfNeeded();
    await captureScreen(page, 'import-preview-skipped');

    await pressButton(page, 'Discard this import');
    await chooseImportFile(page, buildFile(''));
    await captureState(page, 'That file is empty', 'failed');

    await pressButton(page, 'Try again');
    await chooseImportFile(page, buildFile('Highlight,Book Title\nSimplify.,Walden'));
    await captureState(page, 'That file is for Readwise', 'wrong-source');

    await pressButton(page, 'Try again');
    await page.route('**/imports', (route) => route.abort());
    await chooseImportFile(page, CLIPPINGS_PATH);
    await captureState(page, 'The file wasn’t uploaded', 'upload-failed');

    await page.route('**/imports', () => {});
    await chooseImportFile(page, CLIPPINGS_PATH);
    await captureState(page, /Uploading/, 'uploading');
});

test('token import', async ({ page }) => {
    await serveJob(page, { state: 'parsing', fetchedCount: 1840 });
    await pressButton(page, /^Readwise/);
    await page.getByPlaceholder('Access token').fill('token');
    await pressButton(page, 'Connect');
    await captureState(page, '1,840 highlights so far', 'reading');

    await serveJob(page, { state: 'importing', counts: { highlightCount: 2315 } });
    await captureState(page, 'Adding 2,315 highlights', 'importing');

    await serveJob(page, { state: 'failed', errorCode: 'invalid_token' });
    await captureState(page, 'Readwise didn’t let us in', 'invalid-token');
});

test('job that does not load', async ({ page }) => {
    await previewClippings(page);
    await expect(page.getByText('Ready to import')).toBeVisible();
    // A new page load empties the query cache, which holds the job.
    await page.goto('/');
    await openImportScreen(page);
    const jobUrl = /\/imports\/[\da-f-]{36}$/;
    await page.route(jobUrl, (route) => route.abort());
    await pressButton(page, /^12 highlights to confirm/);
    await captureState(page, 'Something went wrong', 'job-error');

    await page.route(jobUrl, () => {});
    await pressButton(page, 'Retry');
    await expect(page.getByText('Something went wrong')).toBeHidden();
    await captureScreen(page, 'import-job-loading');
});

test('Kindle sync', async ({ page }) => {
    const highlights = [{ text: 'Simplify, simplify.', note: '', color: '', page: '' }];
    const books = [{ title: 'Walden', author: 'Thoreau', highlights }];
    await account.api.POST('/imports/kindle-sync', {
        body: { syncId: randomUUID(), status: 'done', books },
    });
    await pressButton(page, /^Kindle/);
    await page.getByText('Auto sync').click();
    await captureState(page, '1 new highlight', 'kindle-sync');

    await pressButton(page, 'Back');
    await captureScreen(page, 'import-sources-synced');
});
