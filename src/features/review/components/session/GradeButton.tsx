import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { PressableBox } from '@/components/PressableBox';
import { Text } from '@/components/Text';
import type { Grade } from '@/services/api/types';

import { GRADE_COLORS } from '../../gradeColors';
import { useKeyboardShortcut } from '../../hooks/useKeyboardShortcut';

interface GradeButtonProps {
    grade: Grade;
    detail: string;
    shortcutKey: string;
    onPress: () => void;
}

export const GradeButton: FC<GradeButtonProps> = ({ grade, detail, shortcutKey, onPress }) => {
    const { t } = useTranslation();
    useKeyboardShortcut(shortcutKey, onPress);
    const { text, container } = GRADE_COLORS[grade];
    const label = t(`review.grades.${grade}`);
    return (
        <PressableBox
            aria-label={t('review.session.gradeLabel', { grade: label, detail })}
            onPress={onPress}
            flex={1}
            alignItems="center"
            justifyContent="center"
            gap="xxs"
            borderRadius="control"
            backgroundColor={container}
        >
            <Text variant="labelLarge" color={text} maxFontSizeMultiplier={1.4}>
                {label}
            </Text>
            <Text variant="labelSmall" color={text} textAlign="center" maxFontSizeMultiplier={1.3}>
                {detail}
            </Text>
        </PressableBox>
    );
};
