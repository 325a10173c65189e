import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/toast';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useAdapters } from '@/platform/AdaptersContext';
import { addForegroundListener } from '@/services/foreground';

import { findLink } from '../findLink';
import { useSaveLink } from './useSaveLink';

/** Saves the links that other apps have shared, at launch and on each return to the foreground. */
export function useSharedLinks(): void {
    const { t } = useTranslation();
    const { shareIntake } = useAdapters();
    const saveLink = useSaveLink();
    const runIfEntitled = useEntitlementGuard();

    const saveSharedLinks = useEffectEvent(() => {
        const texts = shareIntake.takeSharedTexts();
        // One share on iOS can have several texts, such as a page's title and its URL.
        const urls = new Set(texts.flatMap((text) => findLink(text) ?? []));
        if (texts.length > 0 && urls.size === 0) showErrorToast(t('library.add.noSharedLink'));
        for (const url of urls) runIfEntitled(() => saveLink(url));
    });

    useEffect(() => {
        saveSharedLinks();
        return addForegroundListener(() => saveSharedLinks());
    }, []);
}
