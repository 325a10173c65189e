import { browser } from 'wxt/browser';

import { getNotebookPattern, listUnusedPatterns, type Settings, X_PATTERN } from './settings';
import { settingsItem } from './storage';

/** Returns the stored settings, with each feature disabled whose host permission is missing. */
export async function getEffectiveSettings(): Promise<Settings> {
    const settings = await settingsItem.getValue();
    const grants = await Promise.all(settings.highlightPatterns.map(hasPermission));
    return {
        ...settings,
        highlightPatterns: settings.highlightPatterns.filter((_, index) => grants[index]),
        isKindleEnabled:
            settings.isKindleEnabled &&
            (await hasPermission(getNotebookPattern(settings.amazonStore))),
        isXEnabled: settings.isXEnabled && (await hasPermission(X_PATTERN)),
    };
}

/**
 * Stores `fields`, requests `requiredPattern` and removes the host permissions that became unused.
 * Returns false if the user denied it. Firefox prompts only if an input handler calls it directly.
 */
export async function changeSettings(
    fields: Partial<Settings>,
    requiredPattern?: string,
): Promise<boolean> {
    // The prompt can close the popup, so `fields` is stored without awaiting the result.
    const isGranted = requiredPattern
        ? browser.permissions.request({ origins: [requiredPattern] })
        : true;
    const oldSettings = await settingsItem.getValue();
    const newSettings = { ...oldSettings, ...fields };
    await settingsItem.setValue(newSettings);
    const origins = listUnusedPatterns(oldSettings, newSettings);
    if (origins.length > 0) await browser.permissions.remove({ origins });
    return isGranted;
}

function hasPermission(pattern: string): Promise<boolean> {
    return browser.permissions.contains({ origins: [pattern] });
}
