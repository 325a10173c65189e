import type { Grade } from '@/services/api/types';
import type { RecordWriter } from '@/services/sync/recordStore';
import { formatLocalDate } from '@/utils/localDay';

import type { GradeEntry } from './repositories/reviewLogRepository';
import { type Schedule, scheduleCard } from './scheduling';

interface GradeInput {
    card: Schedule & { id: string };
    grade: Grade;
    gradedAt: Date;
    isPractice: boolean;
}

/** Writes the log entry of one grade. The card follows from it; see cardProjection.ts. */
export async function writeGrade(
    writer: RecordWriter,
    { card, grade, gradedAt, isPractice }: GradeInput,
): Promise<GradeEntry> {
    const entry = { highlightId: card.id, grade, reviewedAt: gradedAt.toISOString() };
    const id = await writer.createRecord('reviewLog', {
        ...entry,
        ...(isPractice ? {} : scheduleCard(card, grade, gradedAt)),
        localDate: formatLocalDate(gradedAt),
        isPractice,
    });
    return { ...entry, id };
}
