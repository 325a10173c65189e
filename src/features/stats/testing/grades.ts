import type { Grade } from '@/services/api/types';
import type { RecordStore } from '@/services/sync/recordStore';
import { formatLocalDate } from '@/utils/localDay';

/** Stores a practice log entry and returns its id. */
export function createPracticeLog(store: RecordStore, grade: Grade, reviewedAt = new Date()) {
    return store.writeRecords((writer) =>
        writer.createRecord('reviewLog', {
            highlightId: store.generateId(),
            grade,
            isPractice: true,
            reviewedAt: reviewedAt.toISOString(),
            localDate: formatLocalDate(reviewedAt),
        }),
    );
}
