import { QueryClientProvider } from '@tanstack/react-query';
import { type FC, type PropsWithChildren, useEffect, useState } from 'react';

import { hideToast } from '@/components/toast';
import { ServicesContext } from '@/hooks/useServices';
import type { AccountServices } from '@/services/accountServices';

import { createQueryClient, refreshLocalQueries } from './queryClient';

interface AccountProviderProps extends PropsWithChildren {
    /** Null while nobody is signed in. */
    services: AccountServices | null;
}

/** Provides one account's services and query cache. Key it by user, so that none is shared. */
export const AccountProvider: FC<AccountProviderProps> = ({ services, children }) => {
    const [queryClient] = useState(createQueryClient);

    useEffect(
        () =>
            services?.store.addListener((event) =>
                refreshLocalQueries(queryClient, event.changedTables),
            ),
        [queryClient, services],
    );

    // A toast's Undo would otherwise write to this account's closed database.
    useEffect(() => hideToast, []);

    return (
        <QueryClientProvider client={queryClient}>
            <ServicesContext value={services}>{children}</ServicesContext>
        </QueryClientProvider>
    );
};
