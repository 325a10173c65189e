import type { LucideIcon } from 'lucide-react-native';
import type { FC } from 'react';

import { type ColorName, useAppTheme } from '@/theme/theme';

import { Box } from './Box';

export type { LucideIcon };

interface IconProps {
    icon: LucideIcon;
    size?: number;
    color?: ColorName;
    strokeWidth?: number;
    isFilled?: boolean;
}

export const Icon: FC<IconProps> = ({
    icon: Glyph,
    size = 20,
    color = 'onSurface',
    strokeWidth = 1.9,
    isFilled,
}) => {
    const value = useAppTheme().colors[color];
    return (
        <Box aria-hidden>
            <Glyph
                size={size}
                color={value}
                fill={isFilled ? value : 'none'}
                strokeWidth={strokeWidth}
            />
        </Box>
    );
};
