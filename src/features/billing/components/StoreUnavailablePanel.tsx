import Mail from 'lucide-react-native/icons/mail';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { Box } from '@/components/Box';
import { SurfacePanel } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { useConfiguration } from '@/hooks/useConfiguration';

/** Replaces the plans where there is no store, and offers the operator's contact address. */
export const StoreUnavailablePanel: FC = () => {
    const { t } = useTranslation();
    const email = useConfiguration()?.contactEmail;
    const handleContact = (): Promise<void> =>
        Linking.openURL(`mailto:${email}`).catch(() =>
            showErrorToast(t('billing.unavailable.noMailApp')),
        );

    return (
        <SurfacePanel gap="l">
            <Box gap="xs">
                <Text variant="titleMedium">{t('billing.unavailable.title')}</Text>
                <Text selectable color="onSurfaceVariant">
                    {email
                        ? t('billing.unavailable.contactMessage', { email })
                        : t('billing.unavailable.message')}
                </Text>
            </Box>
            {email ? (
                <ActionButton
                    icon={Mail}
                    label={t('billing.unavailable.contact')}
                    onPress={handleContact}
                />
            ) : null}
        </SurfacePanel>
    );
};
