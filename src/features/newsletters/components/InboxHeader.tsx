import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { SectionLabel } from '@/components/SectionLabel';
import { useUser } from '@/hooks/useUser';

import { AddressPanel } from './AddressPanel';
import { HeldMailBanner } from './HeldMailBanner';
import { useNewsletterInbox } from '../hooks/useNewsletterInbox';

export const InboxHeader: FC<{ hasNewsletters: boolean }> = ({ hasNewsletters }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const user = useUser();
    const blockedSenderCount = useNewsletterInbox().data?.blockedSenders.length;
    return (
        <Box paddingHorizontal="xl" paddingTop="xs" gap="m">
            <AddressPanel address={user.inboxAddress} />
            {user.subscriptionStatus === 'lapsed' && <HeldMailBanner />}
            <ListSection>
                <ListRow
                    icon={Ban}
                    label={t('newsletters.blocked.title')}
                    value={blockedSenderCount ? String(blockedSenderCount) : undefined}
                    onPress={() => navigation.navigate('BlockedSenders')}
                />
            </ListSection>
            {hasNewsletters && (
                <Box paddingTop="m" paddingBottom="xs">
                    <SectionLabel>{t('newsletters.received')}</SectionLabel>
                </Box>
            )}
        </Box>
    );
};
