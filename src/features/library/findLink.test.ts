import fc from 'fast-check';

import { findLink } from './findLink';

it.each([
    ['example.org/long-walks', 'https://example.org/long-walks'],
    ['  HTTP://Example.org/A?b=1#c\n', 'http://example.org/A?b=1#c'],
    ['example.org:8443/a', 'https://example.org:8443/a'],
    ['example.org/out?to=https://example.net', 'https://example.org/out?to=https://example.net'],
    ['bücher.example/ü', 'https://xn--bcher-kva.example/%C3%BC'],
    ['http://127.0.0.1:8000/a', 'http://127.0.0.1:8000/a'],
    ['Worth reading: https://example.org/a.', 'https://example.org/a'],
    ['A title (https://example.org/a)', 'https://example.org/a'],
    ['See https://example.org/wiki/Walden_(book), soon', 'https://example.org/wiki/Walden_(book)'],
])('finds the link in %j', (text, expected) => {
    expect(findLink(text)).toBe(expected);
});

it.each([
    '',
    'long walks',
    'walden',
    '3.14',
    'https://',
    'ada@example.com',
    'mailto:ada@example.com',
    'javascript:alert(1)',
    'ftp://example.org/a',
    'file:///notes.md',
])('finds no link in %j', (text) => {
    expect(findLink(text)).toBeNull();
});

it('rejects a URL that is longer than the server accepts', () => {
    expect(findLink(`example.org/${'é'.repeat(2000)}`)).toBeNull();
});

it('returns a web address or null for any text', () => {
    fc.assert(
        fc.property(
            fc.string({ unit: 'binary' }),
            fc.constantFrom('', 'https://', 'a.org/'),
            (text, prefix) => {
                expect(findLink(prefix + text) ?? 'https://').toMatch(/^https?:\/\//);
            },
        ),
    );
});

it('keeps every web address, as the URL parser writes it', () => {
    fc.assert(
        fc.property(fc.webUrl({ withQueryParameters: true, withFragments: true }), (url) => {
            expect(findLink(url)).toBe(new URL(url).href);
        }),
    );
});
