import { getEndOffset, joinSpans, splitWords, type TextSpan, type Word } from './words';

const MAX_PHRASE_WORD_COUNT = 3;
const MAX_UNSPACED_PHRASE_LENGTH = 4;
// Hiragana mostly writes particles and inflections.
const HIRAGANA = /[\u3040-\u309f]/;
const STOP_WORDS = new Set(
    `a about after again all also am an and any are as at be because been before being between both
    but by can cannot could did do does each either even every for from had has have he her here him
    his how however i if in into is it its itself just may me might more most much must my neither
    no nor not of on one only or other our out over shall she should so some something such than
    that the their them themselves then there therefore these they this those though through thus to
    too under until up upon us very was we were what whatever when where whether which while who
    whom whose why will with within without would yet you your`.split(/\s+/),
);

interface ScoredWord extends Word {
    score: number;
}

/**
 * Returns the adjacent content words of `text` with the highest total score, at most half of its
 * words. Long words score high, because they are rare in every language; repeated ones score low,
 * because the visible occurrence would give the answer.
 */
export function selectDistinctivePhrase(text: string): TextSpan | null {
    const words = scoreWords(splitWords(text));
    let bestPhrase: TextSpan | null = null;
    let bestScore = -1;
    for (const [index, firstWord] of words.entries()) {
        const maxWordCount = Math.min(
            firstWord.isUnspaced ? MAX_UNSPACED_PHRASE_LENGTH : MAX_PHRASE_WORD_COUNT,
            Math.floor(words.length / 2),
        );
        const phraseWords = takeAdjacentWords(text, words.slice(index, index + maxWordCount));
        const score = phraseWords.reduce((total, word) => total + word.score, 0);
        const lastWord = phraseWords.at(-1);
        if (lastWord && score > bestScore) {
            bestPhrase = joinSpans(text, firstWord, lastWord);
            bestScore = score;
        }
    }
    return bestPhrase;
}

function scoreWords(words: Word[]): ScoredWord[] {
    const occurrenceCounts = new Map<string, number>();
    for (const term of words.map((word) => word.text.toLowerCase())) {
        occurrenceCounts.set(term, (occurrenceCounts.get(term) ?? 0) + 1);
    }
    return words.map((word) => {
        const term = word.text.toLowerCase();
        const isStopWord = STOP_WORDS.has(term) || HIRAGANA.test(term);
        return { ...word, score: isStopWord ? 0 : term.length / (occurrenceCounts.get(term) ?? 1) };
    });
}

/** Returns the start of `words`, up to the first stop word, punctuation mark or line break. */
function takeAdjacentWords(text: string, words: ScoredWord[]): ScoredWord[] {
    const endIndex = words.findIndex((word, index) => {
        const previousWord = words[index - 1];
        if (!previousWord) return false;
        const separator = text.slice(getEndOffset(previousWord), word.offset);
        return previousWord.score === 0 || word.score === 0 || /[^ ]/.test(separator);
    });
    return endIndex === -1 ? words : words.slice(0, endIndex);
}
