import searchApproximately from 'approx-string-match';

import type { Anchor, TextSpan } from './anchor';
import { type NormalizedText, normalizeText } from './normalizeText';

// 15% admits a corrected word in a sentence, but not another sentence on the same subject.
const MAX_ERROR_RATIO = 0.15;
// The approximate search takes time in proportion to this count and the length of the text.
const MAX_ERROR_COUNT = 64;
// With no context or section to confirm it, a shorter inexact match is often another phrase.
const MIN_UNCONFIRMED_LENGTH = 80;
// Unrelated prose scores up to about 0.45, because some letters always align.
const MIN_CONTEXT_SIMILARITY = 0.7;

interface Match extends TextSpan {
    errors: number;
}

/** Returns the span of `anchor`, or null if the text no longer contains its passage. */
export type AnchorLocator = (anchor: Anchor) => TextSpan | null;

/** The locator tries the stored offsets, then searches `text` for the quote and its context. */
export function createAnchorLocator(text: string): AnchorLocator {
    let normalized: NormalizedText | undefined;
    return (anchor) => {
        if (hasValidOffsets(text, anchor)) return { start: anchor.start, end: anchor.end };

        normalized ??= normalizeText(text);
        const match = findBestMatch(normalized.text, anchor);
        if (!match) return null;
        return {
            start: normalized.sourceStarts[match.start] ?? 0,
            end: normalized.sourceEnds[match.end - 1] ?? 0,
        };
    };
}

function hasValidOffsets(text: string, { start, end, quote, prefix, suffix }: Anchor): boolean {
    return (
        end > start &&
        text.slice(start, end) === quote &&
        text.endsWith(prefix, start) &&
        text.startsWith(suffix, end)
    );
}

function findBestMatch(text: string, anchor: Anchor): Match | null {
    const prefix = normalizeText(anchor.prefix).text;
    const suffix = normalizeText(anchor.suffix).text;
    const hasContext = prefix !== '' || suffix !== '';
    const allowsErrors =
        hasContext ||
        anchor.sectionIndex !== undefined ||
        anchor.quote.length >= MIN_UNCONFIRMED_LENGTH;
    let bestMatch: Match | null = null;
    let bestScore = -1;

    for (const match of findMatches(text, normalizeText(anchor.quote).text, allowsErrors)) {
        const textBefore = text.slice(Math.max(0, match.start - prefix.length), match.start);
        const prefixScore = getSimilarity(textBefore, prefix);
        const suffixScore = getSimilarity(text.slice(match.end, match.end + suffix.length), suffix);
        const needsContext = hasContext && (anchor.isRepeated || match.errors > 0);
        if (needsContext && Math.max(prefixScore, suffixScore) < MIN_CONTEXT_SIMILARITY) continue;
        if (prefixScore + suffixScore > bestScore) {
            bestMatch = match;
            bestScore = prefixScore + suffixScore;
        }
    }
    return bestMatch;
}

/** Returns every exact occurrence of `quote` or, if there is none, the closest approximate ones. */
function findMatches(text: string, quote: string, allowsErrors: boolean): Match[] {
    if (quote === '') return [];
    const matches: Match[] = [];
    for (let start = text.indexOf(quote); start >= 0; start = text.indexOf(quote, start + 1)) {
        matches.push({ start, end: start + quote.length, errors: 0 });
    }
    if (matches.length > 0 || !allowsErrors) return matches;
    const maxErrorCount = Math.min(MAX_ERROR_COUNT, Math.floor(quote.length * MAX_ERROR_RATIO));
    return searchApproximately(text, quote, maxErrorCount);
}

/** Returns 1 for equal strings, down to 0 when they share nothing or one is empty. */
function getSimilarity(actual: string, expected: string): number {
    if (actual === '' || expected === '') return 0;
    const [match] = searchApproximately(actual, expected, expected.length);
    return match ? 1 - match.errors / expected.length : 0;
}
