import { showErrorToast } from '@/components/toast';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { describeLengthError } from '@/i18n/describeLengthError';
import maxLengths from '@/services/api/maxLengths.json';
import type { HighlightColor } from '@/services/api/types';
import { listItemHighlights } from '@/services/database/highlightRepository';
import { playHaptic } from '@/services/haptics';
import type { RecordWriter } from '@/services/sync/recordStore';
import type { SelectedPassage } from '@reader/protocol/pageMessages';

interface Selection {
    itemId: string;
    passages: SelectedPassage[];
    color: HighlightColor;
}

/** Returns a function that highlights a selection, and passes the ids to `onCreated`. */
export function useCreateHighlights(): (
    selection: Selection,
    onCreated?: (highlightIds: string[]) => void,
) => void {
    const { mutate } = useLocalMutation(saveSelection, { onSuccess: () => playHaptic('impact') });
    return (selection, onCreated) => {
        const lengthError = selection.passages
            .map(({ text }) => describeLengthError(text, { maxLength: maxLengths.highlightText }))
            .find(Boolean);
        if (lengthError) showErrorToast(lengthError);
        else mutate(selection, { onSuccess: onCreated });
    };
}

/** A passage that is already highlighted only takes the new color, and gets no second card. */
async function saveSelection(
    writer: RecordWriter,
    { itemId, passages, color }: Selection,
): Promise<string[]> {
    const highlights = await listItemHighlights(writer.executor, itemId);
    const highlightIds: string[] = [];
    for (const passage of passages) {
        const existingId = highlights.find(({ anchor }) => anchor === passage.anchor)?.id;
        if (existingId) await writer.updateRecord('highlight', existingId, { color });
        const fields = { ...passage, itemId, color, origin: 'reader' as const };
        highlightIds.push(existingId ?? (await writer.createRecord('highlight', fields)));
    }
    return highlightIds;
}
