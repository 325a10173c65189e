import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import type { RecordWriter } from '@/services/sync/recordStore';

interface InReviewUpdate {
    highlightIds: string[];
    inReview: boolean;
}

/** Returns a function that adds highlights to the review or removes them, and offers Undo. */
export function useSetInReview(): (update: InReviewUpdate) => void {
    const { t } = useTranslation();
    const { mutate: revertUpdate } = useLocalMutation(writeInReview);
    const { mutate: applyUpdate } = useLocalMutation(writeInReview, {
        onSuccess: (_, { highlightIds, inReview }) =>
            showToast({
                icon: Layers,
                isRaised: true,
                message: t(inReview ? 'review.schedule.added' : 'review.schedule.removed', {
                    count: highlightIds.length,
                }),
                onUndo: () => revertUpdate({ highlightIds, inReview: !inReview }),
            }),
    });
    return applyUpdate;
}

async function writeInReview(
    writer: RecordWriter,
    { highlightIds, inReview }: InReviewUpdate,
): Promise<void> {
    for (const id of highlightIds) await writer.updateRecord('highlight', id, { inReview });
}
