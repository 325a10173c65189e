import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import type { Grade } from '@/services/api/types';

import { GRADE_COLORS } from '../gradeColors';

export const GradeBadge: FC<{ grade: Grade }> = ({ grade }) => {
    const { t } = useTranslation();
    return (
        <Box
            minWidth={68}
            padding="s"
            borderRadius="medium"
            backgroundColor={GRADE_COLORS[grade].container}
        >
            <Text
                variant="labelMedium"
                color={GRADE_COLORS[grade].text}
                textAlign="center"
                maxFontSizeMultiplier={1.3}
            >
                {t(`review.grades.${grade}`)}
            </Text>
        </Box>
    );
};
