import Check from 'lucide-react-native/icons/check';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { Box } from '@/components/Box';
import { Row } from '@/components/Row';
import { SurfacePanel } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';
import type { Schemas } from '@/services/api/types';

import { AiLabel } from './AiLabel';
import { CleanupDiff } from './CleanupDiff';

interface CleanupSuggestionProps {
    cleanup: Schemas['CleanupResponse'];
    onAccept: (text: string) => void;
    onReject: () => void;
}

export const CleanupSuggestion: FC<CleanupSuggestionProps> = ({ cleanup, onAccept, onReject }) => {
    const { t } = useTranslation();
    const changes = cleanup.segments.filter(
        ({ originalText, cleanedText }) => originalText !== cleanedText,
    );
    return (
        <SurfacePanel gap="m">
            <Row justifyContent="space-between" flexWrap="wrap" columnGap="m">
                <AiLabel>{t('search.cleanup.title')}</AiLabel>
                <Text variant="bodySmall" color="onSurfaceMuted">
                    {t('search.cleanup.changeCount', { count: changes.length })}
                </Text>
            </Row>
            <CleanupDiff cleanup={cleanup} />
            <Row gap="s">
                <Box flex={1}>
                    <ActionButton
                        isCompact
                        variant="tonal"
                        label={t('search.cleanup.reject')}
                        onPress={onReject}
                    />
                </Box>
                <Box flex={1}>
                    <ActionButton
                        isCompact
                        icon={Check}
                        label={t('search.cleanup.accept')}
                        onPress={() => onAccept(cleanup.text)}
                    />
                </Box>
            </Row>
        </SurfacePanel>
    );
};
