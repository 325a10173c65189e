import { isSameDay } from 'date-fns/isSameDay';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import Minus from 'lucide-react-native/icons/minus';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Icon, type LucideIcon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatLongDate } from '@/i18n/formatDate';
import type { ColorName } from '@/theme/theme';
import { formatLocalDate } from '@/utils/localDay';

/** A day is `untracked` if it is in the future or before the first review. */
type DayStatus = 'reviewed' | 'reviewedToday' | 'pendingToday' | 'missed' | 'untracked';

interface DayStyle {
    content: ColorName;
    fill?: ColorName;
    border?: ColorName;
    /** Replaces the day of the month. */
    icon?: LucideIcon;
}

const WEEK_STYLES: Record<DayStatus, DayStyle> = {
    reviewed: { icon: Check, content: 'accent', fill: 'accentContainer' },
    reviewedToday: { icon: Flame, content: 'onAccent', fill: 'accent' },
    pendingToday: { content: 'accent', border: 'accent' },
    missed: { icon: Minus, content: 'onSurfaceMuted', fill: 'surfaceVariant' },
    untracked: { content: 'onSurfaceMuted', border: 'outlineVariant' },
};

const DAY_STYLES: Record<'week' | 'featuredWeek' | 'month', Record<DayStatus, DayStyle>> = {
    week: WEEK_STYLES,
    featuredWeek: {
        reviewed: { icon: Check, content: 'brand', fill: 'featuredTrack' },
        reviewedToday: { icon: Flame, content: 'onBrand', fill: 'brand' },
        pendingToday: { content: 'brand', border: 'brand' },
        missed: { icon: Minus, content: 'onFeaturedMuted', fill: 'featuredTrack' },
        untracked: { content: 'onFeaturedMuted', border: 'featuredTrack' },
    },
    month: {
        ...WEEK_STYLES,
        missed: { content: 'onSurfaceVariant' },
        untracked: { content: 'onSurfaceMuted' },
    },
};

interface StreakDayProps {
    date: Date;
    today: Date;
    reviewDates: string[];
    variant: keyof typeof DAY_STYLES;
}

/** One circle of a streak calendar. */
export const StreakDay: FC<StreakDayProps> = ({ date, today, reviewDates, variant }) => {
    const { t } = useTranslation();
    const status = getDayStatus(date, today, reviewDates);
    const { icon, content, fill, border } = DAY_STYLES[variant][status];
    return (
        <Box
            accessible
            role="img"
            aria-label={t(`review.streak.day.${status}`, { date: formatLongDate(date) })}
            width="94%"
            maxWidth={36}
            aspectRatio={1}
            borderRadius="round"
            borderWidth={status === 'pendingToday' ? 2 : 1}
            borderColor={border ?? fill ?? 'transparent'}
            backgroundColor={fill}
            alignItems="center"
            justifyContent="center"
        >
            {icon ? (
                <Icon
                    icon={icon}
                    size={16}
                    color={content}
                    strokeWidth={2.2}
                    isFilled={icon === Flame}
                />
            ) : (
                <Text variant="labelSmall" color={content} maxFontSizeMultiplier={1.3}>
                    {date.getDate()}
                </Text>
            )}
        </Box>
    );
};

function getDayStatus(date: Date, today: Date, reviewDates: string[]): DayStatus {
    const localDate = formatLocalDate(date);
    const [firstReviewDate = localDate] = reviewDates;
    const isReviewed = reviewDates.includes(localDate);
    if (isSameDay(date, today)) return isReviewed ? 'reviewedToday' : 'pendingToday';
    if (isReviewed) return 'reviewed';
    return date < today && localDate > firstReviewDate ? 'missed' : 'untracked';
}
