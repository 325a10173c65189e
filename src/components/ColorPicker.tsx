import Check from 'lucide-react-native/icons/check';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { HighlightColor } from '@/services/api/types';
import { playHaptic } from '@/services/haptics';
import { HIGHLIGHT_COLORS } from '@/theme/highlightColors';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { Box } from './Box';
import { Icon } from './Icon';
import { PressableBox } from './PressableBox';
import { Row } from './Row';

const COLORS = Object.keys(HIGHLIGHT_COLORS) as HighlightColor[];

interface ColorPickerProps {
    value: HighlightColor;
    onChange: (color: HighlightColor) => void;
}

export const ColorPicker: FC<ColorPickerProps> = ({ value, onChange }) => {
    const { t } = useTranslation();
    const handleSelect = (color: HighlightColor): void => {
        playHaptic('selection');
        onChange(color);
    };
    return (
        <Row role="radiogroup">
            {COLORS.map((color) => (
                <PressableBox
                    key={color}
                    role="radio"
                    aria-label={t(`common.colors.${color}`)}
                    aria-checked={color === value}
                    onPress={() => handleSelect(color)}
                    width={MIN_TOUCH_SIZE}
                    height={MIN_TOUCH_SIZE}
                    padding="s"
                >
                    <Box
                        flex={1}
                        borderRadius="round"
                        backgroundColor={HIGHLIGHT_COLORS[color].swatch}
                        alignItems="center"
                        justifyContent="center"
                    >
                        {color === value && (
                            <Icon icon={Check} size={16} color="onBrand" strokeWidth={2.2} />
                        )}
                    </Box>
                </PressableBox>
            ))}
        </Row>
    );
};
