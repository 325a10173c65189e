import { useNavigation } from '@react-navigation/native';
import { type FC, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { ActionFooter } from '@/components/ActionFooter';
import { Box } from '@/components/Box';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Text } from '@/components/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useToday } from '@/hooks/useToday';
import { formatLongDate } from '@/i18n/formatDate';
import { playHaptic } from '@/services/haptics';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { GradeBreakdownPanel } from './GradeBreakdownPanel';
import { StreakRingPanel } from './StreakRingPanel';
import { useReviewOverview } from '../../hooks/useReviewOverview';
import type { StreakWithDates } from '../../hooks/useStreak';
import type { GradeEntry } from '../../repositories/reviewLogRepository';
import { NewHighlightsButton } from '../NewHighlightsButton';

interface SummaryViewProps {
    grades: GradeEntry[];
    streak: StreakWithDates | undefined;
    isPractice: boolean;
    undoButton: ReactNode;
}

export const SummaryView: FC<SummaryViewProps> = ({ grades, streak, isPractice, undoButton }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const isNarrow = useIsNarrowLayout();
    const { data: overview } = useReviewOverview();
    const title = t(isPractice ? 'review.summary.practiceTitle' : 'review.summary.reviewTitle');

    useEffect(() => {
        playHaptic('success');
        AccessibilityInfo.announceForAccessibility(title);
    }, [title]);

    return (
        <Screen>
            <Row paddingHorizontal="l" paddingTop="m" paddingBottom="s">
                <Box width={MIN_TOUCH_SIZE} />
                <Box flex={1} alignItems="center">
                    <Text variant="overline" color="onSurfaceMuted" maxFontSizeMultiplier={1.2}>
                        {formatLongDate(today)}
                    </Text>
                    <Text
                        variant={isNarrow ? 'titleLarge' : 'headline'}
                        role="heading"
                        textAlign="center"
                        maxFontSizeMultiplier={1.4}
                    >
                        {title}
                    </Text>
                </Box>
                {undoButton}
            </Row>
            <ScrollBody>
                {streak && <StreakRingPanel streak={streak} />}
                <GradeBreakdownPanel
                    grades={grades}
                    isPractice={isPractice}
                    tomorrowCount={overview?.forecast[0]?.cardCount}
                />
            </ScrollBody>
            <ActionFooter>
                {overview?.queue.length === 0 && (
                    <NewHighlightsButton highlightIds={overview.unstartedCardIds} />
                )}
                <ActionButton label={t('common.done')} onPress={navigation.goBack} />
            </ActionFooter>
        </Screen>
    );
};
