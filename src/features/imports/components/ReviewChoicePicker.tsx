import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { LabeledGroup } from '@/components/LabeledGroup';
import { OptionCard } from '@/components/OptionCard';
import { useUser } from '@/hooks/useUser';

import type { ReviewChoice } from '../types';

const CHOICES: ReviewChoice[] = ['gradual', 'tomorrow', 'none'];

interface ReviewChoicePickerProps {
    highlightCount: number;
    value: ReviewChoice;
    onChange: (choice: ReviewChoice) => void;
}

export const ReviewChoicePicker: FC<ReviewChoicePickerProps> = ({
    highlightCount,
    value,
    onChange,
}) => {
    const { t } = useTranslation();
    const { dailyCardCount } = useUser();
    const messageValues = { dailyCardCount, dayCount: Math.ceil(highlightCount / dailyCardCount) };
    const label = t('imports.preview.reviewLabel');
    return (
        <LabeledGroup label={label}>
            <Box role="radiogroup" aria-label={label} gap="s">
                {CHOICES.map((choice) => (
                    <OptionCard
                        key={choice}
                        title={t(`imports.reviewChoices.${choice}.title`)}
                        detail={t(`imports.reviewChoices.${choice}.detail`, messageValues)}
                        isSelected={choice === value}
                        onSelect={() => onChange(choice)}
                    />
                ))}
            </Box>
        </LabeledGroup>
    );
};
