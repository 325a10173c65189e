import { expect, type Page, test } from '@playwright/test';

import { openNewAccount, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { failStatements } from '../support/databaseFaults';
import { openMoreRow } from '../support/moreTab';
import { openInReader, SAMPLE_ARTICLE_TITLE } from '../support/reader';
import {
    addHighlights,
    addThemedHighlights,
    getResult,
    interruptRequests,
    openScannedHighlight,
    SCANNED_TEXT,
    searchLibrary,
    selectSearchMode,
    serveGeneratedAnswer,
    submitQuery,
    syncLapsedStatus,
} from '../support/search';

async function captureWithText(page: Page, name: string, text: string | RegExp) {
    await expect(page.getByText(text).last()).toBeVisible();
    await captureScreen(page, name);
}

test('keyword search', async ({ page, context }) => {
    await openNewAccount(page, 'library');
    await searchLibrary(page, 'Keyword', 'mind');
    await captureWithText(page, 'search-keyword', /^Highlights · /);

    await submitQuery(page, 'worth');
    await expect(getResult(page, 'It is a narrow mind')).toBeHidden();
    await captureWithText(page, 'search-full-text', 'In the full text');

    await submitQuery(page, 'zeppelin');
    await captureWithText(page, 'search-no-results', 'No results');

    await pressButton(page, 'Clear search');
    await captureWithText(page, 'search-recent', 'Find anything');

    await context.setOffline(true);
    await submitQuery(page, 'change');
    await captureWithText(page, 'search-offline', 'Topics need a connection');
});

test('meaning search', async ({ page }) => {
    await openNewAccount(page, 'library');
    await searchLibrary(page, 'Meaning', '');
    await captureWithText(page, 'search-meaning-start', 'Search by idea');

    await submitQuery(page, 'novels and literature');
    await captureWithText(page, 'search-meaning', 'Closest first');

    await submitQuery(page, 'motorcycle helmets');
    await captureWithText(page, 'search-meaning-no-results', 'No results');

    await pressButton(page, 'Show looser matches');
    await captureWithText(page, 'search-meaning-weak-matches', /^Looser matches/);

    const json = { highlights: [], items: [], isIndexComplete: false };
    await page.route(/\/search\?/, (route) => route.fulfill({ json }));
    await submitQuery(page, 'sailing');
    await captureWithText(page, 'search-indexing', 'Still reading your library');

    await interruptRequests(page, '/search', 'fail');
    await submitQuery(page, 'solitude');
    await captureWithText(page, 'search-request-failed', 'Only Keyword works');
});

test('ask', async ({ page }) => {
    await openNewAccount(page, 'library');
    await searchLibrary(page, 'Ask', 'Why do we suffer?');
    await captureWithText(page, 'search-ask', /^Sources · /);

    await submitQuery(page, 'What is the capital of Mongolia?');
    await captureWithText(page, 'search-ask-not-covered', 'doesn’t cover this');

    await page.getByRole('textbox').fill('How do I make a habit stick?');
    await captureWithText(page, 'search-ask-start', 'Get an answer');

    await interruptRequests(page, '/ask', 'stall');
    await pressButton(page, 'Get an answer');
    await captureScreen(page, 'search-loading');
});

test('generated answer', async ({ page }) => {
    await openNewAccount(page, 'library');
    await serveGeneratedAnswer(page);
    await searchLibrary(page, 'Ask', 'How do I make a habit stick?');
    await captureWithText(page, 'search-ask-generated', 'AI answer');
});

test('ask in the reader', async ({ page, context }) => {
    await openNewAccount(page, 'library');
    await openInReader(page, SAMPLE_ARTICLE_TITLE);
    await pressButton(page, 'Ask AI');
    await captureWithText(page, 'ask-sheet', 'Ask about this');

    await pressButton(page, 'What are the main points?');
    await captureWithText(page, 'ask-sheet-answer', /^Sources · /);

    await submitQuery(page, 'What is the capital of Mongolia?');
    await captureWithText(page, 'ask-sheet-not-covered', 'doesn’t cover that');

    await interruptRequests(page, '/ask', 'fail');
    await submitQuery(page, 'Why read slowly?');
    await captureWithText(page, 'ask-sheet-failed', 'Couldn’t get an answer');

    await context.setOffline(true);
    await captureWithText(page, 'ask-sheet-offline', 'Ask needs a connection');
});

test('ask in the reader without a subscription', async ({ page }) => {
    const account = await openNewAccount(page, 'library');
    await openInReader(page, SAMPLE_ARTICLE_TITLE);
    // For a user who has already lapsed, this button opens the Paywall instead of the sheet.
    await pressButton(page, 'Ask AI');
    await syncLapsedStatus(page, account);
    await captureWithText(page, 'ask-sheet-lapsed', 'Included with a subscription');
});

test('topics', async ({ page }) => {
    await addThemedHighlights(await openNewAccount(page, 'library'));
    await searchLibrary(page, 'Topics', '');
    await captureWithText(page, 'search-topics', 'Largest topic');

    await pressButton(page, /Largest topic/);
    await captureWithText(page, 'search-topic', 'Practice this topic');
});

test('no clear topics', async ({ page }) => {
    await openNewAccount(page, 'library');
    const json = { topics: [], isLibraryTooSmall: false };
    await page.route('**/topics', (route) => route.fulfill({ json }));
    await searchLibrary(page, 'Topics', '');
    await captureWithText(page, 'search-topics-none', 'No clear topics yet');
});

test('small library', async ({ page }) => {
    const account = await openNewAccount(page, 'empty');
    await openTab(page, 'Search');
    await captureWithText(page, 'search-empty', 'Nothing to search yet');

    await addHighlights(account, [SCANNED_TEXT]);
    await selectSearchMode(page, 'Topics');
    await captureWithText(page, 'search-topics-too-few', 'Too early for topics');
});

test('lapsed subscription', async ({ page }) => {
    await openNewAccount(page, 'lapsed');
    await searchLibrary(page, 'Meaning', 'decision making');
    await captureWithText(page, 'search-lapsed', 'Included with a subscription');
});

test('database error', async ({ page }) => {
    await openNewAccount(page, 'library');
    await failStatements(page, 'ORDER BY score DESC');
    await searchLibrary(page, 'Keyword', 'mind');
    await captureWithText(page, 'search-error', 'Something went wrong');
});

test('cleanup and tag suggestions', async ({ page, context }) => {
    await openScannedHighlight(page, await openNewAccount(page, 'empty'));
    await context.setOffline(true);
    await captureWithText(page, 'cleanup-offline', 'tag suggestions need a connection');

    await context.setOffline(false);
    await interruptRequests(page, '/cleanup', 'fail');
    await pressButton(page, 'Clean up text');
    await captureWithText(page, 'cleanup-failed', 'Couldn’t check this text');

    await page.unrouteAll();
    await pressButton(page, 'Retry');
    await captureWithText(page, 'cleanup-suggested', 'Suggested cleanup');

    await pressButton(page, 'Accept');
    await pressButton(page, 'Clean up text');
    await captureWithText(page, 'cleanup-not-needed', 'Nothing to clean up');
});

test('failed tag suggestions', async ({ page }) => {
    const account = await openNewAccount(page, 'empty');
    await interruptRequests(page, '/tag-suggestions', 'fail');
    await openScannedHighlight(page, account);
    await captureWithText(page, 'tag-suggestions-failed', 'Couldn’t suggest tags');
});

test('custom instructions', async ({ page }) => {
    await openNewAccount(page, 'empty');
    await openMoreRow(page, 'Settings');
    await pressButton(page, /^Custom AI instructions/);
    await captureScreen(page, 'custom-instructions');
});
