import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { SHADOWS } from '@/theme/theme';

import { GRADE_COLORS } from '../../gradeColors';
import { SWIPE_DISTANCE, type SwipeGrade } from '../../swipe';

const SOURCE_LINE_CLEARANCE = 76;

interface SwipeLabelProps {
    grade: SwipeGrade;
    dragDistance: SharedValue<number>;
}

/** A border and label that fade in over a card as it is dragged toward `grade`. */
export const SwipeLabel: FC<SwipeLabelProps> = ({ grade, dragDistance }) => {
    const { t } = useTranslation();
    const { text, container } = GRADE_COLORS[grade];
    const fullDistance = grade === 'good' ? SWIPE_DISTANCE : -SWIPE_DISTANCE;
    const opacityStyle = useAnimatedStyle(() => ({
        opacity: clamp(dragDistance.get() / fullDistance, 0, 1),
    }));
    return (
        <Animated.View
            aria-hidden
            style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, opacityStyle]}
        >
            <Box
                flex={1}
                padding="xl"
                alignItems={grade === 'good' ? 'flex-start' : 'flex-end'}
                borderRadius="featured"
                borderWidth={2}
                borderColor={text}
            >
                <Box
                    top={SOURCE_LINE_CLEARANCE}
                    paddingHorizontal="xxl"
                    paddingVertical="m"
                    borderRadius="control"
                    backgroundColor={container}
                    style={SHADOWS.level2}
                >
                    <Text variant="titleLarge" color={text} maxFontSizeMultiplier={1.4}>
                        {t(`review.grades.${grade}`)}
                    </Text>
                </Box>
            </Box>
        </Animated.View>
    );
};
