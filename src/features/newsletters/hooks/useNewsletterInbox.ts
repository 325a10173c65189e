import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { readData } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

export const NEWSLETTER_INBOX_QUERY_KEY = ['newsletterInbox'];

/** Reads the held count and the blocked senders, which only the server stores. */
export function useNewsletterInbox(): UseQueryResult<Schemas['NewsletterInboxResponse']> {
    const { api } = useServices();
    return useQuery({
        queryKey: NEWSLETTER_INBOX_QUERY_KEY,
        queryFn: () => readData(api.GET('/newsletter-inbox')),
        enabled: useIsOnline(),
    });
}
