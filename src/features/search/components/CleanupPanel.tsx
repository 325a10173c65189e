import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { InlineBanner } from '@/components/InlineBanner';
import { showToast } from '@/components/toast';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUpdateRecord } from '@/hooks/useUpdateRecord';
import type { Highlight } from '@/services/api/types';

import { CleanupSuggestion } from './CleanupSuggestion';
import { OfflineNote } from './OfflineNote';
import { RequestErrorNote } from './RequestErrorNote';
import { useCleanup } from '../hooks/useCleanup';

/** A button that checks the text of `highlight`, and then the repairs to accept or reject. */
export const CleanupPanel: FC<{ highlight: Pick<Highlight, 'id' | 'text'> }> = ({ highlight }) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const runIfEntitled = useEntitlementGuard();
    const updateHighlight = useUpdateRecord('highlight');
    const request = useCleanup();
    // A result for an earlier version of the text would overwrite the user's edit.
    const cleanup = request.variables === highlight.text ? request.data : undefined;

    const handleStart = (): void => runIfEntitled(() => request.mutate(highlight.text));
    const handleAccept = (text: string): void => {
        updateHighlight(highlight.id, { text });
        showToast({
            message: t('search.cleanup.accepted'),
            icon: Sparkles,
            onUndo: () => updateHighlight(highlight.id, { text: highlight.text }),
        });
    };

    if (cleanup?.text === highlight.text) {
        return (
            <InlineBanner
                icon={CircleCheck}
                title={t('search.cleanup.unchangedTitle')}
                detail={t('search.cleanup.unchangedDetail')}
            />
        );
    }
    if (cleanup) {
        return (
            <CleanupSuggestion cleanup={cleanup} onAccept={handleAccept} onReject={request.reset} />
        );
    }
    if (!isOnline) return <OfflineNote feature="highlight" />;
    if (request.isError) {
        return (
            <RequestErrorNote
                title={t('search.cleanup.failed')}
                error={request.error}
                onRetry={handleStart}
            />
        );
    }
    return (
        <ActionButton
            isCompact
            variant="tonal"
            icon={Sparkles}
            label={t('search.cleanup.start')}
            isLoading={request.isPending}
            onPress={handleStart}
        />
    );
};
