import { expect, test } from '@playwright/test';

import { readData } from '@/services/api/client';

import { openNewAccount, pressButton } from '../support/app';
import { openInReader, SAMPLE_ARTICLE_TITLE, waitForReader } from '../support/reader';
import {
    addThemedHighlights,
    getResult,
    openScannedHighlight,
    searchLibrary,
    submitQuery,
} from '../support/search';

test('Meaning finds highlights on choosing under uncertainty that Keyword cannot', async ({
    page,
}) => {
    await addThemedHighlights(await openNewAccount(page, 'empty'));
    await searchLibrary(page, 'Keyword', 'decision making');
    await expect(page.getByRole('heading', { name: 'No results' })).toBeVisible();

    await pressButton(page, 'Search by meaning');

    await expect(getResult(page, 'Choosing under uncertainty')).toBeVisible();
    await expect(getResult(page, 'A good choice can still end badly')).toBeVisible();
    await expect(getResult(page, 'If a step is reversible')).toBeVisible();
});

test('Keyword works offline, while the other modes are disabled', async ({ page, context }) => {
    await openNewAccount(page, 'library');
    await expect(getResult(page, SAMPLE_ARTICLE_TITLE)).toBeVisible();
    await context.setOffline(true);

    await searchLibrary(page, 'Keyword', 'DESPERATION');

    await expect(getResult(page, 'quiet desperation')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Meaning' })).toBeDisabled();
});

test('a match in the full text opens the reader at its passage', async ({ page }) => {
    await openNewAccount(page, 'library');
    await searchLibrary(page, 'Keyword', 'improved shelves');

    await getResult(page, 'nobody has improved on his shelves').click();

    const reader = await waitForReader(page);
    await expect(reader.getByText('nobody has improved on his shelves')).toBeInViewport();
});

test('a citation in an answer opens its highlight', async ({ page }) => {
    await openNewAccount(page, 'library');
    await searchLibrary(page, 'Ask', 'What does Thoreau say about loneliness?');
    await expect(getResult(page, 'companionable as solitude')).toBeVisible();

    await pressButton(page, 'Open source 1');

    await expect(page.getByRole('heading', { name: 'Highlight', exact: true })).toBeVisible();
});

test('a citation in the reader scrolls to its passage', async ({ page }) => {
    await openNewAccount(page, 'library');
    const reader = await openInReader(page, SAMPLE_ARTICLE_TITLE);
    await pressButton(page, 'Ask AI');
    await submitQuery(page, 'Who was Francis Bacon?');

    await pressButton(page, 'Open source 1');

    await expect(reader.getByText('nobody has improved on his shelves')).toBeInViewport();
});

test('a topic opens its highlights and starts a practice', async ({ page }) => {
    await addThemedHighlights(await openNewAccount(page, 'empty'));
    await searchLibrary(page, 'Topics', 'sleep');
    await getResult(page, 'Largest topic Sleep').click();
    await expect(getResult(page, 'A short nap after lunch')).toBeVisible();

    await pressButton(page, 'Practice this topic');

    await expect(page.getByText(/^Practice · 1 of/)).toBeVisible();
});

test('an accepted cleanup reaches the server', async ({ page }) => {
    const account = await openNewAccount(page, 'empty');
    await openScannedHighlight(page, account);

    await pressButton(page, 'Clean up text');
    await pressButton(page, 'Accept');

    await expect
        .poll(async () => (await readData(account.api.GET('/highlights'))).results[0]?.text)
        .toBe('There is no pain so dreadful to the human mind as sudden grief.');
});

test('an accepted tag suggestion becomes a tag', async ({ page }) => {
    await openScannedHighlight(page, await openNewAccount(page, 'empty'));

    await pressButton(page, 'Add suggested tag grief');

    await expect(page.getByText('#grief')).toBeVisible();
});
