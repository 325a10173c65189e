import type { Highlight, Item } from '@/services/api/types';

/** The title, author and link of `item`, followed by its `highlights`, as plain text to share. */
export function formatItemAsText(
    item: Pick<Item, 'title' | 'author' | 'sourceUrl'>,
    highlights: Pick<Highlight, 'text'>[],
): string {
    const heading = [item.title, item.author, item.sourceUrl].filter(Boolean).join('\n');
    return [heading, ...highlights.map(({ text }) => `“${text}”`)].join('\n\n');
}
