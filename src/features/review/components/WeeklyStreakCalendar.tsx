import type { FC } from 'react';

import { Box } from '@/components/Box';
import { Row } from '@/components/Row';
import { useToday } from '@/hooks/useToday';

import { StreakDay } from './StreakDay';
import { WeekdayInitials } from './WeekdayInitials';
import { listWeekDates } from '../calendar';

interface WeeklyStreakCalendarProps {
    reviewDates: string[];
    isOnFeatured?: boolean;
}

export const WeeklyStreakCalendar: FC<WeeklyStreakCalendarProps> = ({
    reviewDates,
    isOnFeatured,
}) => {
    const today = useToday();
    return (
        <Box gap="xs" style={{ marginHorizontal: -4 }}>
            <Row>
                {listWeekDates(today).map((date) => (
                    <Box key={date.getDay()} flex={1} alignItems="center">
                        <StreakDay
                            variant={isOnFeatured ? 'featuredWeek' : 'week'}
                            date={date}
                            today={today}
                            reviewDates={reviewDates}
                        />
                    </Box>
                ))}
            </Row>
            <WeekdayInitials
                today={today}
                color={isOnFeatured ? 'onFeaturedMuted' : 'onSurfaceMuted'}
                todayColor={isOnFeatured ? 'onFeatured' : 'onSurface'}
            />
        </Box>
    );
};
