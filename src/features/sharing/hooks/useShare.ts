import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/components/toast';
import type { ShareOutcome } from '@/platform/highlightSharing';

/** Runs `share` and reports a failure, or an outcome that the platform does not show itself. */
export function useShare(
    share: () => Promise<ShareOutcome>,
    onShared: () => void,
): UseMutationResult<ShareOutcome, Error, void> {
    const { t } = useTranslation();
    return useMutation({
        mutationFn: share,
        onSuccess(outcome) {
            if (outcome !== 'presented') {
                showToast({ message: t(`sharing.outcomes.${outcome}`), icon: Check });
            }
            onShared();
        },
        onError: () => showErrorToast(t('sharing.failed')),
    });
}
