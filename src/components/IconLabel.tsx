import type { FC } from 'react';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ColorName } from '@/theme/theme';

import { Icon, type LucideIcon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface IconLabelProps {
    icon: LucideIcon;
    label: string;
    iconColor?: ColorName;
    variant?: 'labelSmall' | 'bodySmall';
}

/** One line of metadata after an inline icon. */
export const IconLabel: FC<IconLabelProps> = ({
    icon,
    label,
    iconColor = 'onSurfaceMuted',
    variant = 'labelSmall',
}) => {
    const lineCount = useIsLargeText() ? 2 : 1;
    return (
        <Row gap="xs" flexShrink={1}>
            <Icon icon={icon} size={14} color={iconColor} />
            <Text
                variant={variant}
                color="onSurfaceMuted"
                numberOfLines={lineCount}
                maxFontSizeMultiplier={1.6}
                flexShrink={1}
            >
                {label}
            </Text>
        </Row>
    );
};
