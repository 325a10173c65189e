import { ALL_SITES_PATTERN, DEFAULT_SETTINGS, listUnusedPatterns } from './settings';

const kindleSettings = { ...DEFAULT_SETTINGS, isKindleEnabled: true };

it('lists the pattern of a feature that was disabled', () => {
    expect(listUnusedPatterns(kindleSettings, DEFAULT_SETTINGS)).toEqual([
        'https://read.amazon.com/*',
    ]);
});

it.each([ALL_SITES_PATTERN, '*://read.amazon.com/*'])(
    'omits %s while it covers another feature',
    (pattern) => {
        expect(
            listUnusedPatterns({ ...kindleSettings, highlightPatterns: [pattern] }, kindleSettings),
        ).toEqual([]);
    },
);
