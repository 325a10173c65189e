import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { ModalSheet } from '@/components/ModalSheet';
import { PressableBox } from '@/components/PressableBox';
import { Row } from '@/components/Row';
import { SurfacePanel } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { useStreak } from '../../hooks/useStreak';
import { StreakMonthCalendar } from '../StreakMonthCalendar';
import { WeeklyStreakCalendar } from '../WeeklyStreakCalendar';

/** The streak and its current week, with a button that opens the month calendar. */
export const StreakPanel: FC = () => {
    const { t } = useTranslation();
    const streak = useStreak();
    const [isCalendarOpen, setIsCalendarOpen] = useState(false);
    if (!streak) return null;

    const title = t('review.streak.title', { count: streak.current });
    return (
        <SurfacePanel paddingTop="xs">
            <Row justifyContent="space-between" flexWrap="wrap" columnGap="m">
                <Text variant="titleMedium" role="heading" paddingVertical="m">
                    {title}
                </Text>
                {streak.longest > 0 && (
                    <PressableBox
                        aria-label={t('review.streak.openCalendar', { count: streak.longest })}
                        onPress={() => setIsCalendarOpen(true)}
                        minHeight={MIN_TOUCH_SIZE}
                        flexDirection="row"
                        alignItems="center"
                        gap="s"
                    >
                        <Text variant="bodySmall" color="onSurfaceMuted">
                            {t('review.streak.longest', { count: streak.longest })}
                        </Text>
                        <Icon icon={CalendarDays} size={18} color="accent" />
                    </PressableBox>
                )}
            </Row>
            <WeeklyStreakCalendar reviewDates={streak.reviewDates} />
            <ModalSheet
                title={title}
                isOpen={isCalendarOpen}
                onClose={() => setIsCalendarOpen(false)}
            >
                <StreakMonthCalendar />
            </ModalSheet>
        </SurfacePanel>
    );
};
