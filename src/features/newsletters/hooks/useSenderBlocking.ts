import { useMutation, useQueryClient } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/components/toast';
import { useServices } from '@/hooks/useServices';
import { describeRequestError } from '@/i18n/describeRequestError';
import { readData } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

import { NEWSLETTER_INBOX_QUERY_KEY } from './useNewsletterInbox';

export type BlockedSender = Schemas['BlockedSenderResponse'];

interface SenderBlocking {
    blockSender: (address: string) => void;
    unblockSender: (sender: BlockedSender) => void;
    isUnblocking: boolean;
}

export function useSenderBlocking(): SenderBlocking {
    const { t } = useTranslation();
    const { api } = useServices();
    const queryClient = useQueryClient();
    const sharedOptions = {
        onError: (error: Error) => showErrorToast(describeRequestError(error)),
        onSettled: () => queryClient.invalidateQueries({ queryKey: NEWSLETTER_INBOX_QUERY_KEY }),
    };

    const unblock = useMutation({
        ...sharedOptions,
        mutationFn: ({ id }: BlockedSender) =>
            api.DELETE('/blocked-senders/{id}', { params: { path: { id } } }),
        onSuccess: (_response, { address }) =>
            showToast({ message: t('newsletters.blocked.removed', { address }), icon: MailCheck }),
    });
    const block = useMutation({
        ...sharedOptions,
        mutationFn: (address: string) =>
            readData(api.POST('/blocked-senders', { body: { address } })),
        onSuccess: (sender) =>
            showToast({
                message: t('newsletters.blocked.added', { address: sender.address }),
                icon: Ban,
                onUndo: () => unblock.mutate(sender),
            }),
    });

    return {
        blockSender: block.mutate,
        unblockSender: unblock.mutate,
        isUnblocking: unblock.isPending,
    };
}
