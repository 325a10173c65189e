import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, type ToastContent } from '@/components/toast';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Returns a function that confirms a change, adding that it will sync later when offline. */
export function useChangeToast(): (content: ToastContent) => void {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    return useCallback(
        ({ message, ...content }) =>
            showToast({
                ...content,
                message: isOnline ? message : t('library.toasts.offline', { message }),
            }),
        [isOnline, t],
    );
}
