import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { Box } from '@/components/Box';
import { InlineBanner } from '@/components/InlineBanner';
import { Skeleton } from '@/components/Skeleton';
import { StoreUnavailableError } from '@/platform/billing';

import { StoreUnavailablePanel } from './StoreUnavailablePanel';

interface PlansPlaceholderProps {
    /** Null while the plans are loading. */
    error: Error | null;
    onRetry: () => void;
}

export const PlansPlaceholder: FC<PlansPlaceholderProps> = ({ error, onRetry }) => {
    const { t } = useTranslation();
    if (error instanceof StoreUnavailableError) return <StoreUnavailablePanel />;
    if (error) {
        return (
            <Box gap="m">
                <InlineBanner
                    tone="error"
                    icon={CircleAlert}
                    title={t('billing.plans.errorTitle')}
                    detail={t('billing.plans.errorDetail')}
                />
                <ActionButton label={t('common.retry')} onPress={onRetry} />
            </Box>
        );
    }
    return (
        <Skeleton>
            <Box gap="s">
                <Box height={70} borderRadius="control" backgroundColor="surfaceVariant" />
                <Box height={70} borderRadius="control" backgroundColor="surfaceVariant" />
                <Box
                    height={52}
                    marginTop="s"
                    borderRadius="control"
                    backgroundColor="surfaceVariant"
                />
                <Box height={40} />
            </Box>
        </Skeleton>
    );
};
