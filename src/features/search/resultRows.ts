import type { SqlExecutor } from '@/platform/sqlite';
import {
    listSourcedHighlights,
    type SourcedHighlight,
} from '@/services/database/highlightRepository';
import { type ItemSummary, listItemSummaries } from '@/services/database/itemRepository';

export type SectionName = 'highlights' | 'items' | 'fullText' | 'sources';

export interface ResultSection {
    name: SectionName;
    /** Ids of highlights in the section `highlights`, and of items in every other section. */
    ids: string[];
    /** The matching passage of the content of each item, by item id. */
    excerpts?: Record<string, string | null>;
    detail?: string;
    /** Whether more records match than `ids` holds. */
    isTruncated?: boolean;
}

export type ResultRow = { key: string } & (
    | { type: 'header'; section: ResultSection }
    | { type: 'highlight'; highlight: SourcedHighlight }
    | { type: 'item'; item: ItemSummary; excerpt?: string | null }
    | { type: 'showMore'; sectionName: SectionName }
);

export function buildItemSection(
    name: SectionName,
    matches: { id: string; excerpt: string | null }[],
): ResultSection {
    const excerpts = Object.fromEntries(matches.map(({ id, excerpt }) => [id, excerpt]));
    return { name, ids: matches.map(({ id }) => id), excerpts };
}

/** Returns the header and the first `visibleCount` records of `section`, or no rows if it is empty. */
export async function loadSectionRows(
    executor: SqlExecutor,
    section: ResultSection,
    visibleCount: number,
): Promise<ResultRow[]> {
    const { name, ids } = section;
    const rows = await loadRecordRows(executor, { ...section, ids: ids.slice(0, visibleCount) });
    if (ids.length > visibleCount) {
        rows.push({ key: `${name}-showMore`, type: 'showMore', sectionName: name });
    }
    return rows.length > 0 ? [{ key: name, type: 'header', section }, ...rows] : [];
}

async function loadRecordRows(
    executor: SqlExecutor,
    { name, ids, excerpts = {} }: ResultSection,
): Promise<ResultRow[]> {
    if (name === 'highlights') {
        const highlights = await listSourcedHighlights(executor, ids);
        return highlights.map((highlight) => ({ key: highlight.id, type: 'highlight', highlight }));
    }
    const items = await listItemSummaries(executor, ids);
    return items.map((item) => ({ key: item.id, type: 'item', item, excerpt: excerpts[item.id] }));
}
