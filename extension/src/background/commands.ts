/** The context menu and keyboard shortcuts. Using either grants access to the active tab. */
import { type Browser, browser } from 'wxt/browser';

import { captureTab } from './captureTab';
import { injectHighlighter } from './contentScripts';
import { manifest as strings } from '../i18n/en.json';
import { isWebUrl } from '../pages/urls';
import { submitChange } from '../queue/queue';
import { sendMessage } from '../services/messaging';
import { ALL_SITES_PATTERN } from '../services/settings';
import { connectionItem } from '../services/storage';

const MENU_ITEMS = [
    { id: 'savePage', context: 'page' },
    { id: 'saveLink', context: 'link' },
    { id: 'highlightSelection', context: 'selection' },
] as const;

export async function createContextMenus(): Promise<void> {
    await browser.contextMenus.removeAll();
    for (const { id, context } of MENU_ITEMS) {
        browser.contextMenus.create({
            id,
            title: strings[id],
            contexts: [context],
            documentUrlPatterns: [ALL_SITES_PATTERN],
            ...(context === 'link' && { targetUrlPatterns: [ALL_SITES_PATTERN] }),
        });
    }
}

export async function runCommand(
    command: string,
    tab?: Browser.tabs.Tab,
    linkUrl?: string,
): Promise<void> {
    if (!(await connectionItem.getValue())) return browser.runtime.openOptionsPage();
    if (tab?.id === undefined || !isWebUrl(tab.url)) return;

    if (command === 'highlightSelection') {
        await injectHighlighter(tab.id);
        return sendMessage('highlightSelection', undefined, tab.id);
    }
    const capture =
        command === 'saveLink' && linkUrl
            ? { url: linkUrl }
            : await captureTab(tab.id, { url: tab.url });
    const result = await submitChange({ type: 'savePage', capture });
    try {
        await injectHighlighter(tab.id);
        await sendMessage('showResult', result, tab.id);
    } catch {
        // The tab allows no script. After a failure, the badge already shows the queue's length.
        if (result === 'sent') await browser.action.setBadgeText({ tabId: tab.id, text: '✓' });
    }
}
