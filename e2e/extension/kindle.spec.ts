import { expect, type Page } from '@playwright/test';

import { readData } from '@/services/api/client';

import { pressButton } from '../support/app';
import { test } from '../support/extension/fixtures';
import { advanceAlarm, enableFeature, stopBackgroundWorker } from '../support/extension/pages';
import { listHighlights, listItems } from '../support/extension/records';
import type { Sites } from '../support/extension/sites';

async function syncKindle(optionsPage: Page, expectedResult: string) {
    await pressButton(optionsPage, 'Sync now');
    await expect(optionsPage.getByText(expectedResult)).toBeVisible();
}

function listRequestedAsins(sites: Sites) {
    return sites.requestUrls.flatMap(({ searchParams }) => searchParams.get('asin') ?? []);
}

test.beforeEach(({ optionsPage, account: _ }) => enableFeature(optionsPage, 'Kindle sync'));

test('a second sync of a paged notebook adds nothing', async ({ optionsPage, sites, account }) => {
    await syncKindle(optionsPage, '6 new highlights');
    // New dates make the extension send every book again, to the server's duplicate check.
    for (const book of sites.books) book.annotatedDate = 'Tuesday August 4, 2020';
    await syncKindle(optionsPage, 'No new highlights');
    expect(await listItems(account)).toHaveLength(3);
    expect(await listHighlights(account)).toHaveLength(6);
});

test('a second sync downloads only the book that changed', async ({ optionsPage, sites }) => {
    await syncKindle(optionsPage, '6 new highlights');
    sites.books[2]!.annotatedDate = 'Tuesday August 4, 2020';
    sites.books[2]!.rows.push({ text: 'Knowledge is power.' });
    sites.requestUrls.length = 0;
    await syncKindle(optionsPage, '1 new highlight');
    expect(listRequestedAsins(sites)).toEqual(['B03']);
});

test('the periodic alarm starts a sync that is due', async ({ optionsPage }) => {
    await advanceAlarm(optionsPage, 'refreshAccount');
    await expect(optionsPage.getByText('6 new highlights')).toBeVisible();
});

test('a sync resumes at its checkpoint after the worker is stopped', async ({
    optionsPage,
    sites,
}) => {
    sites.stalledAsin = 'B02';
    await pressButton(optionsPage, 'Sync now');
    await expect.poll(() => listRequestedAsins(sites)).toContain('B02');
    sites.stalledAsin = '';
    await stopBackgroundWorker(optionsPage);
    await advanceAlarm(optionsPage, 'resumeKindleSync');
    await expect(optionsPage.getByText('6 new highlights')).toBeVisible();
    expect(listRequestedAsins(sites)).toEqual(['B01', 'B01', 'B02', 'B02', 'B03']);
});

test('a signed-out browser gets a prompt to sign in', async ({ optionsPage, sites, account }) => {
    sites.isSignedInToAmazon = false;
    await syncKindle(optionsPage, 'You’re signed out of Amazon');
    await expect(optionsPage.getByRole('link', { name: 'Sign in to Amazon' })).toBeVisible();
    expect((await readData(account.api.GET('/imports/kindle-sync'))).lastSync?.status).toBe(
        'signed_out',
    );
});

test('"Not now" keeps synced highlights out of review', async ({ optionsPage, account }) => {
    await optionsPage.getByRole('radio', { name: 'Not now' }).click();
    await expect(optionsPage.getByRole('radio', { name: 'Not now' })).toBeChecked();
    await syncKindle(optionsPage, '6 new highlights');
    expect((await listHighlights(account)).filter(({ inReview }) => inReview)).toEqual([]);
});

test('a sync reads the notebook of the selected store', async ({ optionsPage, sites }) => {
    await optionsPage.getByRole('switch', { name: 'Kindle sync' }).click();
    await expect(optionsPage.getByRole('button', { name: 'Sync now' })).toBeHidden();
    await optionsPage.getByLabel('Amazon store').selectOption('amazon.de');
    await enableFeature(optionsPage, 'Kindle sync', 'https://lesen.amazon.de/*');
    await syncKindle(optionsPage, '6 new highlights');
    expect(sites.requestUrls.find(({ pathname }) => pathname === '/notebook')?.host).toBe(
        'lesen.amazon.de',
    );
});
