import fc from 'fast-check';

import { selectDistinctivePhrase } from './distinctivePhrase';
import { getHiddenPhrases, toggleWord } from './hiddenPhrases';
import { maskWords, replaceHiddenWords } from './maskedText';
import { splitWords } from './words';

const TEXT = 'The mass of men lead lives of quiet desperation.';

const fragments = fc.oneof(
    fc.constantFrom(' ', ', ', '\n', '「', 'the', 'pond', '学', 'の', 'น้ำ', 'كتاب'),
    fc.string({ unit: 'grapheme' }),
);
const texts = fc
    .array(fragments, { minLength: 2, maxLength: 30 })
    .map((parts) => parts.join(''))
    .filter((text) => splitWords(text).length >= 2);

describe('splitWords', () => {
    it.each([
        ['“Don’t—ever,” she said', ['Don’t', 'ever', 'she', 'said']],
        ['读Kindle书。', ['读', 'Kindle', '书']],
        ['ज्ञान शक्ति', ['ज्ञान', 'शक्ति']],
        ['รู้ดี', ['รู้', 'ดี']],
    ])('splits %s', (text, expected) => {
        expect(splitWords(text).map((word) => word.text)).toEqual(expected);
    });
});

describe('the distinctive phrase', () => {
    it.each([
        [TEXT, 'quiet desperation'],
        ['Simplicity, simplicity, simplicity! Let your affairs be few.', 'affairs'],
        ['千里之行，始于足下。', '千里之行'],
        ['意地を通せば窮屈だ。', '意地'],
    ])('of %s is %s', (text, expected) => {
        expect(selectDistinctivePhrase(text)?.text).toBe(expected);
    });

    it.each(['Simplify.', '🙂 🙂', '…'])('does not exist in %s', (text) => {
        expect(selectDistinctivePhrase(text)).toBeNull();
    });

    it('covers at least one word and at most half of any text', () => {
        const property = fc.property(texts, (text) => {
            const words = maskWords(text, [selectDistinctivePhrase(text)!]);
            const hiddenCount = words.filter((word) => word.isHidden).length;
            return hiddenCount >= 1 && hiddenCount <= words.length / 2;
        });
        fc.assert(property);
    });
});

describe('chosen phrases', () => {
    it('replace the distinctive phrase, at the chosen occurrence', () => {
        const recallPhrases = [{ text: 'of', offset: 27 }];

        expect(getHiddenPhrases({ text: TEXT, recallPhrases })).toEqual(recallPhrases);
    });

    it('follow their words when the text is edited', () => {
        const highlight = { text: `So: ${TEXT}`, recallPhrases: [{ text: 'mass', offset: 4 }] };

        expect(getHiddenPhrases(highlight)).toEqual([{ text: 'mass', offset: 8 }]);
    });

    it('fall back to the distinctive phrase when their words are gone', () => {
        const highlight = { text: TEXT, recallPhrases: [{ text: 'crowd', offset: 4 }] };

        expect(getHiddenPhrases(highlight)).toEqual([selectDistinctivePhrase(TEXT)]);
    });

    it('merge with an adjacent word that is added', () => {
        expect(toggleWord(TEXT, [{ text: 'mass', offset: 4 }], 9)).toEqual([
            { text: 'mass of', offset: 4 },
        ]);
    });

    it('split at a word that is removed', () => {
        expect(toggleWord(TEXT, [{ text: 'mass of men', offset: 4 }], 9)).toEqual([
            { text: 'mass', offset: 4 },
            { text: 'men', offset: 12 },
        ]);
    });
});

describe('masked words', () => {
    it('make up the whole text', () => {
        fc.assert(
            fc.property(texts, (text) => replaceHiddenWords(maskWords(text, []), '') === text),
        );
    });

    it('are spoken with one replacement for each hidden phrase', () => {
        const words = maskWords(TEXT, [{ text: 'quiet desperation', offset: 30 }]);

        expect(replaceHiddenWords(words, 'blank')).toBe('The mass of men lead lives of blank.');
    });
});
