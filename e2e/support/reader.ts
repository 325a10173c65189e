import { expect, type FrameLocator, type Page } from '@playwright/test';

import type { Account } from './accounts';
import { API_URL } from './environment';
import { getItemRow } from './library';

export const SAMPLE_ARTICLE_TITLE = 'The Case for Reading Slowly';

function getReaderFrame(page: Page) {
    return page.frameLocator('iframe:visible');
}

export async function waitForReader(page: Page) {
    await expect(getReaderFrame(page).locator('.reader-prose, canvas').first()).toBeAttached();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
    return getReaderFrame(page);
}

/** Opens the item from Library. `typeFilter` brings its row into view in a long list. */
export async function openInReader(page: Page, title: string, typeFilter?: string) {
    if (typeFilter) await page.getByText(typeFilter, { exact: true }).click();
    await getItemRow(page, title).last().click();
    return waitForReader(page);
}

export async function uploadDocument(account: Account, fileName: string, content: Buffer | string) {
    const body = new FormData();
    body.set('file', new Blob([Buffer.from(content)]), fileName);
    const headers = { Authorization: `Bearer ${account.sessionToken}` };
    const response = await fetch(`${API_URL}/files`, { method: 'POST', headers, body });
    expect(response.status).toBe(201);
}

/** Selects the first occurrence of `text` as native handles do: with no pointer event. */
export async function selectText(frame: FrameLocator | Page, text: string) {
    await expect(frame.locator('main, .reader-pdf')).toContainText(text);
    await frame.locator('main, .reader-pdf').evaluate((root, quote) => {
        const start = root.textContent.indexOf(quote);
        const end = start + quote.length;
        const range = new Range();
        const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
        for (let offset = 0; offset < end && walker.nextNode();) {
            const node = walker.currentNode as Text;
            if (offset <= start && start < offset + node.length)
                range.setStart(node, start - offset);
            range.setEnd(node, Math.min(node.length, end - offset));
            offset += node.length;
        }
        const { top, bottom } = range.getBoundingClientRect();
        if (top < 0 || bottom > window.innerHeight)
            window.scrollBy(0, top - window.innerHeight / 2);
        document.getSelection()!.removeAllRanges();
        document.getSelection()!.addRange(range);
    }, text);
}

/** Scrolls to `scrollY`, or to the end if that is beyond it. */
export function scrollReader(frame: FrameLocator | Page, scrollY: number) {
    return frame.locator('body').evaluate((_, top) => window.scrollTo(0, top), scrollY);
}

export function pressMenuButton(page: Page, name: string) {
    return page.getByRole('toolbar', { name: 'Selection' }).getByRole('button', { name }).click();
}

export async function highlightText(page: Page, text: string, buttonName = 'Highlight') {
    const frame = getReaderFrame(page);
    const markCount = await frame.locator('mark').count();
    await selectText(frame, text);
    await pressMenuButton(page, buttonName);
    await expect(frame.locator('mark').nth(markCount)).toBeAttached();
}
