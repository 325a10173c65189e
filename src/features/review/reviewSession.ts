import { Mutex } from 'async-mutex';

import type { SqlExecutor } from '@/platform/sqlite';
import type { Grade } from '@/services/api/types';
import type { RecordStore } from '@/services/sync/recordStore';

import { writeGrade } from './grading';
import { findScheduledHighlight, type ScheduledHighlight } from './repositories/cardRepository';
import type { GradeEntry } from './repositories/reviewLogRepository';
import { createSessionPlan, type SessionPlan, type SessionRequest } from './sessionPlan';

export interface SessionState {
    /** Null when no card is left. */
    card: ScheduledHighlight | null;
    /** Includes `card`. */
    remainingCount: number;
    /** Oldest first. */
    grades: GradeEntry[];
}

/** One daily review or practice. Calls run one at a time, and each returns the resulting state. */
export interface ReviewSession {
    readState(): Promise<SessionState>;
    /** Does nothing unless `highlightId` is the current card, so a repeated call grades once. */
    gradeCard(highlightId: string, grade: Grade): Promise<SessionState>;
    undoGrade(): Promise<SessionState>;
}

export function createReviewSession(store: RecordStore, request: SessionRequest): ReviewSession {
    const isPractice = request.kind === 'practice';
    const mutex = new Mutex();
    let plan: SessionPlan | undefined;
    let state: SessionState | undefined;

    async function loadState(executor: SqlExecutor, grades = state?.grades): Promise<SessionState> {
        const now = store.getCurrentTime();
        plan ??= await createSessionPlan(executor, request, now);
        grades ??= plan.initialGrades;
        const ids = await plan.listRemainingIds(executor, grades, now);
        const card = ids[0] ? await findScheduledHighlight(executor, ids[0]) : null;
        return { card, remainingCount: ids.length, grades };
    }

    // The next card is read inside the transaction, ahead of the queries that its commit refreshes.
    function gradeCard(highlightId: string, grade: Grade): Promise<SessionState> {
        if (state?.card?.id !== highlightId) return loadState(store.database);
        const { card, grades } = state;
        return store.writeRecords(async (writer) => {
            const gradedAt = store.getCurrentTime();
            const entry = await writeGrade(writer, { card, grade, gradedAt, isPractice });
            return loadState(writer.executor, [...grades, entry]);
        });
    }

    function undoGrade(): Promise<SessionState> {
        const grades = state?.grades ?? [];
        const lastEntry = grades.at(-1);
        if (!lastEntry) return loadState(store.database);
        return store.writeRecords(async (writer) => {
            await writer.deleteRecord('reviewLog', lastEntry.id);
            return loadState(writer.executor, grades.slice(0, -1));
        });
    }

    function updateState(computeState: () => Promise<SessionState>): Promise<SessionState> {
        return mutex.runExclusive(async () => {
            state = await computeState();
            return state;
        });
    }

    return {
        readState: () => updateState(() => loadState(store.database)),
        gradeCard: (highlightId, grade) => updateState(() => gradeCard(highlightId, grade)),
        undoGrade: () => updateState(undoGrade),
    };
}
