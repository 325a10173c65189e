import { type FC, useLayoutEffect } from 'react';

import { useSubscriptionRenewal } from '@/features/billing/hooks/useSubscriptionRenewal';
import { useAutoDownload } from '@/features/library/hooks/useAutoDownload';
import { useSharedLinks } from '@/features/library/hooks/useSharedLinks';
import { useReminders } from '@/features/reminders/hooks/useReminders';
import { useSearchIndexing } from '@/features/search/hooks/useSearchIndexing';
import { useAutomaticSync } from '@/hooks/useAutomaticSync';
import { useUser } from '@/hooks/useUser';
import { useAppearanceStore } from '@/stores/appearanceStore';

/** The work that runs for as long as a user is signed in, whichever screen is open. */
export const AccountEffects: FC = () => {
    const { theme } = useUser();
    useLayoutEffect(() => useAppearanceStore.setState({ theme }), [theme]);

    useAutomaticSync();
    useAutoDownload();
    useReminders();
    useSearchIndexing();
    useSharedLinks();
    useSubscriptionRenewal();
    return null;
};
