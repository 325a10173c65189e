import { expect, type Page, test } from '@playwright/test';

import { buildParagraphHtml, getSentence } from '../support/documents';
import { scrollReader, selectText } from '../support/reader';
import { DEFAULT_APPEARANCE, openReaderPage } from '../support/readerPage';

const LONG_HTML = `${buildParagraphHtml(0, 10)}<h2>Winter</h2>${buildParagraphHtml(100, 10)}`;
const LARGE_APPEARANCE = { ...DEFAULT_APPEARANCE, fontSize: 26 };
const READING_LINE = 72;

async function getHeadingDistance(page: Page) {
    return Math.abs(
        (await page.getByRole('heading', { name: 'Winter' }).boundingBox())!.y - READING_LINE,
    );
}

test('content with scripts, handlers and javascript: links runs nothing', async ({ page }) => {
    const script = 'document.title = `executed`';
    const html = `<script>${script}</script><img src="x" onerror="${script}"><svg onload="${script}"></svg>
        <iframe srcdoc="<script>parent.${script}</script>"></iframe>
        <p onclick="${script}"><a href="javascript:${script}">Link</a></p>`;
    await openReaderPage(page, { html });
    await page.getByText('Link').click();
    expect(await page.title()).toBe('');
});

test('the policy of the page blocks a handler that the sanitizer missed', async ({ page }) => {
    await openReaderPage(page, { html: '<p>Text</p>' });
    const paragraph = page.getByText('Text');
    await paragraph.evaluate((element) => element.setAttribute('onclick', 'document.title = 1'));
    await paragraph.click();
    expect(await page.title()).toBe('');
});

test('a position shows the same text at another font size', async ({ page, context }) => {
    const reader = await openReaderPage(page, { html: LONG_HTML });
    await reader.sendMessage({ type: 'showContentsEntry', entryIndex: 0 });
    await expect.poll(() => reader.getLastLocation().location.entryIndex).toBe(0);

    const secondPage = await context.newPage();
    const { position } = reader.getLastLocation().location;
    await openReaderPage(
        secondPage,
        { html: LONG_HTML },
        { position, appearance: LARGE_APPEARANCE },
    );

    expect(await getHeadingDistance(secondPage)).toBeLessThan(6);
});

test('changing the font size keeps the text at the reading line', async ({ page }) => {
    const reader = await openReaderPage(page, { html: LONG_HTML });
    await reader.sendMessage({ type: 'showContentsEntry', entryIndex: 0 });
    await reader.sendMessage({ type: 'setAppearance', appearance: LARGE_APPEARANCE });
    await expect(page.locator('body')).toHaveCSS('font-size', '26px');
    await expect.poll(() => getHeadingDistance(page)).toBeLessThan(6);
});

test('content that grows above a restored position does not change it', async ({ page }) => {
    const reader = await openReaderPage(page, { html: LONG_HTML }, { position: 'offset:3000' });
    const { position, progress } = reader.getLastLocation().location;

    await page.locator('header').evaluate((header) => (header.style.height = '2000px'));

    await expect.poll(() => reader.getLastLocation().location.progress).toBeGreaterThan(progress);
    expect(reader.getLastLocation()).toMatchObject({ hasMoved: false, location: { position } });
});

test('the selected occurrence of a repeated sentence is painted', async ({ page }) => {
    const html = '<p>First. Simplify.</p><p>Second. <em>Simplify.</em></p>';
    const reader = await openReaderPage(page, { html });
    await page.locator('em').selectText();
    const [passage] = await reader.waitForPassages();

    const highlight = { ...passage!, id: '1', color: 'yellow', hasNote: false };
    await reader.sendMessage({ type: 'setHighlights', highlights: [highlight] });

    await expect(page.locator('p:has(mark)')).toHaveText('Second. Simplify.');
});

