const MAX_TERM_COUNT = 12;

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel marks, apostrophes and soft hyphens.
const IGNORED_CHARACTERS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f'’\u00ad]/g;
// "#" is excluded, so that "C#" stays a word. "+" is a symbol, not punctuation.
const PUNCTUATION = /[^\P{P}#]/gu;
// A single space does not match, because replacing each one with itself is slow.
const IRREGULAR_WHITESPACE = /\s\s+|[^\S ]/g;
const UNDECOMPOSABLE_LETTERS: Record<string, string> = {
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ı: 'i',
    ß: 'ss',
    ς: 'σ',
};
const UNDECOMPOSABLE_LETTER = new RegExp(Object.keys(UNDECOMPOSABLE_LETTERS).join('|'), 'g');

/** Removes case, accents and apostrophes, and replaces other punctuation with spaces. */
export function normalizeSearchText(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(IGNORED_CHARACTERS, '')
        .replace(UNDECOMPOSABLE_LETTER, (letter) => UNDECOMPOSABLE_LETTERS[letter] ?? letter)
        .replace(PUNCTUATION, ' ')
        .replace(IRREGULAR_WHITESPACE, ' ');
}

/** Returns the normalized words of `query`. The "#" before a tag name is dropped. */
export function parseTerms(query: string): string[] {
    return normalizeSearchText(query)
        .split(' ')
        .map((word) => word.replace(/^#/, ''))
        .filter(Boolean)
        .slice(0, MAX_TERM_COUNT);
}

export function countContainedTerms(text: string, terms: string[]): number {
    const normalizedText = normalizeSearchText(text);
    return terms.filter((term) => normalizedText.includes(term)).length;
}
