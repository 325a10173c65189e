import type { FC, ReactNode } from 'react';

import type { ColorName } from '@/theme/theme';

import { Box } from './Box';
import { Icon, type LucideIcon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const TONE_COLORS = {
    neutral: { background: 'surfaceVariant', title: 'onSurface' },
    accent: { background: 'accentContainer', title: 'accent' },
    error: { background: 'errorContainer', title: 'error' },
} satisfies Record<string, Record<string, ColorName>>;

interface InlineBannerProps {
    icon: LucideIcon;
    title: string;
    detail?: string;
    tone?: keyof typeof TONE_COLORS;
    trailing?: ReactNode;
}

export const InlineBanner: FC<InlineBannerProps> = ({
    icon,
    title,
    detail,
    tone = 'neutral',
    trailing,
}) => (
    <Row
        role={tone === 'error' ? 'alert' : 'status'}
        paddingLeft="l"
        paddingRight={trailing ? 's' : 'l'}
        gap="m"
        borderRadius="control"
        backgroundColor={TONE_COLORS[tone].background}
    >
        <Icon icon={icon} color={TONE_COLORS[tone].title} />
        <Box flex={1} paddingVertical="m">
            <Text variant="labelMedium" color={TONE_COLORS[tone].title}>
                {title}
            </Text>
            {detail ? (
                <Text variant="bodySmall" color="onSurfaceVariant">
                    {detail}
                </Text>
            ) : null}
        </Box>
        {trailing}
    </Row>
);
