import { getPageKey, getPageKind } from './urls';

it.each([
    ['https://EXAMPLE.com/a?utm_source=mail&fbclid=1#top', 'https://example.com/a'],
    ['https://x.com/ada/status/1?s=20', 'https://x.com/ada/status/1'],
])('returns the same key for %s and %s', (url, expectedUrl) => {
    expect(getPageKey(url)).toBe(getPageKey(expectedUrl));
});

it('distinguishes pages by their other parameters', () => {
    expect(getPageKey('https://example.com/?s=1')).not.toBe(getPageKey('https://example.com/?s=2'));
});

it.each([
    ['https://www.youtube.com/watch?v=abcdefghijk', 'video'],
    ['https://m.youtube.com/shorts/abcdefghijk', 'video'],
    ['https://www.youtube.com/feed/history', 'page'],
    ['https://x.com/ada/status/1/photo/1', 'thread'],
    ['https://example.com/ada/status/1', 'page'],
])('classifies %s as a %s', (url, expected) => {
    expect(getPageKind(url)).toBe(expected);
});
