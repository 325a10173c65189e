import { useLocalMutation } from '@/hooks/useLocalMutation';
import { findRecord } from '@/services/database/rows';
import { findOrCreateTag } from '@/services/database/tagRepository';

/** Returns a function that adds the tag called `name` to a highlight, creating it if needed. */
export function useAddHighlightTag(highlightId: string): (name: string) => void {
    return useLocalMutation(async (writer, name: string) => {
        const tagId = await findOrCreateTag(writer, name);
        // Reading inside the transaction keeps a tag that was added since the last render.
        const highlight = await findRecord(writer.executor, 'highlight', highlightId);
        const tagIds = [...new Set(highlight?.tagIds).add(tagId)];
        await writer.updateRecord('highlight', highlightId, { tagIds });
    }).mutate;
}
