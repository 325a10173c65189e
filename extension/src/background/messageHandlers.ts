import { browser } from 'wxt/browser';

import { importBookmarks } from './bookmarks';
import { captureTab } from './captureTab';
import { changeHighlight, listHighlights, refreshHighlights } from './highlights';
import { getObservedThread, storeConversation } from './observedPosts';
import { refreshAccount } from './tasks';
import { kindleMutex, syncKindle } from '../kindle/syncScheduler';
import { cacheMutex, discardRejectedChanges, retryChanges, submitChange } from '../queue/queue';
import { connectAccount, refreshProfile } from '../services/connection';
import { onMessage } from '../services/messaging';
import { DEFAULT_SETTINGS } from '../services/settings';
import { changeSettings } from '../services/siteAccess';
import { connectionItem, settingsItem } from '../services/storage';

export function registerMessageHandlers(): void {
    onMessage('getPageState', async ({ data: url }) => ({
        highlights: await listHighlights(url),
        lastColor: (await settingsItem.getValue()).lastColor,
    }));
    onMessage('refreshHighlights', ({ data: url }) => refreshHighlights(url));
    onMessage('changeHighlight', ({ data, sender }) => changeHighlight(data, sender.tab?.id));
    onMessage('importBookmarks', ({ data }) => importBookmarks(data));
    onMessage('storeConversation', ({ data }) => storeConversation(data));
    onMessage('getObservedThread', ({ data }) => getObservedThread(data));
    onMessage('discardRejectedChanges', discardRejectedChanges);
    onMessage('retryChanges', async () => {
        await Promise.all([refreshProfile(), retryChanges(['lapsed', 'rejected'])]);
    });
    // The message channel can close before a sync ends, so pages read its progress from storage.
    onMessage('syncKindle', () => void syncKindle('user'));

    onMessage('saveTab', async ({ data, sender }) => {
        assertExtensionPage(sender.url);
        return submitChange({
            type: 'savePage',
            capture: await captureTab(data.tabId, data.fields),
        });
    });
    onMessage('connectAccount', async ({ data, sender }) => {
        assertExtensionPage(sender.url);
        const error = await runExclusively(() => connectAccount(data));
        if (!error) void refreshAccount();
        return error;
    });
    onMessage('disconnectAccount', async ({ sender }) => {
        assertExtensionPage(sender.url);
        // Removing the connection first makes running tasks stop at their next request.
        await connectionItem.removeValue();
        await changeSettings(DEFAULT_SETTINGS);
        await runExclusively(() =>
            Promise.all([browser.storage.local.clear(), browser.storage.session.clear()]),
        );
    });
}

function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    return kindleMutex.runExclusive(() => cacheMutex.runExclusive(task));
}

/** A content script shares a process with its page, so it may not act on the account or other tabs. */
function assertExtensionPage(senderUrl?: string): void {
    if (!senderUrl?.startsWith(browser.runtime.getURL('/'))) {
        throw new Error(`senderUrl must be an extension page, got ${senderUrl}`);
    }
}
