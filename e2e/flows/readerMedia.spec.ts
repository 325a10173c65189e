import { expect, type Page, test } from '@playwright/test';

import type { MediaSource } from '@reader/protocol/hostMessages';

import { selectText } from '../support/reader';
import { openReaderPage } from '../support/readerPage';

const EMBED_URL = 'https://www.youtube-nocookie.com/embed/sample';
const AUDIO_URL = 'http://reader.localhost/episode.wav';
const TRANSCRIPT = [
    { start: 0, text: 'Welcome back.' },
    { start: 75.5, text: 'Forgetting is steepest at the start.' },
];

function openTranscript(page: Page, kind: MediaSource['kind'], url: string) {
    const media = { kind, url, durationSeconds: 120, coverUrl: null, fillColor: 'black' };
    return openReaderPage(page, { media, transcript: TRANSCRIPT });
}

/** Answers for the video site with a frame that reports `currentTime` when asked. */
function mockVideoFrame(page: Page, currentTime = 0) {
    const reply = JSON.stringify({ event: 'infoDelivery', info: { currentTime, playerState: 1 } });
    const body = `Player<script>onmessage = () => parent.postMessage('${reply}', '*')</script>`;
    return page.route(`${EMBED_URL}*`, (route) =>
        route.fulfill({ contentType: 'text/html', body }),
    );
}

/** Serves two minutes of silence as 8-bit mono WAV at 8 kHz. */
function mockAudioFile(page: Page) {
    const header = 'UklGRiSmDgBXQVZFZm10IBAAAAABAAEAQB8AAEAfAAABAAgAZGF0YQCmDgA=';
    const file = Buffer.concat([Buffer.from(header, 'base64'), Buffer.alloc(960_000, 128)]);
    return page.route(AUDIO_URL, (route) => {
        const start = Number(/\d+/.exec(route.request().headers().range ?? '0'));
        const headers = { 'Content-Range': `bytes ${start}-${file.length - 1}/${file.length}` };
        return route.fulfill({
            status: 206,
            contentType: 'audio/wav',
            headers,
            body: file.subarray(start),
        });
    });
}

test('a timestamp starts the video at its time', async ({ page }) => {
    await mockVideoFrame(page);
    await openTranscript(page, 'video', EMBED_URL);
    await page.getByRole('button', { name: '1:15' }).click();
    await expect(page.locator('iframe')).toHaveAttribute('src', /start=75/);
});

test('the paragraph that the video has reached is marked', async ({ page }) => {
    await mockVideoFrame(page, 80);
    await openTranscript(page, 'video', EMBED_URL);
    await page.getByRole('button', { name: 'Play' }).click();
    await expect(page.locator('[aria-current]')).toContainText('Forgetting');
});

test('a timestamp plays the podcast from its time', async ({ page }) => {
    await mockAudioFile(page);
    await openTranscript(page, 'audio', AUDIO_URL);
    await page.getByRole('button', { name: '1:15' }).click();
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^1:(1[6-9]|2\d)$/);
});

test('a podcast that cannot be loaded says so', async ({ page }) => {
    await page.route(AUDIO_URL, (route) => route.abort());
    await openTranscript(page, 'audio', AUDIO_URL);
    await page.getByRole('button', { name: 'Play' }).click();
    await expect(page.getByRole('status')).toHaveText(/^Couldn’t play this/);
});

test('a selection in a transcript has the timestamp of its paragraph', async ({ page }) => {
    const reader = await openTranscript(page, 'video', EMBED_URL);
    await selectText(page, 'steepest');
    const [passage] = await reader.waitForPassages();
    expect(passage).toMatchObject({
        locationLabel: '1:15',
        anchor: expect.stringContaining('"seconds":75'),
    });
});

test('a video in an article loads only when it is tapped', async ({ page }) => {
    await mockVideoFrame(page);
    await openReaderPage(page, { html: `<iframe src="${EMBED_URL}"></iframe>` });
    await expect(page.locator('iframe')).toHaveCount(0);
    await page.getByRole('button', { name: 'Play video' }).click();
    await expect(page.frameLocator('iframe').getByText('Player')).toBeVisible();
});
