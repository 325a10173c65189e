import { expect, type Page } from '@playwright/test';
import type { browser } from 'wxt/browser';

import { readData } from '@/services/api/client';

import { PROXIED_API_URL } from './sites';
import type { Account } from '../accounts';
import { pressButton } from '../app';
import { selectText } from '../reader';

interface DispatchableEvent {
    dispatch(...parameters: unknown[]): void;
}

declare const chrome: typeof browser & {
    developerPrivate: { addHostPermission(extensionId: string, pattern: string): Promise<void> };
    commands: { onCommand: DispatchableEvent };
    contextMenus: { onClicked: DispatchableEvent };
};

const FEATURE_PATTERNS = {
    'Highlight on every site': '*://*/*',
    'Highlight on this site': '*://localhost/*',
    'Kindle sync': 'https://read.amazon.com/*',
    'X bookmarks': 'https://x.com/*',
};

export function createToken(account: Account) {
    return readData(account.api.POST('/tokens', { body: { name: 'Browser' } }));
}

export async function submitCredentials(optionsPage: Page, token: string) {
    await optionsPage.getByLabel('Server address').fill(PROXIED_API_URL);
    await optionsPage.getByLabel('Personal token').fill(token);
    await pressButton(optionsPage, 'Connect');
}

export async function connectExtension(optionsPage: Page, account: Account) {
    await submitCredentials(optionsPage, (await createToken(account)).secret);
    await expect(optionsPage.getByLabel('Personal token')).toBeHidden();
    await expect(optionsPage.getByText(account.user.email)).toBeVisible();
}

export async function revokeTokens(account: Account) {
    for (const { id } of (await readData(account.api.GET('/tokens'))).results) {
        await account.api.DELETE('/tokens/{id}', { params: { path: { id } } });
    }
}

/** Playwright cannot press Allow in Chrome's prompt, so this first allows `pattern` in Chrome's settings. */
export async function enableFeature(
    page: Page,
    name: keyof typeof FEATURE_PATTERNS,
    pattern = FEATURE_PATTERNS[name],
) {
    const settingsPage = await page.context().newPage();
    await settingsPage.goto('chrome://extensions');
    await settingsPage.evaluate(
        (grant) => chrome.developerPrivate.addHostPermission(grant.extensionId, grant.pattern),
        { extensionId: new URL(page.url()).host, pattern },
    );
    await settingsPage.close();
    await page.getByRole('switch', { name }).click();
    await expect(page.getByRole('switch', { name })).toBeChecked();
    if (name !== 'Kindle sync') {
        await expect
            .poll(() => listContentScriptIds(page))
            .toContain(name === 'X bookmarks' ? 'xRelay' : 'highlighter');
    }
}

function listContentScriptIds(extensionPage: Page) {
    return extensionPage.evaluate(async () =>
        (await chrome.scripting.getRegisteredContentScripts()).map(({ id }) => id),
    );
}

export function listGrantedOrigins(extensionPage: Page) {
    return extensionPage.evaluate(async () => (await chrome.permissions.getAll()).origins);
}

export function readStorage(extensionPage: Page, area: 'local' | 'session') {
    return extensionPage.evaluate((name) => chrome.storage[name].get(), area);
}

/** Opens the popup in a tab, while `activePage` is the active tab. */
export async function openPopup(optionsPage: Page, activePage: Page) {
    const popup = await optionsPage.context().newPage();
    await activePage.bringToFront();
    await popup.goto(new URL('popup.html', optionsPage.url()).href);
    await expect(popup.getByRole('heading')).toBeVisible();
    return popup;
}

/** Raises the event of a keyboard shortcut, which a page's synthetic key presses cannot. */
export async function pressShortcut(activePage: Page, command: string) {
    await activePage.bringToFront();
    await activePage
        .context()
        .serviceWorkers()[0]!
        .evaluate(async (name) => {
            const [tab] = await chrome.tabs.query({ active: true, currentWindow: true });
            chrome.commands.onCommand.dispatch(name, tab);
        }, command);
}

/** Raises the event of an entry in the browser's context menu, which Playwright cannot open. */
export async function clickContextMenu(
    activePage: Page,
    details: { menuItemId: string; linkUrl?: string },
) {
    await activePage.bringToFront();
    await activePage
        .context()
        .serviceWorkers()[0]!
        .evaluate(async (clickDetails) => {
            const [tab] = await chrome.tabs.query({ active: true, currentWindow: true });
            chrome.contextMenus.onClicked.dispatch(clickDetails, tab);
        }, details);
}

/** Makes the pending alarm `name` fire now. */
export async function advanceAlarm(extensionPage: Page, name: string) {
    await extensionPage.evaluate(async (alarmName) => {
        const alarm = await chrome.alarms.get(alarmName);
        if (!alarm) throw new Error(`No alarm named ${alarmName} is pending`);
        await chrome.alarms.create(alarmName, {
            when: Date.now(),
            periodInMinutes: alarm.periodInMinutes,
        });
    }, name);
}

export async function stopBackgroundWorker(extensionPage: Page) {
    const session = await extensionPage.context().newCDPSession(extensionPage);
    await session.send('ServiceWorker.enable');
    await session.send('ServiceWorker.stopAllWorkers');
}

export function getMenu(page: Page) {
    return page.getByRole('toolbar', { name: 'Margent highlighter' });
}

export async function highlightOnPage(page: Page, text: string, buttonName = 'Highlight') {
    await selectText(page, text);
    await getMenu(page).getByRole('button', { name: buttonName }).click();
}

export function listPaintedTexts(page: Page, color = 'yellow') {
    return page.evaluate(
        (name) => [...(CSS.highlights.get(name) ?? [])].map(String),
        `margent-${color}`,
    );
}

export async function clickHighlight(page: Page, color = 'yellow') {
    const { x, y } = await page.evaluate((name) => {
        const [range] = CSS.highlights.get(name)!;
        const { left, top, width, height } = (range as Range).getClientRects()[0]!;
        return { x: left + width / 2, y: top + height / 2 };
    }, `margent-${color}`);
    await page.mouse.click(x, y);
}
