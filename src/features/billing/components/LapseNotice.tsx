import CirclePause from 'lucide-react-native/icons/circle-pause';
import Mail from 'lucide-react-native/icons/mail';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { Box } from '@/components/Box';
import { IconTile } from '@/components/IconTile';
import { InlineBanner } from '@/components/InlineBanner';
import { Row } from '@/components/Row';
import { SurfacePanel } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';
import { useNewsletterInbox } from '@/features/newsletters/hooks/useNewsletterInbox';

import { SeePlansButton } from './SeePlansButton';
import { useLapseExplanation } from '../hooks/useLapseExplanation';

/** Explains once what a lapsed user can still do. Afterwards it only counts held newsletters. */
export const LapseNotice: FC<{ title: string }> = ({ title }) => {
    const { t } = useTranslation();
    const { isDismissed, dismissExplanation } = useLapseExplanation();
    const heldCount = useNewsletterInbox().data?.heldCount ?? 0;
    const heldMessage = heldCount > 0 ? t('billing.heldNewsletters', { count: heldCount }) : null;

    if (isDismissed === undefined) return null;
    if (isDismissed) {
        return heldMessage ? (
            <InlineBanner
                icon={Mail}
                title={heldMessage}
                trailing={<SeePlansButton variant="text" />}
            />
        ) : null;
    }
    return (
        <SurfacePanel role="status" gap="m">
            <Row gap="m">
                <IconTile icon={CirclePause} color="accent" backgroundColor="accentContainer" />
                <Text variant="titleMedium" flex={1}>
                    {title}
                </Text>
            </Row>
            <Box gap="xs">
                <Text variant="bodySmall" color="onSurfaceVariant">
                    {t('billing.banner.lapsedDetail')}
                </Text>
                {heldMessage ? <Text variant="labelMedium">{heldMessage}</Text> : null}
            </Box>
            <Row justifyContent="flex-end" flexWrap="wrap" gap="s">
                <ActionButton
                    isCompact
                    variant="text"
                    label={t('billing.banner.dismiss')}
                    onPress={dismissExplanation}
                />
                <SeePlansButton variant="tonal" />
            </Row>
        </SurfacePanel>
    );
};
