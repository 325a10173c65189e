import type { TextSpan } from '../anchoring/anchor';

// Pausing repeats the current sentence, and Android refuses utterances over 4,000 characters.
export const MAX_SENTENCE_LENGTH = 600;
const SPOKEN_CHARACTER = /[\p{L}\p{N}]/u;
const ENDS_WITH_ABBREVIATION = /(^|\s)(Mrs?|Ms|Dr|St|Prof|[A-HJ-Z])\. +$/;

/** Returns the first sentence of `text` from `offset` that has something to speak, or null. */
export function findNextSentence(text: string, offset: number): TextSpan | null {
    for (let start = offset; start < text.length;) {
        const sentence = readSentence(text, start);
        if (SPOKEN_CHARACTER.test(sentence)) {
            const indentLength = sentence.length - sentence.trimStart().length;
            return { start: start + indentLength, end: start + sentence.trimEnd().length };
        }
        start += sentence.length;
    }
    return null;
}

/** Returns the sentence of `text` that contains `offset` or follows it, or null. */
export function findSentenceAt(text: string, offset: number): TextSpan | null {
    let sentence = findNextSentence(text, text.lastIndexOf('\n', offset) + 1);
    while (sentence && sentence.end <= offset) sentence = findNextSentence(text, sentence.end);
    return sentence;
}

function readSentence(text: string, start: number): string {
    const segmenter = new Intl.Segmenter(undefined, { granularity: 'sentence' });
    let sentence = '';
    for (const { segment } of segmenter.segment(text.slice(start, start + MAX_SENTENCE_LENGTH))) {
        sentence += segment;
        if (!ENDS_WITH_ABBREVIATION.test(sentence)) break;
    }
    if (sentence.length < MAX_SENTENCE_LENGTH) return sentence;
    return sentence.slice(0, sentence.lastIndexOf(' ') + 1) || sentence;
}
