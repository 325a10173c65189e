import type { HighlightColor, Schemas } from '@/services/api/types';

import { type AmazonStore, NOTEBOOK_HOSTS } from '../kindle/amazonStores';

export const ALL_SITES_PATTERN = '*://*/*';
export const X_PATTERN = 'https://x.com/*';

type ReviewChoice = NonNullable<Schemas['KindleSyncRequest']['reviewChoice']>;

export interface Settings {
    /** Match patterns of the sites on which the highlighter loads automatically. */
    highlightPatterns: string[];
    lastColor: HighlightColor;
    isKindleEnabled: boolean;
    amazonStore: AmazonStore;
    reviewChoice: ReviewChoice;
    isXEnabled: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
    highlightPatterns: [],
    lastColor: 'yellow',
    isKindleEnabled: false,
    amazonStore: 'amazon.com',
    reviewChoice: 'gradual',
    isXEnabled: false,
};

export function getSitePattern(url: string): string {
    return `*://${new URL(url).hostname}/*`;
}

export function getPatternHost(pattern: string): string {
    return pattern.split('/')[2] ?? pattern;
}

export function getNotebookPattern(store: AmazonStore): string {
    return `https://${NOTEBOOK_HOSTS[store]}/*`;
}

/** Returns the host permissions of `oldSettings` that overlap none of `newSettings`. */
export function listUnusedPatterns(oldSettings: Settings, newSettings: Settings): string[] {
    const requiredPatterns = listRequiredPatterns(newSettings);
    return listRequiredPatterns(oldSettings).filter(
        (pattern) =>
            !requiredPatterns.some((requiredPattern) => hasOverlap(pattern, requiredPattern)),
    );
}

function listRequiredPatterns(settings: Settings): string[] {
    return [
        ...settings.highlightPatterns,
        ...(settings.isKindleEnabled ? [getNotebookPattern(settings.amazonStore)] : []),
        ...(settings.isXEnabled ? [X_PATTERN] : []),
    ];
}

function hasOverlap(left: string, right: string): boolean {
    return (
        [left, right].includes(ALL_SITES_PATTERN) || getPatternHost(left) === getPatternHost(right)
    );
}
