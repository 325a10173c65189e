/**
 * The text of a search entry. Its words are capitalized, because `instr` compares at every
 * occurrence of its pattern's first character, and so finds "Art" twice as fast as " art".
 * Only ASCII letters are capitalized, which are those whose case LIKE ignores.
 */
import { normalizeSearchText } from './searchText';

/** Matches in `rankedText` decide the order. Matches in `otherText` only qualify the entry. */
export function buildEntryText(rankedText: string, otherText: string): string {
    const parts = [` ${rankedText} `, ` ${otherText}`].map(normalizeSearchText);
    return capitalizeWords(parts.join('\n'));
}

/** Returns what an entry's text contains where the normalized `phrase` starts a word. */
export function formatWordStart(phrase: string): string {
    return capitalizeWords(` ${phrase}`).replace(/^ (?=[A-Z])/, '');
}

export function capitalizeWords(text: string): string {
    return text.replace(/ [a-z]/g, (wordStart) => wordStart.toUpperCase());
}
