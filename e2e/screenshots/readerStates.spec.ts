import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { openApp, openNewAccount } from '../support/app';
import { test } from '../support/articleSite';
import { captureScreen } from '../support/captureScreen';
import { buildPdf, PDF_TITLE } from '../support/documents';
import { getItemRow } from '../support/library';
import { openInReader, uploadDocument } from '../support/reader';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

test('fetching and failed', async ({ page, context, site }) => {
    const resumeResponses = site.pauseResponses();
    const account = await openNewAccount(page, 'empty');
    await account.api.POST('/items', { body: { url: site.missingUrl } });
    await getItemRow(page, '127.0.0.1').click();
    await expect(page.getByText('Fetching this page')).toBeVisible();
    await captureScreen(page, 'reader-fetching');

    await context.setOffline(true);
    await expect(page.getByText('Saved for when you’re online')).toBeVisible();
    await captureScreen(page, 'reader-fetching-offline');

    resumeResponses();
    await context.setOffline(false);
    await expect(page.getByText('Couldn’t fetch this page')).toBeVisible();
    await captureScreen(page, 'reader-failed');
});

test('not downloaded, loading and damaged', async ({ page, context }) => {
    const account = await createAccount();
    const file = await buildPdf(1);
    await uploadDocument(account, 'journal.pdf', file);
    await openApp(page, account);
    await expect(getItemRow(page, PDF_TITLE)).toBeVisible();

    await context.setOffline(true);
    await getItemRow(page, PDF_TITLE).click();
    await expect(page.getByText('Not downloaded yet')).toBeVisible();
    await captureScreen(page, 'reader-not-downloaded');

    await page.route('**/items/*/file', async (route) => {
        await captureScreen(page, 'reader-loading');
        await route.fulfill({ body: Buffer.alloc(file.length), headers: CORS_HEADERS });
    });
    await context.setOffline(false);
    await expect(page.getByText('Couldn’t open this')).toBeVisible();
    await captureScreen(page, 'reader-damaged');
});

test('scanned PDF', async ({ page }) => {
    const account = await createAccount();
    await uploadDocument(account, 'scan.pdf', await buildPdf(2, { isScan: true }));
    await openApp(page, account);
    await openInReader(page, PDF_TITLE);
    await expect(page.getByText('This PDF is a scan')).toBeVisible();
    await captureScreen(page, 'reader-pdf-scan');
});

test('video without a transcript', async ({ page }) => {
    const contentHtml = '<p>A short history of the forgetting curve.</p>';
    const json = { contentHtml, transcript: null, chapters: null, imageUrls: [] };
    await page.route('**/items/*/content', (route) =>
        route.fulfill({ json, headers: CORS_HEADERS }),
    );
    await openNewAccount(page, 'library');
    await openInReader(page, 'Why We Forget', 'Videos');
    await expect(page.getByText('No transcript', { exact: true })).toBeVisible();
    await captureScreen(page, 'reader-no-transcript');
});
