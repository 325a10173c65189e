import MailCheck from 'lucide-react-native/icons/mail-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineBanner } from '@/components/InlineBanner';
import { ListSection } from '@/components/ListSection';
import { StatusView } from '@/components/StatusView';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/hooks/useIsOnline';

import { BlockedSenderRow } from './BlockedSenderRow';
import type { BlockedSender } from '../hooks/useSenderBlocking';

export const BlockedSenderList: FC<{ senders: BlockedSender[] }> = ({ senders }) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    if (senders.length === 0) {
        return (
            <StatusView
                icon={MailCheck}
                title={t('newsletters.blocked.emptyTitle')}
                message={t('newsletters.blocked.emptyMessage')}
            />
        );
    }
    return (
        <>
            {!isOnline && (
                <InlineBanner
                    icon={WifiOff}
                    title={t('newsletters.blocked.offlineTitle')}
                    detail={t('newsletters.blocked.offlineDetail')}
                />
            )}
            <Text color="onSurfaceVariant" marginBottom="xs">
                {t('newsletters.blocked.explanation')}
            </Text>
            <ListSection>
                {senders.map((sender) => (
                    <BlockedSenderRow key={sender.id} sender={sender} />
                ))}
            </ListSection>
        </>
    );
};
