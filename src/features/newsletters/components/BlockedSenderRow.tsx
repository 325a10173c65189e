import Ban from 'lucide-react-native/icons/ban';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ListRow } from '@/components/ListRow';
import { useIsOnline } from '@/hooks/useIsOnline';

import { type BlockedSender, useSenderBlocking } from '../hooks/useSenderBlocking';
import { splitAddress } from '../splitAddress';

export const BlockedSenderRow: FC<{ sender: BlockedSender }> = ({ sender }) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const { unblockSender, isUnblocking } = useSenderBlocking();
    const { localPart, domainPart } = splitAddress(sender.address);
    return (
        <ListRow
            icon={Ban}
            label={localPart}
            subtitle={domainPart}
            trailing={
                <ActionButton
                    isCompact
                    variant="tonal"
                    label={t('newsletters.blocked.unblock')}
                    accessibilityLabel={t('newsletters.blocked.unblockAddress', {
                        address: sender.address,
                    })}
                    isLoading={isUnblocking}
                    isDisabled={!isOnline}
                    onPress={() => unblockSender(sender)}
                />
            }
        />
    );
};
