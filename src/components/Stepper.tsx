import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/services/haptics';

import { Box } from './Box';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface StepperProps {
    /** Names the value in the labels of the two buttons. */
    label: string;
    value: number;
    min: number;
    max: number;
    step?: number;
    onChange: (value: number) => void;
}

export const Stepper: FC<StepperProps> = ({ label, value, min, max, step = 1, onChange }) => {
    const { t } = useTranslation();
    const handleStep = (difference: number): void => {
        playHaptic('selection');
        onChange(Math.min(max, Math.max(min, value + difference)));
    };
    return (
        <Row>
            <Box
                position="absolute"
                top={4}
                bottom={4}
                left={0}
                right={0}
                borderRadius="round"
                backgroundColor="surfaceVariant"
            />
            <IconButton
                icon={Minus}
                iconSize={16}
                label={t('common.decrease', { label })}
                isDisabled={value <= min}
                onPress={() => handleStep(-step)}
            />
            <Text
                variant="labelLarge"
                aria-live="polite"
                minWidth={20}
                textAlign="center"
                maxFontSizeMultiplier={1.4}
            >
                {value}
            </Text>
            <IconButton
                icon={Plus}
                iconSize={16}
                label={t('common.increase', { label })}
                isDisabled={value >= max}
                onPress={() => handleStep(step)}
            />
        </Row>
    );
};
