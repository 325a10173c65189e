import type { Answer, Citation } from '../types';

export const UNCOVERED_ANSWER: Answer = {
    mode: 'extractive',
    answer: null,
    segments: [],
    citations: [],
};

export function buildAnswer(citationFields: Partial<Citation> = {}): Answer {
    const text = 'Simplify, simplify.';
    const source = { itemId: 'walden', highlightId: null, title: 'Walden', author: 'Thoreau' };
    return {
        mode: 'extractive',
        answer: `${text} [1]`,
        segments: [{ text, citationNumbers: [1] }],
        citations: [{ number: 1, text, ...source, ...citationFields }],
    };
}
