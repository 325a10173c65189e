import type { SqlExecutor } from '@/platform/sqlite';
import { getMaxHighlightRowId } from '@/services/database/highlightRepository';
import type { SourcedHighlight } from '@/services/database/highlightRepository';

import { hasMultipleHighlights, listHighlightsByRowId } from './feedRepository';
import { createPermutation } from './permutation';

const MIN_PAGE_SIZE = 20;
const INITIAL_BATCH_SIZE = 48;

/** A cycle is one shuffle of all row ids. It shows each highlight once. */
export interface FeedCursor {
    cycleIndex: number;
    position: number;
}

export interface FeedEntry {
    cycleIndex: number;
    highlight: SourcedHighlight;
}

export interface FeedPage {
    entries: FeedEntry[];
    /** Null if there is nothing to shuffle. A single highlight is the quote of the day. */
    nextCursor: FeedCursor | null;
}

export const FIRST_CURSOR: FeedCursor = { cycleIndex: 0, position: 0 };

/** Reads one page of the endless shuffle that `seed` selects, without sorting the library. */
export async function readFeedPage(
    executor: SqlExecutor,
    seed: string,
    startCursor: FeedCursor,
): Promise<FeedPage> {
    if (!(await hasMultipleHighlights(executor))) return { entries: [], nextCursor: null };
    const bitCount = (await getMaxHighlightRowId(executor)).toString(2).length;
    const cycleLength = 2 ** bitCount;
    const entries: FeedEntry[] = [];
    let cursor = startCursor;

    // batchSize doubles, so a library in which most highlights are deleted needs few queries.
    for (let batchSize = INITIAL_BATCH_SIZE; entries.length < MIN_PAGE_SIZE; batchSize *= 2) {
        const { cycleIndex, position } = cursor;
        const getRowId = createPermutation(`${cycleIndex}:${seed}`, bitCount);
        const length = Math.min(batchSize, cycleLength - position);
        const rowIds = Array.from({ length }, (_, offset) => getRowId(position + offset));
        for (const highlight of await listHighlightsByRowId(executor, rowIds)) {
            entries.push({ cycleIndex, highlight });
        }
        cursor =
            position + length < cycleLength
                ? { cycleIndex, position: position + length }
                : { cycleIndex: cycleIndex + 1, position: 0 };
    }
    return { entries, nextCursor: cursor };
}
