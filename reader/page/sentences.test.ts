import fc from 'fast-check';

import { findNextSentence, findSentenceAt, MAX_SENTENCE_LENGTH } from './sentences';

function listSentences(text: string) {
    const sentences: string[] = [];
    for (let span = findNextSentence(text, 0); span; span = findNextSentence(text, span.end)) {
        sentences.push(text.slice(span.start, span.end));
    }
    return sentences;
}

it.each([
    [
        'punctuation',
        'Is it so? It is. “Good!” she said.',
        ['Is it so?', 'It is.', '“Good!”', 'she said.'],
    ],
    ['a heading without a period', 'Economy\nI lived alone.', ['Economy', 'I lived alone.']],
    [
        'titles and initials',
        'Mr. H. D. Thoreau left. So did I. Then',
        ['Mr. H. D. Thoreau left.', 'So did I.', 'Then'],
    ],
    ['a divider', 'One.\n* * *\nTwo.', ['One.', 'Two.']],
    ['CJK punctuation', '学而时习之。不亦说乎？', ['学而时习之。', '不亦说乎？']],
])('splits text with %s', (_, text, expected) => {
    expect(listSentences(text)).toEqual(expected);
});

it('splits unpunctuated text between words, below MAX_SENTENCE_LENGTH', () => {
    const [sentence] = listSentences('caption '.repeat(500));
    expect(sentence).toBe('caption '.repeat(MAX_SENTENCE_LENGTH / 8).trim());
});

it('finds the start of the sentence that contains an offset', () => {
    const text = 'Title\nFirst one. Second one.';
    expect(findSentenceAt(text, text.lastIndexOf('one'))?.start).toBe(text.indexOf('Second'));
});

it('speaks every letter of any text once and in order', () => {
    const getLetters = (text: string) => text.replace(/\P{L}/gu, '');
    fc.assert(
        fc.property(fc.string({ unit: 'grapheme', maxLength: 150, size: 'max' }), (text) => {
            expect(getLetters(listSentences(text).join(''))).toBe(getLetters(text));
        }),
    );
});
