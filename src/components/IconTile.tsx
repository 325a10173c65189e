import type { FC } from 'react';

import type { ColorName } from '@/theme/theme';

import { Box } from './Box';
import { Icon, type LucideIcon } from './Icon';

interface IconTileProps {
    icon: LucideIcon;
    size?: 32 | 40;
    color?: ColorName;
    backgroundColor?: ColorName;
}

export const IconTile: FC<IconTileProps> = ({
    icon,
    size = 32,
    color,
    backgroundColor = 'surfaceVariant',
}) => (
    <Box
        width={size}
        height={size}
        borderRadius={size === 32 ? 'small' : 'medium'}
        backgroundColor={backgroundColor}
        alignItems="center"
        justifyContent="center"
    >
        <Icon icon={icon} size={size === 32 ? 18 : 20} color={color} />
    </Box>
);
