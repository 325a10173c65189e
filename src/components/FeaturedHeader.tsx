import type { FC } from 'react';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { Box } from './Box';
import { FeaturedPanel } from './FeaturedPanel';
import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';

interface FeaturedHeaderProps {
    icon: LucideIcon;
    title: string;
    detail: string;
}

export const FeaturedHeader: FC<FeaturedHeaderProps> = ({ icon, title, detail }) => {
    const isNarrow = useIsNarrowLayout();
    return (
        <FeaturedPanel flexDirection="row" alignItems="center" gap="l">
            <Box flex={1} gap="xs">
                <Text
                    variant="titleLarge"
                    color="onFeatured"
                    role="heading"
                    maxFontSizeMultiplier={1.7}
                >
                    {title}
                </Text>
                <Text variant="bodySmall" color="onFeaturedMuted">
                    {detail}
                </Text>
            </Box>
            {!isNarrow && (
                <Box
                    padding="l"
                    borderRadius="control"
                    backgroundColor="brand"
                    style={{ transform: [{ rotate: '8deg' }] }}
                >
                    <Icon icon={icon} size={28} color="onBrand" />
                </Box>
            )}
        </FeaturedPanel>
    );
};
