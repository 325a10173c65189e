import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { FeaturedPanel } from '@/components/FeaturedPanel';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import { type SourceName, SOURCES } from '../sources';

export const SourceHeader: FC<{ source: SourceName }> = ({ source }) => {
    const { t } = useTranslation();
    return (
        <FeaturedPanel flexDirection="row" alignItems="center" gap="l">
            <Box flex={1} gap="xs">
                <Text
                    variant="titleLarge"
                    color="onFeatured"
                    role="heading"
                    maxFontSizeMultiplier={1.4}
                >
                    {t(`imports.sources.${source}.heading`)}
                </Text>
                <Text variant="bodySmall" color="onFeaturedMuted">
                    {t(`imports.sources.${source}.summary`)}
                </Text>
            </Box>
            <Box
                padding="l"
                borderRadius="control"
                backgroundColor="brand"
                style={{ transform: [{ rotate: '8deg' }] }}
            >
                <Icon icon={SOURCES[source].icon} size={28} color="onBrand" />
            </Box>
        </FeaturedPanel>
    );
};
