import Check from 'lucide-react-native/icons/check';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { type FC, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { InlineBanner } from '@/components/InlineBanner';
import { ProgressLine } from '@/components/ProgressLine';
import { Row } from '@/components/Row';
import { SURFACE_PANEL_PROPS } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { ApiError } from '@/services/api/errors';
import { truncateText } from '@/utils/truncateText';

import { describeUploadError } from '../describeUploadError';
import { useFileUpload } from '../hooks/useFileUpload';
import type { QueuedUpload } from '../uploadQueue';

const MAX_NAME_LENGTH = 60;
// The statuses with which the same file would be refused again.
const REFUSAL_STATUSES = [413, 422];

interface UploadBannerProps {
    upload: QueuedUpload;
    /** The number of files that are queued behind `upload`. */
    waitingCount: number;
    /** Called when the upload has succeeded, or the user has cancelled or dismissed it. */
    onFinish: () => void;
}

/** Sends `upload` and shows its progress or why it failed. */
export const UploadBanner: FC<UploadBannerProps> = ({ upload, waitingCount, onFinish }) => {
    const { t } = useTranslation();
    const { sentFraction, item, error, retryUpload } = useFileUpload(upload);

    const handleSuccess = useEffectEvent((title: string) => {
        showToast({ message: t('uploads.added', { title }), icon: Check });
        onFinish();
    });
    useEffect(() => {
        if (item) handleSuccess(truncateText(item.title, MAX_NAME_LENGTH));
    }, [item]);

    if (error) {
        const isRefused = error instanceof ApiError && REFUSAL_STATUSES.includes(error.status);
        return (
            <InlineBanner
                tone="error"
                icon={FileX}
                title={t('uploads.failed', {
                    fileName: truncateText(upload.name, MAX_NAME_LENGTH),
                })}
                detail={describeUploadError(error)}
                trailing={
                    <Row>
                        {!isRefused && (
                            <IconButton
                                icon={RotateCw}
                                label={t('common.retry')}
                                onPress={retryUpload}
                            />
                        )}
                        <IconButton icon={X} label={t('uploads.dismiss')} onPress={onFinish} />
                    </Row>
                }
            />
        );
    }

    const status =
        sentFraction < 1
            ? t('uploads.uploading', { percent: Math.floor(sentFraction * 100) })
            : t('uploads.processing');
    return (
        <Row {...SURFACE_PANEL_PROPS} padding="m" paddingRight="s" gap="m">
            <IconTile icon={FileUp} size={40} backgroundColor="highlightBlue" />
            <Box flex={1} gap="xs">
                <Text variant="labelMedium" numberOfLines={1}>
                    {upload.name}
                </Text>
                <ProgressLine fraction={sentFraction} />
                <Text variant="labelSmall" color="onSurfaceMuted">
                    {status}
                    {waitingCount > 0 && ` · ${t('uploads.waiting', { count: waitingCount })}`}
                </Text>
            </Box>
            <IconButton icon={X} label={t('uploads.cancel')} onPress={onFinish} />
        </Row>
    );
};
