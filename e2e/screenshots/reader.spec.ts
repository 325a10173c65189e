import { expect, test } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { openApp, openNewAccount, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import {
    BOOK_TITLE,
    buildChapters,
    buildEpub,
    buildPdf,
    getSentence,
    PDF_TITLE,
} from '../support/documents';
import { selectLibraryTab } from '../support/library';
import {
    highlightText,
    openInReader,
    pressMenuButton,
    SAMPLE_ARTICLE_TITLE,
    scrollReader,
    selectText,
    uploadDocument,
} from '../support/reader';

test('article', async ({ page }) => {
    // Headless Chromium has no voice, so the first sentence never ends.
    await page.addInitScript('speechSynthesis.speak = () => {}');
    await openNewAccount(page, 'library');
    const frame = await openInReader(page, SAMPLE_ARTICLE_TITLE, 'Articles');
    async function captureSheet(buttonName: string, name: string) {
        await pressButton(page, buttonName);
        await captureScreen(page, name);
        await pressButton(page, 'Close');
    }

    await scrollReader(frame, 0);
    await captureSheet('Highlights', 'reader-highlights-empty');
    await highlightText(page, 'A book was not finished until someone had answered it', 'Green');
    await highlightText(
        page,
        '“Books must be read as deliberately and reservedly as they were written.”',
        'Blue',
    );
    await frame.locator('mark[data-color=blue]').click();
    await captureScreen(page, 'reader-highlight-menu');
    await pressMenuButton(page, 'Note');
    await expect(page.getByRole('textbox', { name: 'Note' })).toBeFocused();
    await page.keyboard.insertText('The whole essay in one line.');
    await captureScreen(page, 'reader-note');
    await pressButton(page, 'Save');
    await highlightText(
        page,
        'The pages that stay are the ones where we stopped, argued a little, and left a mark.',
        'Yellow',
    );
    await captureScreen(page, 'reader-article');

    await captureSheet('Contents', 'reader-contents');
    await captureSheet('Highlights', 'reader-highlights');
    await captureSheet('Appearance', 'reader-appearance');
    await captureSheet('Item actions', 'reader-item-menu');
    await frame.getByRole('link', { name: '1', exact: true }).click();
    await captureScreen(page, 'reader-footnote');
    await pressButton(page, 'Close');

    await pressButton(page, 'Contents');
    await pressButton(page, 'A use for the margin');
    await selectText(frame, 'A sentence you meet three times is no longer the author’s alone.');
    await captureScreen(page, 'reader-selection');

    await page.setViewportSize({ width: 320, height: 568 });
    await selectText(frame, 'Early printers left wide borders');
    await captureScreen(page, 'reader-selection-narrow');
    await page.setViewportSize({ width: 390, height: 844 });

    await pressMenuButton(page, 'Pink');
    await pressButton(page, 'Contents');
    await pressButton(page, 'What forgetting is for');
    await pressButton(page, 'Listen');
    await captureScreen(page, 'reader-speech');
});

test('video, podcast, newsletter and post', async ({ page }) => {
    await openNewAccount(page, 'library');
    const frame = await openInReader(page, 'Why We Forget', 'Videos');
    await highlightText(page, 'forgetting is steepest at the start');
    await pressButton(page, 'Contents');
    await captureScreen(page, 'reader-chapters');
    await pressButton(page, /^The forgetting curve/);
    await expect(frame.locator('[aria-current]')).toContainText('Ebbinghaus');
    await scrollReader(frame, 0);
    await captureScreen(page, 'reader-transcript');

    await pressButton(page, 'Back');
    await openInReader(page, 'The Commonplace Book', 'Podcasts');
    await captureScreen(page, 'reader-podcast');

    await pressButton(page, 'Back');
    await openInReader(page, 'On walking without a destination', 'Newsletters');
    await captureScreen(page, 'reader-newsletter');

    await pressButton(page, 'Back');
    await selectLibraryTab(page, 'Later');
    await openInReader(page, 'Three things I learned', 'Posts');
    await captureScreen(page, 'reader-post');
    await pressButton(page, 'Contents');
    await captureScreen(page, 'reader-contents-empty');
});

test('ePub and PDF', async ({ page }) => {
    const account = await createAccount();
    await uploadDocument(account, 'pond.epub', await buildEpub(buildChapters(6)));
    await uploadDocument(account, 'journal.pdf', await buildPdf(12));
    await openApp(page, account);

    await openInReader(page, BOOK_TITLE);
    await highlightText(page, getSentence(1001));
    await captureScreen(page, 'reader-epub');

    await pressButton(page, 'Back');
    await openInReader(page, PDF_TITLE);
    await highlightText(page, 'the pond lay so still that the pines stood twice');
    await captureScreen(page, 'reader-pdf');
    await pressButton(page, 'Contents');
    await captureScreen(page, 'reader-pdf-contents');
    await pressButton(page, 'Close');
    await pressButton(page, 'Appearance');
    await captureScreen(page, 'reader-pdf-appearance');
    await pressButton(page, 'Increase Zoom');
    await captureScreen(page, 'reader-pdf-zoom');
});
