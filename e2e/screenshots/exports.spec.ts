import { expect, type Page, type Route, test } from '@playwright/test';

import { buildNotionStatus } from '@tests/notionStatus';

import { openNewAccount, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { failStatements, stallStatements } from '../support/databaseFaults';
import { chooseOption, connectNotion, openNotionExport } from '../support/exports';
import { openMoreRow } from '../support/moreTab';

const COUNT_SQL = 'count(DISTINCT items.id) AS itemCount';
const STATUS_URL = '**/exports/notion';
const PAGES_URL = '**/exports/notion/pages*';

async function captureExport(page: Page, name: string, expectedText: string | RegExp) {
    await expect(page.getByText(expectedText).last()).toBeVisible();
    await captureScreen(page, `export-${name}`);
}

function serveJson(page: Page, url: string, json: object, status = 200) {
    return page.route(url, (route) => route.fulfill({ status, json }));
}

test('file export', async ({ page, context }) => {
    await openNewAccount(page, 'library');
    await openMoreRow(page, 'Export');
    await captureExport(page, 'options', 'Take it with you');

    await chooseOption(page, 'One tag');
    await captureExport(page, 'tags', /^#/);
    await page.getByRole('button', { name: /^#/ }).first().click();
    await chooseOption(page, 'CSV');
    await pressButton(page, 'Export CSV');
    await captureExport(page, 'saved', 'Saved to your downloads');
    await expect(page.getByText('Saved to your downloads')).not.toBeInViewport();

    const heldRoutes: Route[] = [];
    await page.route('**/exports/csv*', (route) => heldRoutes.push(route));
    await pressButton(page, 'Export CSV');
    await captureExport(page, 'preparing', 'Preparing your file…');
    await heldRoutes[0]?.abort();
    await captureExport(page, 'failed', /Couldn’t export/);

    await pressButton(page, 'Back');
    await context.setOffline(true);
    await openMoreRow(page, 'Export');
    await captureExport(page, 'offline', 'You’re offline');
});

test('export without data', async ({ page }) => {
    await openNewAccount(page, 'empty');
    await openMoreRow(page, 'Export');
    await captureExport(page, 'empty', 'Nothing to export yet');

    await failStatements(page, COUNT_SQL);
    await page.goto('/');
    await openMoreRow(page, 'Export');
    await captureExport(page, 'error', 'Something went wrong');

    await stallStatements(page, COUNT_SQL);
    await pressButton(page, 'Retry');
    await captureScreen(page, 'export-loading');
});

test('Notion export', async ({ page }) => {
    await openNewAccount(page, 'library');
    await openNotionExport(page);
    await captureExport(page, 'notion-connect', 'Connect Notion');
    await connectNotion(page, 'wrong');
    await captureExport(page, 'notion-wrong-token', /didn’t accept the token/);

    await connectNotion(page);
    await chooseOption(page, 'Reading notes');
    await pressButton(page, 'Export to Notion');
    // The local Notion allows 3 requests a second.
    await page.getByRole('button', { name: 'Done' }).waitFor({ timeout: 90_000 });
    await captureExport(page, 'notion-done', /^Added \d+ highlights/);

    await pressButton(page, 'Back');
    await pressButton(page, 'Continue to Notion');
    await captureExport(page, 'notion-pages', /Last used/);
    await pressButton(page, 'Disconnect');
    await captureExport(page, 'notion-disconnect', 'Disconnect Notion?');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Export to Notion');
    await captureExport(page, 'notion-up-to-date', 'Notion is up to date');
});

test('Notion progress and failures', async ({ page, context }) => {
    await openNewAccount(page, 'library');
    await page.route(STATUS_URL, (route) => route.abort());
    await openNotionExport(page);
    await captureExport(page, 'notion-error', /Couldn’t reach Margent/);

    await serveJson(page, STATUS_URL, buildNotionStatus({ state: 'running' }));
    await pressButton(page, 'Retry');
    await captureExport(page, 'notion-progress', 'Sending to Notion');
    await context.setOffline(true);
    await captureExport(page, 'notion-progress-offline', /Can’t check progress/);
    await context.setOffline(false);

    await serveJson(page, PAGES_URL, { results: [{ id: 'page', title: 'Reading notes' }] });
    await serveJson(
        page,
        STATUS_URL,
        buildNotionStatus({ state: 'failed', errorCode: 'request_refused' }),
    );
    await captureExport(page, 'notion-failed', 'The export stopped early');
});

test('Notion without pages', async ({ page }) => {
    await openNewAccount(page, 'library');
    await serveJson(page, PAGES_URL, { results: [] });
    await openNotionExport(page);
    await connectNotion(page);
    await captureExport(page, 'notion-no-pages', 'No pages found');

    const searchField = page.getByLabel('Search your pages');
    await serveJson(page, PAGES_URL, { code: 'invalid_token', message: 'Revoked' }, 422);
    await searchField.pressSequentially('Reading\n');
    await captureExport(page, 'notion-revoked', 'Connect again');

    await page.route(PAGES_URL, () => undefined);
    await searchField.fill('Reading notes');
    await searchField.press('Enter');
    await captureScreen(page, 'export-notion-pages-loading');
});
