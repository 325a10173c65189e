import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { PressableBox } from '@/components/PressableBox';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useServices } from '@/hooks/useServices';
import { type SyncStatus, useSyncStatus } from '@/hooks/useSyncStatus';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

const VARIANT_ICONS = {
    synced: { icon: CloudCheck, color: 'success' },
    syncing: { icon: RefreshCw, color: 'onSurfaceVariant' },
    waiting: { icon: CloudUpload, color: 'accent' },
    offline: { icon: CloudOff, color: 'onSurfaceVariant' },
    offlineWaiting: { icon: CloudOff, color: 'accent' },
    failed: { icon: CloudAlert, color: 'error' },
} as const;

/** Shows the sync status, and starts a sync when pressed. */
export const SyncStatusBadge: FC = () => {
    const { t } = useTranslation();
    const { syncScheduler } = useServices();
    const status = useSyncStatus();
    const variant = getVariant(status);
    const label = t(`settings.sync.${variant}`, { count: status.unsentCount });
    return (
        <PressableBox
            aria-label={t('settings.sync.syncNow', { status: label })}
            onPress={() => syncScheduler.requestSync()}
            minHeight={MIN_TOUCH_SIZE}
            justifyContent="center"
        >
            <Row
                minHeight={36}
                paddingHorizontal="m"
                gap="s"
                borderRadius="round"
                backgroundColor="surfaceVariant"
            >
                <Icon {...VARIANT_ICONS[variant]} size={16} />
                <Text
                    variant="labelMedium"
                    color="onSurfaceVariant"
                    flexShrink={1}
                    maxFontSizeMultiplier={1.3}
                >
                    {label}
                </Text>
            </Row>
        </PressableBox>
    );
};

function getVariant({ phase, unsentCount }: SyncStatus): keyof typeof VARIANT_ICONS {
    if (unsentCount > 0) return phase === 'offline' ? 'offlineWaiting' : 'waiting';
    return phase === 'idle' ? 'synced' : phase;
}
