import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, type Page } from '@playwright/test';

import { type Account, createAccount } from '../support/accounts';
import { openApp, openNewAccount, openTab, pressButton } from '../support/app';
import { ARTICLE_SENTENCE, ARTICLE_TITLE, test } from '../support/articleSite';
import { BOOK_TITLE, buildEpub, buildPdf, PDF_TITLE } from '../support/documents';
import { saveLink } from '../support/library';
import { openMoreRow } from '../support/moreTab';
import {
    highlightText,
    openInReader,
    scrollReader,
    uploadDocument,
    waitForReader,
} from '../support/reader';
import { moveClockToTomorrow } from '../support/review';

const TITLE = 'Still Water';
const QUOTE = 'the pond lay so still';
const TEXT = `All morning ${QUOTE} that the pines stood twice.`;

const podcastServer = createServer(({ url, headers }, response) => {
    if (url === '/episode.vtt') {
        response
            .setHeader('Content-Type', 'text/vtt')
            .end(`WEBVTT\n\n00:05.000 --> 00:09.000\n${TEXT}\n`);
        return;
    }
    response.setHeader('Content-Type', 'application/rss+xml').end(`<?xml version="1.0"?>
        <rss version="2.0" xmlns:podcast="https://podcastindex.org/namespace/1.0"><channel>
        <title>Pond Talk</title><item><title>${TITLE}</title>
        <enclosure url="http://${headers.host}/episode.mp3" type="audio/mpeg"/>
        <podcast:transcript url="http://${headers.host}/episode.vtt" type="text/vtt"/>
        </item></channel></rss>`);
});

test.beforeAll(() => once(podcastServer.listen(0, '127.0.0.1'), 'listening'));
test.afterAll(() => podcastServer.close());

const KINDS: { kind: string; title: string; saveItem(account: Account): Promise<unknown> }[] = [
    {
        kind: 'an ePub',
        title: BOOK_TITLE,
        saveItem: async (account) =>
            uploadDocument(account, 'a.epub', await buildEpub([`<p>${TEXT}</p>`])),
    },
    {
        kind: 'a PDF',
        title: PDF_TITLE,
        saveItem: async (account) => uploadDocument(account, 'a.pdf', await buildPdf(2)),
    },
    {
        kind: 'a Markdown file',
        title: TITLE,
        saveItem: (account) => uploadDocument(account, 'a.md', `# ${TITLE}\n\n${TEXT}`),
    },
    {
        kind: 'a video',
        title: TITLE,
        saveItem: ({ api }) =>
            api.POST('/captures', {
                body: {
                    url: 'https://video.example.com/still-water',
                    title: TITLE,
                    transcript: [{ start: 5, text: TEXT }],
                },
            }),
    },
    {
        kind: 'a podcast',
        title: TITLE,
        saveItem: ({ api }) =>
            api.POST('/items', {
                body: {
                    url: `http://127.0.0.1:${(podcastServer.address() as AddressInfo).port}/feed`,
                },
            }),
    },
    {
        kind: 'a post',
        title: TITLE,
        saveItem: ({ api }) =>
            api.POST('/captures', {
                body: {
                    url: 'https://posts.example.com/ada/1',
                    title: TITLE,
                    posts: [{ text: TEXT }],
                },
            }),
    },
];

async function startTomorrowsReview(page: Page) {
    await moveClockToTomorrow(page);
    await page.reload();
    await openTab(page, 'Review');
    await pressButton(page, 'Start review');
}

async function openArticle(page: Page, url: string) {
    await openNewAccount(page, 'empty');
    await saveLink(page, url);
    return openInReader(page, ARTICLE_TITLE);
}

async function openItemDetails(page: Page) {
    await pressButton(page, 'Item actions');
    await pressButton(page, /^Details and highlights/);
}

test('a highlight in an article appears in its details and is due tomorrow', async ({
    page,
    site,
}) => {
    await openArticle(page, site.articleUrl);
    await highlightText(page, ARTICLE_SENTENCE);
    await openItemDetails(page);
    await expect(page.getByRole('button', { name: ARTICLE_SENTENCE })).toContainText(/tomorrow/i);

    await startTomorrowsReview(page);
    await expect(page.getByText(ARTICLE_SENTENCE)).toBeVisible();
});

test('a highlight opens at its passage from its detail screen', async ({ page, site }) => {
    const frame = await openArticle(page, site.articleUrl);
    await highlightText(page, ARTICLE_SENTENCE);
    await scrollReader(frame, 700);
    await expect(page.getByRole('button', { name: 'Item actions' })).toBeHidden();
    await page.mouse.click(10, 400);

    await openItemDetails(page);
    await page.getByRole('button', { name: ARTICLE_SENTENCE }).click();
    await pressButton(page, 'More');
    await page.getByRole('button', { name: 'Show in reader' }).click();

    await expect((await waitForReader(page)).locator('mark')).toBeInViewport();
});

test('an article shows its stored image', async ({ page, site }) => {
    const frame = await openArticle(page, site.articleUrl);
    await expect(frame.getByAltText('A path')).toHaveJSProperty('naturalWidth', 512);
});

test('reading an article to its end shows in Stats', async ({ page, site }) => {
    const frame = await openArticle(page, site.articleUrl);
    await expect(frame.getByAltText('A path')).toBeVisible();
    await scrollReader(frame, 1_000_000);
    await expect(page.getByText('100%').last()).toBeVisible();

    await pressButton(page, 'Back');
    await openMoreRow(page, 'Stats');

    await expect(page.getByLabel(/^Item read: 1/)).toBeVisible();
});

for (const { kind, title, saveItem } of KINDS) {
    test(`a highlight in ${kind} reaches the review queue`, async ({ page }) => {
        const account = await createAccount();
        await saveItem(account);
        await openApp(page, account);
        await openInReader(page, title);
        await highlightText(page, QUOTE);

        await startTomorrowsReview(page);

        await expect(page.getByText(QUOTE, { exact: true })).toBeVisible();
    });
}
