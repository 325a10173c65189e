import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { Grade } from '@/services/api/types';

import { GradeButton } from './GradeButton';
import { RevealButton } from './RevealButton';
import { describeInterval } from '../../describeSchedule';
import { computeNextInterval, GRADES, type Schedule } from '../../scheduling';
import { FadeInView } from '../FadeInView';

interface AnswerControlsProps {
    /** Null in practice, where a grade stores no interval. */
    schedule: Schedule | null;
    isHidden: boolean;
    /** Ignores touches without looking disabled. */
    isLocked: boolean;
    onReveal: () => void;
    onGrade: (grade: Grade) => void;
}

/** The four grades, or the button that reveals a hidden phrase first. */
export const AnswerControls: FC<AnswerControlsProps> = ({
    schedule,
    isHidden,
    isLocked,
    onReveal,
    onGrade,
}) => {
    const { t } = useTranslation();
    const describeGrade = (grade: Grade): string =>
        schedule
            ? describeInterval(computeNextInterval(schedule, grade))
            : t(`review.practice.gradeDetails.${grade}`);

    return (
        <Box gap="m" style={{ pointerEvents: isLocked ? 'none' : 'auto' }}>
            <Text
                variant="bodySmall"
                color="onSurfaceMuted"
                textAlign="center"
                maxFontSizeMultiplier={1.3}
            >
                {t(isHidden ? 'review.session.recallPrompt' : 'review.session.gradePrompt')}
            </Text>
            <FadeInView key={isHidden ? 'reveal' : 'grades'}>
                <Row minHeight={68} alignItems="stretch" gap="s">
                    {isHidden ? (
                        <RevealButton onPress={onReveal} />
                    ) : (
                        GRADES.map((grade, index) => (
                            <GradeButton
                                key={grade}
                                grade={grade}
                                detail={describeGrade(grade)}
                                shortcutKey={String(index + 1)}
                                onPress={() => onGrade(grade)}
                            />
                        ))
                    )}
                </Row>
            </FadeInView>
        </Box>
    );
};
