import fc from 'fast-check';

import { type Anchor, createAnchor, formatQuote, parseAnchor } from './anchor';
import { createAnchorLocator } from './anchorLocator';

const REFRAIN = 'And miles to go before I sleep.';
const FIRST_STANZA = `The woods are lovely, dark and deep, but I have promises to keep. ${REFRAIN} My little horse must think it queer to stop without a farmhouse near.`;
const SECOND_STANZA = `Between the woods and frozen lake, the darkest evening of the year. ${REFRAIN} He gives his harness bells a shake to ask if there is some mistake.`;
const POEM = `${FIRST_STANZA}\n${SECOND_STANZA}`;

function anchorLastOccurrence(text: string, quote: string) {
    const start = text.lastIndexOf(quote);
    return createAnchor(text, { start, end: start + quote.length });
}

function findQuote(text: string, anchor: Anchor) {
    const span = createAnchorLocator(text)(anchor);
    return span && text.slice(span.start, span.end);
}

describe('a repeated sentence', () => {
    const anchor = anchorLastOccurrence(POEM, REFRAIN);

    it('anchors to the selected occurrence', () => {
        expect(createAnchorLocator(POEM)(anchor)?.start).toBe(POEM.lastIndexOf(REFRAIN));
    });

    it('follows its context when the occurrences change order', () => {
        const text = `${SECOND_STANZA}\n${FIRST_STANZA}`;
        expect(createAnchorLocator(text)(anchor)?.start).toBe(text.indexOf(REFRAIN));
    });

    it('is not found when only the other occurrence remains', () => {
        expect(findQuote(FIRST_STANZA, anchor)).toBeNull();
    });
});

describe('changed content', () => {
    const quote = 'My little horse must think it queer';
    const anchor = anchorLastOccurrence(POEM, quote);

    it('finds a unique quote that moved to another context', () => {
        expect(findQuote(`A new opening. ${quote}, she wrote.`, anchor)).toBe(quote);
    });

    it('finds a quote in which one word was corrected', () => {
        const text = POEM.replace('must think', 'might think');
        expect(findQuote(text, anchor)).toBe('My little horse might think it queer');
    });

    it('does not find a quote that was removed', () => {
        expect(findQuote(POEM.replace(quote, ''), anchor)).toBeNull();
    });

    it('does not accept a similar sentence in another context', () => {
        const text = 'Nobody visits us in winter. My little house must think it queer, I suppose.';
        expect(findQuote(text, anchor)).toBeNull();
    });

    it('finds any quote after any text is inserted at the start', () => {
        const anyText = fc.string({ unit: 'grapheme' });
        fc.assert(
            fc.property(anyText, anyText, anyText, (inserted, before, middle) => {
                const expected = `Q${middle}Q`;
                const text = `${before} start of context ${expected} end of context`;
                const originalAnchor = anchorLastOccurrence(text, expected);
                expect(findQuote(inserted + text, originalAnchor)).toBe(expected);
            }),
        );
    });
});

describe('a highlight without a Margent anchor', () => {
    it.each(['', 'Location 120-122', 'null', '42', '{"quote":7,"start":"x"}'])(
        'is found by its text when anchor is %j',
        (anchor) => {
            expect(findQuote(POEM, parseAnchor({ anchor, text: 'frozen lake' }))).toBe(
                'frozen lake',
            );
        },
    );

    it.each([
        ['a line-end hyphen', 'an inter-\nnational audience', 'an international audience'],
        ['a ligature', 'the ﬁrst oﬃce', 'the first office'],
        ['curly quotation marks', '“It’s so”', '"It\'s so"'],
    ])('is found despite %s', (_, expected, text) => {
        const anchor = parseAnchor({ anchor: '', text });
        expect(findQuote(`Before ${expected} after.`, anchor)).toBe(expected);
    });

    it('is found despite a footnote number when its text is long', () => {
        const expected = FIRST_STANZA.replace('keep.', 'keep.12');
        expect(findQuote(expected, parseAnchor({ anchor: '', text: FIRST_STANZA }))).toBe(expected);
    });

    it('does not match a similar phrase when its text is short', () => {
        expect(findQuote(POEM, parseAnchor({ anchor: '', text: 'and frozen cake' }))).toBeNull();
    });

    it('is not found when its text is only whitespace', () => {
        expect(findQuote(POEM, parseAnchor({ anchor: '', text: ' ' }))).toBeNull();
    });
});

it('uses the stored quote after the text of the highlight is edited', () => {
    const anchor = JSON.stringify(anchorLastOccurrence(POEM, 'frozen lake'));
    expect(findQuote(POEM, parseAnchor({ anchor, text: 'harness bells' }))).toBe('frozen lake');
});

it('formats a quote with single spaces and one newline between blocks', () => {
    expect(formatQuote(' One   two \n  three ')).toBe('One two\nthree');
});
