import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@/components/Box';
import { ProgressLine } from '@/components/ProgressLine';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useUpdateUser, useUser } from '@/hooks/useUser';
import type { Grade } from '@/services/api/types';
import { useAppTheme } from '@/theme/theme';

import { AnswerControls } from './AnswerControls';
import { CardStack } from './CardStack';
import { GradeGuideSheet } from './GradeGuideSheet';
import { useRecall } from '../../hooks/useRecall';
import type { CardTransition } from '../../hooks/useReviewSession';
import type { SessionState } from '../../reviewSession';
import { type CardSheetRequest, CardSheets } from '../card/CardSheets';
import { ReviewCardView } from '../card/ReviewCardView';

interface GradingViewProps {
    state: SessionState;
    transition: CardTransition | null;
    isPractice: boolean;
    onGrade: (grade: Grade) => void;
}

/** The progress, the current card and its answers. Only the card scrolls. */
export const GradingView: FC<GradingViewProps> = ({ state, transition, isPractice, onGrade }) => {
    const { t } = useTranslation();
    const { spacing } = useAppTheme();
    const insets = useSafeAreaInsets();
    const { hasSeenGradeGuide } = useUser();
    const updateUser = useUpdateUser();
    const { getRecallPhase, revealCard } = useRecall();
    const [sheetRequest, setSheetRequest] = useState<CardSheetRequest | null>(null);

    const card = state.card ?? transition?.outgoingCard;
    if (!card) return null;
    const isHidden = getRecallPhase(card) === 'hidden';
    const gradedCount = state.grades.length;
    const totalCount = gradedCount + state.remainingCount;
    const position = Math.min(gradedCount + 1, totalCount);

    return (
        <Box
            flex={1}
            paddingHorizontal="xl"
            gap="m"
            overflow="hidden"
            style={{ paddingBottom: Math.max(insets.bottom + spacing.s, spacing.l) }}
        >
            <Row gap="m" paddingVertical="xs">
                <Box flex={1}>
                    <ProgressLine fraction={gradedCount / totalCount} />
                </Box>
                <Text variant="labelSmall" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
                    {t(isPractice ? 'review.practice.position' : 'review.session.position', {
                        position,
                        totalCount,
                    })}
                </Text>
            </Row>
            <CardStack
                state={state}
                transition={transition}
                onSwipe={isHidden ? undefined : onGrade}
                renderCard={(highlight) => (
                    <ReviewCardView
                        highlight={highlight}
                        recallPhase={getRecallPhase(highlight)}
                        onReveal={() => revealCard(highlight)}
                        onOpenSheet={(name) => setSheetRequest({ name, highlight })}
                    />
                )}
            />
            <AnswerControls
                schedule={isPractice ? null : card}
                isHidden={isHidden}
                isLocked={transition !== null}
                onReveal={() => revealCard(card)}
                onGrade={onGrade}
            />
            {sheetRequest && (
                <CardSheets request={sheetRequest} currentCard={card} onChange={setSheetRequest} />
            )}
            <GradeGuideSheet
                isOpen={!hasSeenGradeGuide && !isPractice}
                onClose={() => updateUser({ hasSeenGradeGuide: true })}
            />
        </Box>
    );
};
