import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { PanelHeader } from '@/components/PanelHeader';
import { Row } from '@/components/Row';
import { SurfacePanel } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';

import { GRADE_COLORS } from '../../gradeColors';
import type { GradeEntry } from '../../repositories/reviewLogRepository';
import { GRADES } from '../../scheduling';
import { measureReviewMinutes } from '../../sessionSummary';

interface GradeBreakdownPanelProps {
    grades: GradeEntry[];
    isPractice: boolean;
    tomorrowCount: number | undefined;
}

export const GradeBreakdownPanel: FC<GradeBreakdownPanelProps> = ({
    grades,
    isPractice,
    tomorrowCount,
}) => {
    const { t } = useTranslation();
    const titleKey = isPractice ? 'review.summary.practiceCount' : 'review.summary.reviewCount';
    const gradeCounts = GRADES.map((grade) => ({
        label: t(`review.grades.${grade}`),
        colors: GRADE_COLORS[grade],
        count: grades.filter((entry) => entry.grade === grade).length,
    }));

    return (
        <SurfacePanel gap="m">
            <PanelHeader
                title={t(titleKey, { count: grades.length })}
                detail={t('review.summary.duration', { count: measureReviewMinutes(grades) })}
            />
            <Row aria-hidden gap="xxs" borderRadius="round" overflow="hidden">
                {gradeCounts
                    .filter(({ count }) => count > 0)
                    .map(({ label, colors, count }) => (
                        <Box
                            key={label}
                            flex={count}
                            height={10}
                            borderRadius="extraSmall"
                            backgroundColor={colors.swatch}
                        />
                    ))}
            </Row>
            <Row gap="s">
                {gradeCounts.map(({ label, colors, count }) => (
                    <Box
                        key={label}
                        accessible
                        role="figure"
                        aria-label={t('review.summary.gradeCount', { grade: label, count })}
                        flex={1}
                        paddingVertical="m"
                        alignItems="center"
                        borderRadius="control"
                        backgroundColor={colors.container}
                    >
                        <Text variant="titleLarge" color={colors.text} maxFontSizeMultiplier={1.4}>
                            {count}
                        </Text>
                        <Text variant="labelSmall" color={colors.text} maxFontSizeMultiplier={1.4}>
                            {label}
                        </Text>
                    </Box>
                ))}
            </Row>
            {tomorrowCount !== undefined && (
                <Row paddingTop="m" gap="s" borderTopWidth={1} borderColor="outlineVariant">
                    <Icon icon={CalendarClock} size={16} color="onSurfaceVariant" />
                    <Text variant="bodySmall" color="onSurfaceVariant" flexShrink={1}>
                        {t('review.summary.dueTomorrow', { count: tomorrowCount })}
                    </Text>
                </Row>
            )}
        </SurfacePanel>
    );
};
