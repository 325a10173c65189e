import type { SqlExecutor } from '@/platform/sqlite';
import { listSourcedHighlights } from '@/services/database/highlightRepository';

import { type PracticeScope, selectPracticeHighlightIds } from './repositories/practiceRepository';
import { listDailyQueue } from './repositories/queueRepository';
import { type GradeEntry, listDailyGrades } from './repositories/reviewLogRepository';

export type SessionRequest =
    | { kind: 'daily' }
    /** Cards that the user asked for beyond the quota. */
    | { kind: 'extra'; highlightIds: string[] }
    | { kind: 'practice'; scope: PracticeScope };

/** Where the cards of a session come from. */
export interface SessionPlan {
    /** The grades that the session resumes from. */
    initialGrades: GradeEntry[];
    listRemainingIds(executor: SqlExecutor, grades: GradeEntry[], now: Date): Promise<string[]>;
}

export async function createSessionPlan(
    executor: SqlExecutor,
    request: SessionRequest,
    openedAt: Date,
): Promise<SessionPlan> {
    switch (request.kind) {
        case 'daily':
            return createDailyPlan(await listDailyGrades(executor, openedAt));
        case 'extra':
            return createFixedPlan(request.highlightIds, { requiresInReview: true });
        case 'practice': {
            const ids = await selectPracticeHighlightIds(executor, request.scope, openedAt);
            return createFixedPlan(ids, { requiresInReview: false });
        }
    }
}

function createDailyPlan(initialGrades: GradeEntry[]): SessionPlan {
    return {
        initialGrades,
        listRemainingIds: (executor, _grades, now) => listDailyQueue(executor, now),
    };
}

function createFixedPlan(
    highlightIds: string[],
    { requiresInReview }: { requiresInReview: boolean },
): SessionPlan {
    return {
        initialGrades: [],
        async listRemainingIds(executor, grades) {
            const gradedIds = new Set(grades.map((entry) => entry.highlightId));
            const ungradedIds = highlightIds.filter((id) => !gradedIds.has(id));
            return (await listSourcedHighlights(executor, ungradedIds))
                .filter(({ inReview }) => inReview || !requiresInReview)
                .map(({ id }) => id);
        },
    };
}
