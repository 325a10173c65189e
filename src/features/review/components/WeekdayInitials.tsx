import { isSameDay } from 'date-fns/isSameDay';
import type { FC } from 'react';

import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatWeekday } from '@/i18n/formatDate';
import type { ColorName } from '@/theme/theme';
import { FONTS } from '@/theme/typography';

import { listWeekDates } from '../calendar';

interface WeekdayInitialsProps {
    today: Date;
    color?: ColorName;
    /** Emphasizes the weekday of `today`. */
    todayColor?: ColorName;
}

/** The column labels of a calendar. Screen readers skip them: each day names its weekday. */
export const WeekdayInitials: FC<WeekdayInitialsProps> = ({
    today,
    color = 'onSurfaceMuted',
    todayColor,
}) => (
    <Row aria-hidden>
        {listWeekDates(today).map((date) => {
            const isEmphasized = todayColor !== undefined && isSameDay(date, today);
            return (
                <Text
                    key={date.getDay()}
                    variant="labelSmall"
                    color={isEmphasized ? todayColor : color}
                    fontFamily={isEmphasized ? FONTS.sansSemiBold : FONTS.sansMedium}
                    flex={1}
                    textAlign="center"
                    maxFontSizeMultiplier={1.4}
                >
                    {formatWeekday(date, 'narrow')}
                </Text>
            );
        })}
    </Row>
);
