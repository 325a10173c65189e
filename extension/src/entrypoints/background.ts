import { browser } from 'wxt/browser';
import { defineBackground } from 'wxt/utils/define-background';

import { updateBadge } from '../background/badge';
import { createContextMenus, runCommand } from '../background/commands';
import { updateContentScripts } from '../background/contentScripts';
import { registerMessageHandlers } from '../background/messageHandlers';
import { handleAlarm, resumeTasks } from '../background/tasks';
import { connectionItem, queueItem, settingsItem } from '../services/storage';

// This runs at every start of the worker. Listeners must be added before the first `await`.
export default defineBackground(() => {
    registerMessageHandlers();
    browser.runtime.onInstalled.addListener(async ({ reason }) => {
        await createContextMenus();
        if (reason === 'install') await browser.runtime.openOptionsPage();
    });
    browser.runtime.onStartup.addListener(updateBadge);
    browser.alarms.onAlarm.addListener(({ name }) => handleAlarm(name));
    browser.commands.onCommand.addListener((command, tab) => runCommand(command, tab));
    browser.contextMenus.onClicked.addListener(({ menuItemId, linkUrl }, tab) =>
        runCommand(String(menuItemId), tab, linkUrl),
    );

    browser.permissions.onAdded.addListener(updateContentScripts);
    browser.permissions.onRemoved.addListener(updateContentScripts);
    settingsItem.watch(updateContentScripts);
    connectionItem.watch(updateContentScripts);
    connectionItem.watch(updateBadge);
    queueItem.watch(updateBadge);

    // Content scripts never read storage. Chrome can enforce that, which protects the token.
    if (import.meta.env.CHROME)
        void browser.storage.local.setAccessLevel({ accessLevel: 'TRUSTED_CONTEXTS' });
    void updateContentScripts();
    void resumeTasks();
});
