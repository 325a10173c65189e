import Flame from 'lucide-react-native/icons/flame';
import { type FC, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Animated, { useSharedValue, withSpring } from 'react-native-reanimated';

import { Box } from '@/components/Box';
import { FeaturedPanel } from '@/components/FeaturedPanel';
import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';

import type { StreakWithDates } from '../../hooks/useStreak';
import { describeStreak } from '../../sessionSummary';
import { RingFigure } from '../RingFigure';
import { WeeklyStreakCalendar } from '../WeeklyStreakCalendar';

const NUMERAL_SPRING = { damping: 14, stiffness: 160, mass: 1 };

export const StreakRingPanel: FC<{ streak: StreakWithDates }> = ({ streak }) => {
    const { t } = useTranslation();
    const { fontScale } = useWindowDimensions();
    const scale = useSharedValue(0.6);
    useEffect(() => scale.set(withSpring(1, NUMERAL_SPRING)), [scale]);
    const { title, detail } = describeStreak(streak);

    return (
        <FeaturedPanel flexGrow={1} maxHeight={460 * fontScale} paddingTop="xxl" gap="l">
            <Box flexGrow={1} alignItems="center" justifyContent="center" gap="xxs">
                <ProgressRing fraction={1} diameter={164}>
                    <Icon icon={Flame} size={26} color="brand" isFilled />
                    <Animated.View style={{ transform: [{ scale }] }}>
                        <RingFigure value={streak.current} unit={t('review.summary.dayStreak')} />
                    </Animated.View>
                </ProgressRing>
                <Text
                    variant="titleLarge"
                    color="onFeatured"
                    textAlign="center"
                    marginTop="l"
                    maxFontSizeMultiplier={1.6}
                >
                    {title}
                </Text>
                <Text variant="bodySmall" color="onFeaturedMuted" textAlign="center">
                    {detail}
                </Text>
            </Box>
            <Box height={1} backgroundColor="featuredTrack" />
            <WeeklyStreakCalendar reviewDates={streak.reviewDates} isOnFeatured />
        </FeaturedPanel>
    );
};
