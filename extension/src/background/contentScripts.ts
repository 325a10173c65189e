import { Mutex } from 'async-mutex';
import { type Browser, browser } from 'wxt/browser';

import { sendMessage } from '../services/messaging';
import { DEFAULT_SETTINGS, X_PATTERN } from '../services/settings';
import { getEffectiveSettings } from '../services/siteAccess';
import { connectionItem } from '../services/storage';

type ContentScript = Browser.scripting.RegisteredContentScript;

const HIGHLIGHTER_PATH = '/content-scripts/highlighter.js';
const HIGHLIGHTER_SCRIPT: ContentScript = { id: 'highlighter', js: [HIGHLIGHTER_PATH] };
const X_SCRIPTS: ContentScript[] = [
    { id: 'xObserver', js: ['/xObserver.js'], runAt: 'document_start', world: 'MAIN' },
    { id: 'xRelay', js: ['/xRelay.js'], runAt: 'document_start' },
];

const registrationMutex = new Mutex();

/** Registers each content script for the sites on which its feature is enabled and permitted. */
export function updateContentScripts(): Promise<void> {
    return registrationMutex.runExclusive(async () => {
        const settings = (await connectionItem.getValue())
            ? await getEffectiveSettings()
            : DEFAULT_SETTINGS;
        for (const script of X_SCRIPTS)
            await updateRegistration(script, settings.isXEnabled ? [X_PATTERN] : []);
        const hasChanged = await updateRegistration(HIGHLIGHTER_SCRIPT, settings.highlightPatterns);
        if (hasChanged) await updateOpenTabs(settings.highlightPatterns);
    });
}

/** Starts the highlighter in the tab `tabId`, unless it is running there. */
export async function injectHighlighter(tabId: number): Promise<void> {
    const isRunning = await sendMessage('pingHighlighter', undefined, tabId).catch(() => false);
    if (!isRunning)
        await browser.scripting.executeScript({ target: { tabId }, files: [HIGHLIGHTER_PATH] });
}

/** Returns whether the registration of `script` changed. */
async function updateRegistration(script: ContentScript, matches: string[]): Promise<boolean> {
    const filter = { ids: [script.id] };
    const [registeredScript] = await browser.scripting.getRegisteredContentScripts(filter);
    if ((registeredScript?.matches ?? []).toSorted().join() === matches.toSorted().join())
        return false;
    if (registeredScript) await browser.scripting.unregisterContentScripts(filter);
    if (matches.length > 0)
        await browser.scripting.registerContentScripts([{ ...script, matches }]);
    return true;
}

async function updateOpenTabs(patterns: string[]): Promise<void> {
    const matchingTabs = patterns.length > 0 ? await browser.tabs.query({ url: patterns }) : [];
    const matchingIds = new Set(matchingTabs.map(({ id }) => id));
    const tabIds = (await browser.tabs.query({})).flatMap(({ id }) => id ?? []);
    // Not awaited: a frozen tab responds only when it becomes active, and a protected one rejects.
    void Promise.allSettled(
        tabIds.map((id) =>
            matchingIds.has(id)
                ? injectHighlighter(id)
                : sendMessage('stopHighlighter', undefined, id),
        ),
    );
}
