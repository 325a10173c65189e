import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { showErrorToast } from '@/components/toast';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useAdapters } from '@/platform/AdaptersContext';

import { findLink } from '../findLink';
import { useSaveLink } from './useSaveLink';

/** Saves the links that other apps have shared, at launch and on each return to the foreground. */
export function useSharedLinks(): void {
    const { t } = useTranslation();
    const { shareIntake } = useAdapters();
    const saveLink = useSaveLink();
    const runIfEntitled = useEntitlementGuard();

    const saveSharedLinks = useEffectEvent(() => {
        for (const url of shareIntake.takeSharedTexts().map(findLink)) {
            if (url) runIfEntitled(() => saveLink(url));
            else showErrorToast(t('library.add.noSharedLink'));
        }
    });

    useEffect(() => {
        saveSharedLinks();
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') saveSharedLinks();
        });
        return () => subscription.remove();
    }, []);
}
