import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineBanner } from '@/components/InlineBanner';

import { useLastKindleSync } from '../hooks/useLastKindleSync';

/** When the browser extension last synced Kindle, and with what result. */
export const KindleSyncStatus: FC = () => {
    const { t } = useTranslation();
    const lastSync = useLastKindleSync();
    if (!lastSync) return null;

    const { status, highlightCount, updatedAt } = lastSync;
    const needsAttention = status === 'signed_out' || status === 'failed';
    return (
        <InlineBanner
            icon={needsAttention ? CircleAlert : RefreshCw}
            tone={needsAttention ? 'accent' : 'neutral'}
            title={t(`imports.kindleSync.titles.${status}`, {
                age: formatDistanceToNow(updatedAt),
            })}
            detail={
                needsAttention
                    ? t(`imports.kindleSync.advice.${status}`)
                    : t('imports.kindleSync.result', { count: highlightCount })
            }
        />
    );
};
