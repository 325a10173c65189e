import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { FC, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from '@/components/ErrorView';
import { PanelSkeleton } from '@/components/PanelSkeleton';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { StatusView } from '@/components/StatusView';
import { TopAppBar } from '@/components/TopAppBar';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeRequestError } from '@/i18n/describeRequestError';

import { BlockedSenderList } from '../components/BlockedSenderList';
import { useNewsletterInbox } from '../hooks/useNewsletterInbox';

export const BlockedSendersScreen: FC = () => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const inbox = useNewsletterInbox();

    const renderBody = (): ReactElement => {
        if (inbox.data) {
            return (
                <ScrollBody>
                    <BlockedSenderList senders={inbox.data.blockedSenders} />
                </ScrollBody>
            );
        }
        if (!isOnline) {
            return (
                <StatusView
                    icon={WifiOff}
                    tone="neutral"
                    title={t('newsletters.blocked.offlineTitle')}
                    message={t('newsletters.blocked.offlineDetail')}
                />
            );
        }
        if (inbox.isError) {
            return (
                <ErrorView
                    title={t('newsletters.blocked.loadFailed')}
                    message={describeRequestError(inbox.error)}
                    onRetry={() => inbox.refetch()}
                />
            );
        }
        return <PanelSkeleton heights={[44, 180]} />;
    };

    return (
        <Screen>
            <TopAppBar title={t('newsletters.blocked.title')} />
            {renderBody()}
        </Screen>
    );
};
