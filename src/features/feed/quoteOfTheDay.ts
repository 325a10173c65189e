import type { SqlExecutor } from '@/platform/sqlite';
import { formatLocalDate } from '@/utils/localDay';

import { type CandidateFilter, findLowestHashId } from './feedRepository';

/** Returns the id of the quote of the local day that starts at `today`, the same on every device. */
export async function findQuoteId(executor: SqlExecutor, today: Date): Promise<string | undefined> {
    // Highlights of earlier days come first, so that a new highlight does not change the quote.
    const filters: CandidateFilter[] = [
        { createdBefore: today, isFavorite: true },
        { createdBefore: today },
        { isFavorite: true },
        {},
    ];
    for (const filter of filters) {
        const id = await findLowestHashId(executor, formatLocalDate(today), filter);
        if (id) return id;
    }
    return undefined;
}
