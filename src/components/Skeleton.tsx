import { type FC, type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withRepeat,
    withSequence,
    withTiming,
} from 'react-native-reanimated';

const APPEARANCE_DELAY_MS = 150;
const PULSE_PERIOD_MS = 1200;

/** Pulses placeholder shapes, after a delay that keeps a fast load from flashing them. */
export const Skeleton: FC<PropsWithChildren> = ({ children }) => {
    const { t } = useTranslation();
    const opacity = useSharedValue(0);
    const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        const pulse = withRepeat(withTiming(0.55, { duration: PULSE_PERIOD_MS / 2 }), -1, true);
        opacity.set(
            withDelay(APPEARANCE_DELAY_MS, withSequence(withTiming(1, { duration: 120 }), pulse)),
        );
    }, [opacity]);

    return (
        <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
            {children}
        </Animated.View>
    );
};
