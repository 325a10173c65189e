import type { FC, ReactElement } from 'react';

import { PanelSkeleton } from '@/components/PanelSkeleton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TopAppBar } from '@/components/TopAppBar';

import { EmptySessionView } from './EmptySessionView';
import { GradingView } from './GradingView';
import { RecallModeControl } from './RecallModeControl';
import { UndoButton } from './UndoButton';
import { useReviewSession } from '../../hooks/useReviewSession';
import { useStreak } from '../../hooks/useStreak';
import type { SessionState } from '../../reviewSession';
import type { SessionRequest } from '../../sessionPlan';
import { SummaryView } from '../summary/SummaryView';

/** A whole review or practice: its cards, then its summary. */
export const SessionView: FC<{ request: SessionRequest }> = ({ request }) => {
    const { query, transition, gradeCard, undoGrade } = useReviewSession(request);
    const streak = useStreak();
    const isPractice = request.kind === 'practice';
    const grades = query.data?.grades ?? [];
    const isGrading = Boolean(query.data?.card ?? transition?.outgoingCard);
    const undoButton = (
        <UndoButton
            isDisabled={grades.length === 0}
            isLocked={transition !== null}
            onPress={undoGrade}
        />
    );

    if (!isGrading && grades.length > 0) {
        return (
            <SummaryView
                grades={grades}
                streak={streak}
                isPractice={isPractice}
                undoButton={undoButton}
            />
        );
    }

    const renderContent = (state: SessionState): ReactElement =>
        isGrading ? (
            <GradingView
                state={state}
                transition={transition}
                isPractice={isPractice}
                onGrade={gradeCard}
            />
        ) : (
            <EmptySessionView isPractice={isPractice} />
        );
    return (
        <Screen>
            <TopAppBar
                leadingAction="close"
                center={isGrading && <RecallModeControl />}
                trailing={isGrading && undoButton}
            />
            <QueryView query={query} skeleton={<PanelSkeleton heights={[8, 520, 68]} />}>
                {renderContent}
            </QueryView>
        </Screen>
    );
};
