import fc from 'fast-check';

import { splitAtMatches, trimToFirstMatch } from './matchSegments';
import { parseTerms } from './searchText';

it.each([
    ['cafe', 'Un Café noir', ['Café']],
    ["don't", 'I don’t mind', ['don’t']],
    ['first', 'The ﬁrst day', ['ﬁrst']],
    ['mind', '😀 Mind over mind', ['Mind', 'mind']],
    ['学习', '都要学习。', ['学习']],
    ['abc bcd', 'xabcdx', ['abcd']],
])('marks %s in "%s"', (query, text, expected) => {
    const matches = splitAtMatches(text, parseTerms(query)).filter(({ isMatch }) => isMatch);

    expect(matches.map((match) => match.text)).toEqual(expected);
});

it('keeps every character of the text', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'grapheme' }), (text) => {
            const segments = splitAtMatches(text, parseTerms(text.slice(2, 5)));

            expect(segments.map((segment) => segment.text).join('')).toBe(text);
        }),
    );
});

it('trims a long text to whole words before its first match', () => {
    const [prefix] = trimToFirstMatch(splitAtMatches(`${'something '.repeat(30)}mind`, ['mind']));

    expect(prefix?.text).toBe('…something something something something ');
});

it('does not trim a text without a match', () => {
    const segments = splitAtMatches('something '.repeat(30), ['mind']);

    expect(trimToFirstMatch(segments)).toEqual(segments);
});
