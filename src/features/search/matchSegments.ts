import { normalizeSearchText } from './searchText';

const MAX_UNTRIMMED_PREFIX_LENGTH = 80;
const TRIMMED_PREFIX_LENGTH = 45;

export interface TextSegment {
    text: string;
    isMatch: boolean;
}

/** Splits `text` into the parts that match one of the normalized `terms` and those between. */
export function splitAtMatches(text: string, terms: string[]): TextSegment[] {
    const characters = Array.from(text);
    const matchedIndexes = findMatchedIndexes(characters, terms);
    const segments: TextSegment[] = [];
    characters.forEach((character, index) => {
        const isMatch = matchedIndexes.has(index);
        const lastSegment = segments.at(-1);
        if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
        else segments.push({ text: character, isMatch });
    });
    return segments;
}

/** Shortens the text before the first match, so that the match is within the first lines. */
export function trimToFirstMatch(segments: TextSegment[]): TextSegment[] {
    const [prefix, ...otherSegments] = segments;
    if (!prefix || prefix.isMatch || otherSegments.length === 0) return segments;
    if (prefix.text.length <= MAX_UNTRIMMED_PREFIX_LENGTH) return segments;

    const trimmedText = Array.from(prefix.text).slice(-TRIMMED_PREFIX_LENGTH).join('');
    return [{ text: `…${trimmedText.replace(/^\S*\s+/, '')}`, isMatch: false }, ...otherSegments];
}

/** Normalization changes lengths, so each normalized offset is mapped back to its character. */
function findMatchedIndexes(characters: string[], terms: string[]): Set<number> {
    const normalizedForms = new Map(
        [...new Set(characters)].map((character) => [character, normalizeSearchText(character)]),
    );
    const parts = characters.map((character) => normalizedForms.get(character) ?? '');
    const indexesByOffset = parts.flatMap((part, index) => Array<number>(part.length).fill(index));
    const normalizedText = parts.join('');

    const matchedIndexes = new Set<number>();
    for (const term of terms) {
        let offset = normalizedText.indexOf(term);
        while (offset !== -1) {
            const firstIndex = indexesByOffset[offset] ?? 0;
            const lastIndex = indexesByOffset[offset + term.length - 1] ?? 0;
            for (let index = firstIndex; index <= lastIndex; index++) matchedIndexes.add(index);
            offset = normalizedText.indexOf(term, offset + term.length);
        }
    }
    return matchedIndexes;
}
