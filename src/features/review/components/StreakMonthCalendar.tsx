import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { SurfacePanel } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useToday';
import { formatMonth } from '@/i18n/formatDate';
import { formatLocalDate } from '@/utils/localDay';

import { WeekdayInitials } from './WeekdayInitials';
import { listMonthWeeks } from '../calendar';
import { StreakDay } from './StreakDay';
import { useStreak } from '../hooks/useStreak';

/** A panel with the reviewed days of one month, from the first review up to today. */
export const StreakMonthCalendar: FC = () => {
    const { t } = useTranslation();
    const today = useToday();
    const streak = useStreak();
    const [monthOffset, setMonthOffset] = useState(0);
    if (!streak) return null;

    const { reviewDates, longest } = streak;
    const month = addMonths(startOfMonth(today), monthOffset);
    const weeks = listMonthWeeks(month);
    const reviewedDayCount = weeks
        .flat()
        .filter(
            (date) => isSameMonth(date, month) && reviewDates.includes(formatLocalDate(date)),
        ).length;
    const [firstReviewDate = formatLocalDate(today)] = reviewDates;

    return (
        <SurfacePanel gap="s">
            <Row>
                <Box flex={1}>
                    <Text variant="titleMedium" role="heading">
                        {formatMonth(month)}
                    </Text>
                    <Text variant="bodySmall" color="onSurfaceMuted">
                        {t('review.streak.monthDetail', { count: reviewedDayCount, longest })}
                    </Text>
                </Box>
                <IconButton
                    icon={ChevronLeft}
                    label={t('review.streak.previousMonth')}
                    isDisabled={firstReviewDate >= formatLocalDate(month)}
                    onPress={() => setMonthOffset(monthOffset - 1)}
                />
                <IconButton
                    icon={ChevronRight}
                    label={t('review.streak.nextMonth')}
                    isDisabled={monthOffset === 0}
                    onPress={() => setMonthOffset(monthOffset + 1)}
                />
            </Row>
            <WeekdayInitials today={today} />
            {weeks.map((dates, weekIndex) => (
                <Row key={weekIndex}>
                    {dates.map((date) => (
                        <Box key={date.getDay()} flex={1} alignItems="center">
                            {isSameMonth(date, month) && (
                                <StreakDay
                                    variant="month"
                                    date={date}
                                    today={today}
                                    reviewDates={reviewDates}
                                />
                            )}
                        </Box>
                    ))}
                </Row>
            ))}
        </SurfacePanel>
    );
};
