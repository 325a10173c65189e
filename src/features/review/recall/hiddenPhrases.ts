import type { Highlight } from '@/services/api/types';

import { selectDistinctivePhrase } from './distinctivePhrase';
import { joinSpans, overlapsAnySpan, splitWords, type TextSpan } from './words';

/** The server's limit on `Highlight.recallPhrases`. */
export const MAX_PHRASE_COUNT = 200;

type RecallSource = Pick<Highlight, 'text' | 'recallPhrases'>;

/** Returns what Recall hides: the user's phrases, or else the most distinctive one. */
export function getHiddenPhrases(highlight: RecallSource): TextSpan[] {
    const chosenPhrases = locateChosenPhrases(highlight);
    if (chosenPhrases.length > 0) return chosenPhrases;
    const phrase = selectDistinctivePhrase(highlight.text);
    return phrase ? [phrase] : [];
}

/** Finds each of `recallPhrases` in `text`, which may have been edited since they were chosen. */
export function locateChosenPhrases({ text, recallPhrases }: RecallSource): TextSpan[] {
    return recallPhrases
        .map((phrase) =>
            text.startsWith(phrase.text, phrase.offset)
                ? phrase
                : { ...phrase, offset: text.indexOf(phrase.text) },
        )
        .filter((phrase) => phrase.offset >= 0);
}

/** Returns `phrases` with the word at `wordOffset` added or removed. Adjacent words merge. */
export function toggleWord(text: string, phrases: TextSpan[], wordOffset: number): TextSpan[] {
    const toggledPhrases: TextSpan[] = [];
    let isPreviousWordHidden = false;
    for (const word of splitWords(text)) {
        const wasHidden = overlapsAnySpan(word, phrases);
        const isHidden = word.offset === wordOffset ? !wasHidden : wasHidden;
        if (isHidden) {
            const previousPhrase = isPreviousWordHidden ? toggledPhrases.pop() : undefined;
            toggledPhrases.push(joinSpans(text, previousPhrase ?? word, word));
        }
        isPreviousWordHidden = isHidden;
    }
    return toggledPhrases;
}
