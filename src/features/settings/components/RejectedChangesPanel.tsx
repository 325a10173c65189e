import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { Box } from '@/components/Box';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { SurfacePanel } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';

import { useRejectedChanges } from '../hooks/useRejectedChanges';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 20;

export const RejectedChangesPanel: FC<{ rejectedCount: number }> = ({ rejectedCount }) => {
    const { t } = useTranslation();
    const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
    const [isConfirming, setIsConfirming] = useState(false);
    const { descriptions, retryChanges, discardChanges } = useRejectedChanges(rowCount);

    return (
        <SurfacePanel gap="m">
            <Row gap="m">
                <IconTile icon={CloudAlert} color="error" backgroundColor="errorContainer" />
                <Text variant="titleMedium" role="heading" flex={1}>
                    {t('settings.rejected.title', { count: rejectedCount })}
                </Text>
            </Row>
            {descriptions.map(({ changeId, action, reason }) => (
                <Box key={changeId} borderTopWidth={1} borderColor="outlineVariant" paddingTop="m">
                    <Text variant="listLabel">{action}</Text>
                    <Text variant="bodySmall" color="onSurfaceMuted">
                        {reason}
                    </Text>
                </Box>
            ))}
            {rejectedCount > rowCount && (
                <ActionButton
                    isCompact
                    variant="text"
                    label={t('settings.rejected.showMore')}
                    onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
                />
            )}
            <Row gap="s" paddingTop="xs">
                <Box flex={1}>
                    <ActionButton
                        isCompact
                        variant="tonal"
                        label={t('settings.rejected.discard')}
                        onPress={() => setIsConfirming(true)}
                    />
                </Box>
                <Box flex={1}>
                    <ActionButton
                        isCompact
                        label={t('settings.rejected.retryAll')}
                        onPress={retryChanges}
                    />
                </Box>
            </Row>
            <ConfirmSheet
                isOpen={isConfirming}
                title={t('settings.rejected.discardTitle', { count: rejectedCount })}
                message={t('settings.rejected.discardMessage')}
                confirmLabel={t('settings.rejected.discardConfirm')}
                onConfirm={discardChanges}
                onClose={() => setIsConfirming(false)}
            />
        </SurfacePanel>
    );
};
