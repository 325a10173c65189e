import { getEndOffset, overlapsAnySpan, splitWords, type TextSpan, type Word } from './words';

// What may not end a line: opening brackets and quotes, and anything else after the last space.
const WORD_PREFIX = /\s(\S*)$|([\p{Ps}\p{Pi}]*)$/u;

/** A word with the punctuation and spaces around it. In order, they make up the whole text. */
export interface MaskedWord extends Word {
    prefix: string;
    suffix: string;
    isHidden: boolean;
}

export function maskWords(text: string, hiddenPhrases: TextSpan[]): MaskedWord[] {
    const words = splitWords(text);
    const startOffsets = words.map((word, index) => {
        const previousWord = words[index - 1];
        if (!previousWord) return 0;
        const separator = text.slice(getEndOffset(previousWord), word.offset);
        return word.offset - extractPrefix(separator).length;
    });
    return words.map((word, index) => ({
        ...word,
        prefix: text.slice(startOffsets[index], word.offset),
        suffix: text.slice(getEndOffset(word), startOffsets[index + 1]),
        isHidden: overlapsAnySpan(word, hiddenPhrases),
    }));
}

/** Returns the text of `words` with `replacement` in place of each run of hidden words. */
export function replaceHiddenWords(words: MaskedWord[], replacement: string): string {
    const parts = words.map(({ prefix, text, suffix, isHidden }, index) => {
        if (!isHidden) return prefix + text + suffix;
        const start = words[index - 1]?.isHidden ? '' : prefix + replacement;
        return start + (words[index + 1]?.isHidden ? '' : suffix);
    });
    return parts.join('');
}

function extractPrefix(separator: string): string {
    const [, textAfterSpace, openingMarks] = WORD_PREFIX.exec(separator) ?? [];
    return textAfterSpace ?? openingMarks ?? '';
}
