import type { FC, ReactNode } from 'react';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { ColorName } from '@/theme/theme';

import { ActionButton, type ActionButtonProps } from './ActionButton';
import { Box } from './Box';
import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';

const TONE_COLORS = {
    neutral: { background: 'surfaceVariant', icon: 'onSurfaceVariant' },
    accent: { background: 'accentContainer', icon: 'accent' },
    success: { background: 'successContainer', icon: 'success' },
    error: { background: 'errorContainer', icon: 'error' },
} satisfies Record<string, Record<string, ColorName>>;

const REGULAR_LAYOUT = { circleSize: 88, iconSize: 36, gap: 'xxl', paddingVertical: 'xl' } as const;
const COMPACT_LAYOUT = { circleSize: 56, iconSize: 26, gap: 'l', paddingVertical: 's' } as const;

interface StatusViewProps {
    title: string;
    message: string;
    icon?: LucideIcon;
    tone?: keyof typeof TONE_COLORS;
    /** Replaces the icon. */
    illustration?: ReactNode;
    /** The first is filled and the others are tonal. */
    actions?: ActionButtonProps[];
}

/** An empty, error or permission state, centered in the free height. */
export const StatusView: FC<StatusViewProps> = ({
    title,
    message,
    icon,
    tone = 'accent',
    illustration,
    actions = [],
}) => {
    const { circleSize, iconSize, gap, paddingVertical } = useIsNarrowLayout()
        ? COMPACT_LAYOUT
        : REGULAR_LAYOUT;
    return (
        <Box
            flexGrow={1}
            alignItems="center"
            justifyContent="center"
            paddingHorizontal="xl"
            paddingVertical={paddingVertical}
            gap={gap}
        >
            {illustration}
            {icon && (
                <Box
                    width={circleSize}
                    height={circleSize}
                    borderRadius="round"
                    backgroundColor={TONE_COLORS[tone].background}
                    alignItems="center"
                    justifyContent="center"
                >
                    <Icon
                        icon={icon}
                        size={iconSize}
                        color={TONE_COLORS[tone].icon}
                        strokeWidth={1.8}
                    />
                </Box>
            )}
            <Box gap="s" maxWidth={320}>
                <Text
                    variant="headline"
                    role="heading"
                    textAlign="center"
                    maxFontSizeMultiplier={1.4}
                >
                    {title}
                </Text>
                <Text color="onSurfaceVariant" textAlign="center">
                    {message}
                </Text>
            </Box>
            {actions.length > 0 && (
                <Box width="100%" maxWidth={286} gap="m">
                    {actions.map((action, index) => (
                        <ActionButton
                            key={action.label}
                            variant={index === 0 ? 'filled' : 'tonal'}
                            {...action}
                        />
                    ))}
                </Box>
            )}
        </Box>
    );
};
