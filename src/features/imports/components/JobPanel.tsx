import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { FeaturedPanel } from '@/components/FeaturedPanel';
import { Icon, type LucideIcon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';

const STATE_FRACTIONS = { uploaded: 0.15, parsing: 0.4, importing: 0.75, done: 1 };

export type ProgressState = keyof typeof STATE_FRACTIONS;

interface JobPanelProps {
    state: ProgressState;
    icon: LucideIcon;
    title: string;
    detail: string;
}

/** A ring that is labeled with the job's state and fills as the job moves through its states. */
export const JobPanel: FC<JobPanelProps> = ({ state, icon, title, detail }) => {
    const { t } = useTranslation();
    return (
        <FeaturedPanel
            accessible
            aria-live="polite"
            alignItems="center"
            gap="l"
            paddingVertical="xxl"
        >
            <ProgressRing fraction={STATE_FRACTIONS[state]} diameter={132}>
                <Icon icon={icon} size={32} color="onFeatured" />
                <Text variant="overline" color="brand" marginTop="xs" maxFontSizeMultiplier={1.2}>
                    {t(`imports.states.${state}`)}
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
};
