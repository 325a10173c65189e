import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/ListSection';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { TopAppBar } from '@/components/TopAppBar';
import { DeleteAccountRow } from '@/features/auth/components/DeleteAccountRow';
import { SignOutRow } from '@/features/auth/components/SignOutRow';
import { SubscriptionRow } from '@/features/billing/components/SubscriptionRow';
import { PushNotice } from '@/features/reminders/components/PushNotice';
import { CustomInstructionsRow } from '@/features/search/components/CustomInstructionsRow';
import { ApiTokensRow } from '@/features/tokens/components/ApiTokensRow';

import { DailyReviewSection } from '../components/DailyReviewSection';
import { OfflineSection } from '../components/OfflineSection';
import { ThemeRow } from '../components/ThemeRow';

export const SettingsScreen: FC = () => {
    const { t } = useTranslation();
    return (
        <Screen>
            <TopAppBar title={t('settings.title')} />
            <ScrollBody>
                <DailyReviewSection />
                <PushNotice />
                <OfflineSection />
                <ListSection title={t('settings.appearance')}>
                    <ThemeRow />
                </ListSection>
                <ListSection title={t('settings.aiAndApi')}>
                    <CustomInstructionsRow />
                    <ApiTokensRow />
                </ListSection>
                <ListSection title={t('settings.account')}>
                    <SubscriptionRow />
                    <SignOutRow />
                    <DeleteAccountRow />
                </ListSection>
            </ScrollBody>
        </Screen>
    );
};
