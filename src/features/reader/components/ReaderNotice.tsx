import CaptionsOff from 'lucide-react-native/icons/captions-off';
import ScanText from 'lucide-react-native/icons/scan-text';
import X from 'lucide-react-native/icons/x';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { IconButton } from '@/components/IconButton';
import { InlineBanner } from '@/components/InlineBanner';
import { useRetryFetch } from '@/hooks/useRetryFetch';
import { describeFetchError } from '@/i18n/describeFetchError';

import { hasPlayer } from '../documentSource';
import { usePageMessage } from '../hooks/usePageMessage';
import type { ReaderChannel } from '../readerChannel';
import type { ReaderDocument } from '../readerDocument';

/** Explains why there is no text: a video or podcast has no transcript, or a PDF is a scan. */
export const ReaderNotice: FC<{ channel: ReaderChannel; document: ReaderDocument }> = ({
    channel,
    document: { item, content },
}) => {
    const { t } = useTranslation();
    const retryFetch = useRetryFetch();
    const [isScanNoticeShown, setIsScanNoticeShown] = useState(false);
    usePageMessage(channel, 'textMissing', () => setIsScanNoticeShown(true));

    if (isScanNoticeShown) {
        return (
            <InlineBanner
                icon={ScanText}
                title={t('reader.notices.scanTitle')}
                detail={t('reader.notices.scanDetail')}
                trailing={
                    <IconButton
                        icon={X}
                        label={t('common.close')}
                        onPress={() => setIsScanNoticeShown(false)}
                    />
                }
            />
        );
    }
    if (!hasPlayer(item) || content.transcript?.length) return null;
    return (
        <InlineBanner
            icon={CaptionsOff}
            title={t('reader.notices.noTranscript')}
            detail={describeFetchError(item.fetchError ?? 'transcript_missing')}
            trailing={
                <ActionButton
                    label={t('common.retry')}
                    variant="outlined"
                    isCompact
                    isLoading={retryFetch.isPending || item.status === 'fetching'}
                    onPress={() => retryFetch.mutate(item.id)}
                />
            }
        />
    );
};
