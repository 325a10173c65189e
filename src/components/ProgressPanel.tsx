import type { FC } from 'react';

import { Box } from './Box';
import { FeaturedPanel } from './FeaturedPanel';
import { Icon, type LucideIcon } from './Icon';
import { ProgressRing } from './ProgressRing';
import { Text } from './Text';

interface ProgressPanelProps {
    fraction: number;
    icon: LucideIcon;
    ringLabel: string;
    title: string;
    detail: string;
}

/** The progress or result of a job that runs on the server. */
export const ProgressPanel: FC<ProgressPanelProps> = ({
    fraction,
    icon,
    ringLabel,
    title,
    detail,
}) => (
    <FeaturedPanel accessible aria-live="polite" alignItems="center" gap="l" paddingVertical="xxl">
        <ProgressRing fraction={fraction} diameter={132}>
            <Icon icon={icon} size={32} color="onFeatured" />
            <Text variant="overline" color="brand" marginTop="xs" maxFontSizeMultiplier={1.2}>
                {ringLabel}
            </Text>
        </ProgressRing>
        <Box gap="xs">
            <Text
                variant="headline"
                color="onFeatured"
                textAlign="center"
                maxFontSizeMultiplier={1.4}
            >
                {title}
            </Text>
            <Text color="onFeaturedMuted" textAlign="center">
                {detail}
            </Text>
        </Box>
    </FeaturedPanel>
);
