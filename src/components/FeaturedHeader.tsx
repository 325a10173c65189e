import type { FC } from 'react';

import { Box } from './Box';
import { FeaturedPanel } from './FeaturedPanel';
import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';

interface FeaturedHeaderProps {
    icon: LucideIcon;
    title: string;
    detail: string;
}

export const FeaturedHeader: FC<FeaturedHeaderProps> = ({ icon, title, detail }) => (
    <FeaturedPanel flexDirection="row" alignItems="center" gap="l">
        <Box flex={1} gap="xs">
            <Text
                variant="titleLarge"
                color="onFeatured"
                role="heading"
                maxFontSizeMultiplier={1.4}
            >
                {title}
            </Text>
            <Text variant="bodySmall" color="onFeaturedMuted">
                {detail}
            </Text>
        </Box>
        <Box
            padding="l"
            borderRadius="control"
            backgroundColor="brand"
            style={{ transform: [{ rotate: '8deg' }] }}
        >
            <Icon icon={icon} size={28} color="onBrand" />
        </Box>
    </FeaturedPanel>
);
