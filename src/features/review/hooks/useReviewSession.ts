import { useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useServices } from '@/hooks/useServices';
import type { Grade } from '@/services/api/types';
import { playHaptic } from '@/services/haptics';

import { QUEUE_TABLES } from './useReviewQuery';
import type { ScheduledHighlight } from '../repositories/cardRepository';
import { createReviewSession, type SessionState } from '../reviewSession';
import type { SessionRequest } from '../sessionPlan';

/** Android's double-tap timeout, so that the second tap never grades the next card. */
export const TRANSITION_DURATION_MS = 300;

/** A grade or undo that is being animated. Input is ignored until it ends. */
export interface CardTransition {
    action: 'grade' | 'undo';
    grade: Grade;
    outgoingCard: ScheduledHighlight | null;
}

interface ReviewSessionControls {
    query: UseQueryResult<SessionState>;
    transition: CardTransition | null;
    gradeCard: (grade: Grade) => void;
    undoGrade: () => void;
}

/** Runs one session for the life of the component. Later values of `request` are ignored. */
export function useReviewSession(request: SessionRequest): ReviewSessionControls {
    const { store } = useServices();
    const queryClient = useQueryClient();
    const [session] = useState(() => createReviewSession(store, request));
    const [transition, setTransition] = useState<CardTransition | null>(null);

    const queryKey = ['review', 'session', useId()];
    const query = useLocalQuery({ queryKey, tables: QUEUE_TABLES, queryFn: session.readState });
    const { mutate: runAction } = useMutation({
        meta: { shouldShowErrorToast: true },
        mutationFn: (action: () => Promise<SessionState>) => action(),
        onMutate: () => playHaptic('impact'),
        onSuccess: (state) => queryClient.setQueryData(queryKey, state),
        onSettled: () => void setTimeout(() => setTransition(null), TRANSITION_DURATION_MS),
    });

    const outgoingCard = query.data?.card ?? null;
    const lastEntry = query.data?.grades.at(-1);
    return {
        query,
        transition,
        gradeCard(grade) {
            if (transition || !outgoingCard) return;
            setTransition({ action: 'grade', grade, outgoingCard });
            runAction(() => session.gradeCard(outgoingCard.id, grade));
        },
        undoGrade() {
            if (transition || !lastEntry) return;
            setTransition({ action: 'undo', grade: lastEntry.grade, outgoingCard });
            runAction(session.undoGrade);
        },
    };
}
