import { expect, test } from '@playwright/test';

import { buildChapters, buildEpub, buildPdf } from '../support/documents';
import { scrollReader, selectText } from '../support/reader';
import { openReaderPage } from '../support/readerPage';

const FORMATS = [
    {
        format: 'epub',
        buildFile: () => buildEpub(buildChapters(8)),
        quote: 'On day 6030 the pond lay',
        positionPattern: /^epubcfi\(\/6\/12!\/4\/\d+\/1:\d+\)$/,
        locationLabel: 'Chapter 6',
    },
    {
        format: 'pdf',
        buildFile: () => buildPdf(12),
        quote: 'On day 610 the pond lay',
        positionPattern: /^page:6;offset:0\.\d+$/,
        locationLabel: 'Page 6',
    },
] as const;

for (const { format, buildFile, quote, positionPattern, locationLabel } of FORMATS) {
    const passage = { anchor: '', text: quote };

    test(`${format}: a position restores the same location`, async ({ page, context }) => {
        const document = { format, file: await buildFile() };
        const { location } = (await openReaderPage(page, document, { passage })).getLastLocation();
        expect(location.position).toMatch(positionPattern);

        const reader = await openReaderPage(await context.newPage(), document, {
            position: location.position,
        });

        expect(reader.getLastLocation().location).toEqual(location);
    });

    test(`${format}: a highlight is shown when the file opens at it`, async ({ page, context }) => {
        const document = { format, file: await buildFile() };
        const reader = await openReaderPage(page, document, { passage });
        await selectText(page, quote);
        const [selected] = await reader.waitForPassages();
        expect(selected).toMatchObject({ text: quote, locationLabel });

        const highlight = { ...selected!, id: '1', color: 'yellow', hasNote: false };
        const secondPage = await context.newPage();
        await openReaderPage(secondPage, document, { highlights: [highlight], passage: highlight });

        await expect(secondPage.locator('mark', { hasText: quote })).toBeInViewport();
    });

    test(`${format}: a damaged file is reported`, async ({ page }) => {
        const reader = await openReaderPage(page, { format, file: Buffer.alloc(5000, 'x') });
        expect(reader.listMessages('failed')).toHaveLength(1);
    });
}

test('an ePub loads the previous chapter without moving the text', async ({ page }) => {
    const reader = await openReaderPage(page, {
        format: 'epub',
        file: await buildEpub(buildChapters(8)),
    });
    await reader.sendMessage({ type: 'showContentsEntry', entryIndex: 5 });
    await expect(page.getByRole('heading', { name: 'Chapter 5' })).toBeAttached();
    await expect(page.getByRole('heading', { name: 'Chapter 6' })).toBeInViewport();
});

test('the end of an ePub chapter is not the end of the book', async ({ page }) => {
    const reader = await openReaderPage(page, {
        format: 'epub',
        file: await buildEpub(buildChapters(3)),
    });
    await scrollReader(page, 1_000_000);
    await expect.poll(() => reader.getLastLocation().location.sectionIndex).toBe(1);
    expect(reader.listMessages('location').filter(({ isAtEnd }) => isAtEnd)).toEqual([]);
});

test('speech continues into the next ePub chapter', async ({ page }) => {
    const reader = await openReaderPage(page, {
        format: 'epub',
        file: await buildEpub(['<p>One.</p>', '']),
    });
    for (let count = 0; count < 4; count++) await reader.sendMessage({ type: 'advanceSpeech' });
    const listSentences = () => reader.listMessages('sentence').map(({ text }) => text);
    await expect.poll(listSentences).toEqual(['Chapter 1', 'One.', 'Chapter 2', null]);
});

test('an ePub keeps its emphasis but not its colors', async ({ page }) => {
    const chapter =
        '<style>.stress { font-style: italic; color: red }</style><p class="stress">Now</p>';
    await openReaderPage(page, { format: 'epub', file: await buildEpub([chapter]) });
    await expect(page.getByText('Now')).toHaveCSS('font-style', 'italic');
    await expect(page.getByText('Now')).not.toHaveCSS('color', 'rgb(255, 0, 0)');
});

test('an ePub runs no script', async ({ page }) => {
    const chapter = '<script>document.title = 1</script><p onclick="document.title = 2">Text</p>';
    await openReaderPage(page, { format: 'epub', file: await buildEpub([chapter]) });
    await page.getByText('Text').click();
    expect(await page.title()).toBe('');
});

test('a 100 MB ePub opens after reading less than 1 MB of it', async ({ page }) => {
    const file = await buildEpub(buildChapters(3), { 'video.mp4': new Uint8Array(100_000_000) });
    const reader = await openReaderPage(page, { format: 'epub', file });
    await expect(page.getByRole('heading', { name: 'Chapter 1' })).toBeVisible();

    const lengths = reader
        .listMessages('resourceRequest')
        .map(({ resource }) => ('length' in resource ? resource.length : 0));
    expect(lengths.reduce((sum, length) => sum + length)).toBeLessThan(1_000_000);
});

test('a PDF renders only the pages near the screen', async ({ page }) => {
    const reader = await openReaderPage(page, { format: 'pdf', file: await buildPdf(60) });
    await reader.sendMessage({ type: 'showSection', sectionIndex: 39 });
    await expect(page.getByText('On day 4000')).toBeInViewport();
    await expect(page.getByText('On day 100 ')).toHaveCount(0);
    expect(await page.locator('.reader-page canvas').count()).toBeLessThanOrEqual(5);
});

test('a scanned PDF is reported', async ({ page }) => {
    const reader = await openReaderPage(page, {
        format: 'pdf',
        file: await buildPdf(3, { isScan: true }),
    });
    await expect.poll(() => reader.listMessages('textMissing')).toHaveLength(1);
});

test.describe('on a touch screen', () => {
    test.use({ hasTouch: true, isMobile: true });

    test('a pinch zooms a PDF around the fingers', async ({ page, context }) => {
        const document = { format: 'pdf', file: await buildPdf(8) } as const;
        const reader = await openReaderPage(page, document, { position: 'page:4;offset:0' });
        const line = page.getByText('On day 410');
        const y = (await line.boundingBox())!.y;

        const session = await context.newCDPSession(page);
        const steps = [
            ['touchStart', 20],
            ['touchMove', 50],
            ['touchMove', 100],
            ['touchMove', 150],
        ] as const;
        for (const [type, radius] of steps) {
            const touchPoints = [-radius, radius].map((offset, id) => ({ id, x: 195 + offset, y }));
            await session.send('Input.dispatchTouchEvent', { type, touchPoints });
        }
        await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

        await expect.poll(() => reader.listMessages('zoom')[0]?.zoom).toBeGreaterThan(2);
        await expect.poll(async () => Math.abs((await line.boundingBox())!.y - y)).toBeLessThan(8);
    });
});
