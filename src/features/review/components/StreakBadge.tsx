import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { PressableBox } from '@/components/PressableBox';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { useStreak } from '../hooks/useStreak';

/** The current streak, for a title bar. It opens Stats and is hidden at 0. */
export const StreakBadge: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dayCount = useStreak()?.current ?? 0;
    if (dayCount === 0) return null;
    return (
        <PressableBox
            aria-label={t('review.streak.openStats', { count: dayCount })}
            onPress={() => navigation.navigate('Stats')}
            minHeight={MIN_TOUCH_SIZE}
            justifyContent="center"
        >
            <Row
                minHeight={36}
                paddingHorizontal="m"
                gap="xs"
                borderRadius="round"
                backgroundColor="accentContainer"
            >
                <Icon icon={Flame} size={16} color="accent" isFilled />
                <Text variant="labelLarge" color="accent" maxFontSizeMultiplier={1.4}>
                    {dayCount}
                </Text>
            </Row>
        </PressableBox>
    );
};
