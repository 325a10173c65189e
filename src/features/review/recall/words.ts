// Thai, Lao, Myanmar, Khmer, kana and Han are written without spaces.
const UNSPACED_SCRIPTS =
    '[\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005\\u3040-\\u30ff\\u3400-\\u9fff\\u{20000}-\\u{323af}]';
const UNSPACED_LETTER = `(?=${UNSPACED_SCRIPTS})[\\p{L}\\p{N}]\\p{M}*`;
const SPACED_LETTERS = `(?:(?!${UNSPACED_SCRIPTS})[\\p{L}\\p{N}]\\p{M}*)+`;
const WORD = new RegExp(
    `(${UNSPACED_LETTER})|${SPACED_LETTERS}(?:['’\\u200c]${SPACED_LETTERS})*`,
    'gu',
);

/** Part of a text. `offset` is in UTF-16 code units. */
export interface TextSpan {
    text: string;
    offset: number;
}

/** The smallest unit that Recall hides: a word, or one character of a script without spaces. */
export interface Word extends TextSpan {
    isUnspaced: boolean;
}

export function splitWords(text: string): Word[] {
    return Array.from(text.matchAll(WORD), (match) => ({
        text: match[0],
        offset: match.index,
        isUnspaced: match[1] !== undefined,
    }));
}

export function getEndOffset(span: TextSpan): number {
    return span.offset + span.text.length;
}

/** Returns the span of `text` from the start of `first` to the end of `last`. */
export function joinSpans(text: string, first: TextSpan, last: TextSpan): TextSpan {
    return { text: text.slice(first.offset, getEndOffset(last)), offset: first.offset };
}

export function overlapsAnySpan(span: TextSpan, others: TextSpan[]): boolean {
    return others.some(
        (other) => span.offset < getEndOffset(other) && other.offset < getEndOffset(span),
    );
}
