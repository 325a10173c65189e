/** Layout changes these without changing the words: whitespace, hyphens and zero-width spaces. */
const IGNORED_CHARACTER = /[\s\-\u00ad\u2010\u200b]/;

export interface NormalizedText {
    text: string;
    /** For each code unit of `text`, the offset at which its source character starts. */
    sourceStarts: number[];
    /** For each code unit of `text`, the offset at which its source character ends. */
    sourceEnds: number[];
}

/** Folds case, ligatures and quotation marks, and removes each IGNORED_CHARACTER. */
export function normalizeText(source: string): NormalizedText {
    const normalized: NormalizedText = { text: '', sourceStarts: [], sourceEnds: [] };
    const foldedCharacters = new Map<string, string>();
    let offset = 0;
    for (const character of source) {
        const folded = foldedCharacters.get(character) ?? foldCharacter(character);
        foldedCharacters.set(character, folded);
        normalized.text += folded;
        for (let index = 0; index < folded.length; index++) {
            normalized.sourceStarts.push(offset);
            normalized.sourceEnds.push(offset + character.length);
        }
        offset += character.length;
    }
    return normalized;
}

function foldCharacter(character: string): string {
    if (IGNORED_CHARACTER.test(character)) return '';
    return character.normalize('NFKD').toLowerCase().replace(/[‘’]/, "'").replace(/[“”]/, '"');
}
