import { useMutation } from '@tanstack/react-query';
import { CircleAlert, CloudOff, CreditCard, KeyRound } from 'lucide-react';
import type { FC } from 'react';

import { Button } from './Button';
import { InlineBanner } from './InlineBanner';
import { t } from '../../i18n';
import type { QueueEntry } from '../../queue/entries';
import type { RequestFailure } from '../../services/failures';
import { sendMessage } from '../../services/messaging';
import { type Connection, queueItem } from '../../services/storage';
import { useStoredValue } from '../hooks/useStoredValue';

const ICONS = {
    unreachable: CloudOff,
    unauthorized: KeyRound,
    lapsed: CreditCard,
    rejected: CircleAlert,
};

interface StatusBannerProps {
    connection: Connection;
    onReconnect?: () => void;
}

/** Shows the failure that keeps changes from being sent, if there is one. */
export const StatusBanner: FC<StatusBannerProps> = ({ connection, onReconnect }) => {
    const entries = useStoredValue(queueItem);
    const retryMutation = useMutation({ mutationFn: () => sendMessage('retryChanges') });
    const failure = findFailure(connection, entries);
    if (!failure) return null;

    const unsentCountText =
        entries.length > 0 ? t('status.unsentCount', { count: entries.length }) : '';
    return (
        <InlineBanner
            icon={ICONS[failure]}
            title={t(`status.${failure}.title`)}
            detail={`${unsentCountText} ${t(`status.${failure}.detail`)}`}
            isError={failure === 'unauthorized' || failure === 'rejected'}
        >
            {connection.isRevoked && onReconnect && (
                <Button variant="text" onClick={onReconnect}>
                    {t('status.reconnect')}
                </Button>
            )}
            {!connection.isRevoked && entries.length > 0 && (
                <Button
                    variant="text"
                    isLoading={retryMutation.isPending}
                    onClick={() => retryMutation.mutate()}
                >
                    {t('status.retry')}
                </Button>
            )}
            {failure === 'rejected' && (
                <Button variant="text" onClick={() => sendMessage('discardRejectedChanges')}>
                    {t('status.discard')}
                </Button>
            )}
        </InlineBanner>
    );
};

function findFailure(
    { isRevoked, profile }: Connection,
    entries: QueueEntry[],
): RequestFailure | undefined {
    if (isRevoked) return 'unauthorized';
    const failures = new Set(entries.map(({ failure }) => failure));
    if (profile.subscriptionStatus === 'lapsed') failures.add('lapsed');
    return (['unreachable', 'rejected', 'lapsed'] as const).find((failure) =>
        failures.has(failure),
    );
}
