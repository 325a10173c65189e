import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { type MenuAction, MenuSheet } from '@/components/MenuSheet';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useItem } from '@/hooks/useItem';
import { getItemTitle } from '@/utils/itemLabels';

import { useNewsletterInbox } from '../hooks/useNewsletterInbox';
import { useSenderBlocking } from '../hooks/useSenderBlocking';

interface NewsletterMenuProps {
    itemId: string;
    isOpen: boolean;
    onClose: () => void;
}

export const NewsletterMenu: FC<NewsletterMenuProps> = ({ itemId, ...sheetProps }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const item = useItem(itemId).data;
    const inbox = useNewsletterInbox().data;
    const { blockSender, unblockSender } = useSenderBlocking();
    if (!item) return null;

    const buildSenderAction = (address: string): MenuAction => {
        const blockedSender = inbox?.blockedSenders.find((sender) => sender.address === address);
        return {
            icon: blockedSender ? MailCheck : Ban,
            label: t(blockedSender ? 'newsletters.menu.unblock' : 'newsletters.menu.block'),
            subtitle: isOnline ? address : t('newsletters.menu.offline'),
            isDestructive: !blockedSender,
            isDisabled: !isOnline,
            onPress: () => (blockedSender ? unblockSender(blockedSender) : blockSender(address)),
        };
    };
    const actions: MenuAction[] = [
        {
            icon: Info,
            label: t('newsletters.menu.details'),
            onPress: () => navigation.navigate('ItemDetail', { itemId }),
        },
        ...(item.senderAddress ? [buildSenderAction(item.senderAddress)] : []),
    ];
    return <MenuSheet {...sheetProps} title={getItemTitle(item)} actions={actions} />;
};