test('a selection across paragraphs is one passage', async ({ page }) => {
    const reader = await openReaderPage(page, { html: '<p>One <b>two</b>.</p><p>Three four.</p>' });
    await selectText(page, 'two.Three');
    expect(await reader.waitForPassages()).toMatchObject([{ text: 'two.\nThree' }]);
});

test('speech starts with the sentence at the reading line', async ({ page }) => {
    const reader = await openReaderPage(page, { html: LONG_HTML });
    await reader.sendMessage({ type: 'showContentsEntry', entryIndex: 0 });
    await reader.sendMessage({ type: 'advanceSpeech' });
    await reader.sendMessage({ type: 'advanceSpeech' });
    await expect
        .poll(() => reader.listMessages('sentence'))
        .toMatchObject([{ text: 'Winter' }, { text: getSentence(100) }]);
});

test('a passage that the text no longer contains is reported', async ({ page }) => {
    const passage = { anchor: '', text: 'A sentence from another edition.' };
    const reader = await openReaderPage(page, { html: LONG_HTML }, { passage });
    expect(reader.listMessages('passageMissing')).toHaveLength(1);
});

test('a link is passed to the app', async ({ page }) => {
    const reader = await openReaderPage(page, { html: '<a href="https://example.com/">Link</a>' });
    await page.getByText('Link').click();
    await expect
        .poll(() => reader.listMessages('link'))
        .toMatchObject([{ url: 'https://example.com/' }]);
});

test('a footnote reference passes the text of its note', async ({ page }) => {
    const html = `<p>Claim<sup><a href="#note">1</a></sup></p>${LONG_HTML}
        <ol><li id="note">Walden, 1854. <a href="#reference">↩</a></li></ol>`;
    const reader = await openReaderPage(page, { html });
    await page.getByRole('link', { name: '1' }).click();
    await expect
        .poll(() => reader.listMessages('footnote'))
        .toMatchObject([{ text: 'Walden, 1854.' }]);
});

test('a wide table scrolls without moving the page', async ({ page }) => {
    await openReaderPage(page, {
        html: `<table><tr>${'<td>Cell</td>'.repeat(12)}<td>Last</td></tr></table>`,
    });
    await page.getByText('Last').scrollIntoViewIfNeeded();
    await expect(page.getByText('Last')).toBeInViewport();
    await expect(page.getByRole('heading')).toBeInViewport({ ratio: 1 });
});

test('scrolling to the end reports it', async ({ page }) => {
    const reader = await openReaderPage(page, { html: LONG_HTML });
    await scrollReader(page, 1_000_000);
    await expect
        .poll(reader.getLastLocation)
        .toMatchObject({ isAtEnd: true, location: { progress: 1 } });
});

test.describe('on a touch screen', () => {
    test.use({ hasTouch: true, isMobile: true });

    test('a long press selects a word for the menu', async ({ page, context }) => {
        const reader = await openReaderPage(page, {
            html: '<p>Live <em>deliberately</em> now.</p>',
        });
        const { x, y } = (await page.locator('em').boundingBox())!;
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setEmitTouchEventsForMouse', {
            enabled: true,
            configuration: 'mobile',
        });
        // The press is never released, so Chromium never acknowledges it.
        session
            .send('Input.dispatchMouseEvent', {
                type: 'mousePressed',
                button: 'left',
                clickCount: 1,
                x: x + 20,
                y: y + 10,
            })
            .catch(() => {});
        expect(await reader.waitForPassages()).toMatchObject([{ text: 'deliberately' }]);
    });

    test('a tap on the overlap of two highlights opens the menu of the shorter', async ({
        page,
    }) => {
        const highlights = ['one two three', 'two'].map((text) => ({
            id: text,
            text,
            anchor: '',
            color: 'blue',
            hasNote: false,
        }));
        const reader = await openReaderPage(page, { html: '<p>one two three</p>' }, { highlights });
        await page.getByText('two', { exact: true }).tap();
        await expect
            .poll(() => reader.listMessages('menu'))
            .toMatchObject([{ target: { highlightId: 'two' } }]);
    });
});
