import type { Highlight, Item } from '@/services/api/types';
import type { ItemContent } from '@/services/downloads/downloadManager';
import type { Passage } from '@reader/anchoring/anchor';

/** Everything that the reader shows of one item. */
export interface ReaderDocument {
    item: Item;
    content: ItemContent;
    highlights: Highlight[];
}

export interface PassageReference {
    highlightId?: string;
    passageText?: string;
}

/** Returns the passage of the referenced highlight, or else the referenced text, or null. */
export function findPassage(
    highlights: Highlight[],
    { highlightId, passageText }: PassageReference,
): Passage | null {
    const highlight = highlights.find(({ id }) => id === highlightId);
    if (highlight) return { anchor: highlight.anchor, text: highlight.text };
    return passageText ? { anchor: '', text: passageText } : null;
}

/** A finished item opens at its start. An imported one can have a `progress` but no `position`. */
export function getInitialPosition({ position, progress }: Item): string {
    if (progress === 1) return '';
    return position || `progress:${progress}`;
}
