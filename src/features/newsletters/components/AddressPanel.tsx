import Copy from 'lucide-react-native/icons/copy';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { Box } from '@/components/Box';
import { copyTextWithToast } from '@/components/copyText';
import { FeaturedPanel } from '@/components/FeaturedPanel';
import { Text } from '@/components/Text';

import { splitAddress } from '../splitAddress';

export const AddressPanel: FC<{ address: string }> = ({ address }) => {
    const { t } = useTranslation();
    const { localPart, domainPart } = splitAddress(address);

    return (
        <FeaturedPanel gap="l">
            <Box gap="s">
                <Text variant="overline" color="brand" role="heading">
                    {t('newsletters.address.label')}
                </Text>
                <Box accessible aria-label={address}>
                    <Text variant="titleLarge" color="onFeatured" maxFontSizeMultiplier={1.4}>
                        {localPart}
                    </Text>
                    <Text variant="titleLarge" color="onFeaturedMuted" maxFontSizeMultiplier={1.4}>
                        {domainPart}
                    </Text>
                </Box>
                <Text variant="bodySmall" color="onFeaturedMuted">
                    {t('newsletters.address.hint')}
                </Text>
            </Box>
            <ActionButton
                isCompact
                variant="brand"
                icon={Copy}
                label={t('newsletters.address.copy')}
                onPress={() => copyTextWithToast(address, t('newsletters.address.copied'))}
            />
        </FeaturedPanel>
    );
};
