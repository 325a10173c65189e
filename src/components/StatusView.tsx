import type { FC, ReactNode } from 'react';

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
}) => (
    <Box flexGrow={1} alignItems="center" justifyContent="center" padding="xl" gap="xxl">
        {illustration}
        {icon && (
            <Box
                width={88}
                height={88}
                borderRadius="round"
                backgroundColor={TONE_COLORS[tone].background}
                alignItems="center"
                justifyContent="center"
            >
                <Icon icon={icon} size={36} color={TONE_COLORS[tone].icon} strokeWidth={1.8} />
            </Box>
        )}
        <Box gap="s" maxWidth={320}>
            <Text variant="headline" role="heading" textAlign="center" maxFontSizeMultiplier={1.4}>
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
