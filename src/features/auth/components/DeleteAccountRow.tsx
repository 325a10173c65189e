import Trash from 'lucide-react-native/icons/trash';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { useUser } from '@/hooks/useUser';
import { describeRequestError } from '@/i18n/describeRequestError';

import { useDeleteAccount } from '../hooks/useDeleteAccount';

export const DeleteAccountRow: FC = () => {
    const { t } = useTranslation();
    const { email, subscriptionStatus } = useUser();
    const deletion = useDeleteAccount();
    const [isConfirming, setIsConfirming] = useState(false);

    const paragraphs = [t('auth.deleteAccount.message', { email })];
    if (subscriptionStatus === 'active') paragraphs.push(t('auth.deleteAccount.subscriptionNote'));
    const handleOpen = (): void => {
        deletion.reset();
        setIsConfirming(true);
    };

    return (
        <>
            <ListRow
                isDestructive
                icon={Trash}
                label={t('auth.deleteAccount.label')}
                hasChevron={false}
                onPress={handleOpen}
            />
            <ConfirmSheet
                isOpen={isConfirming}
                title={t('auth.deleteAccount.title')}
                message={paragraphs.join('\n\n')}
                confirmLabel={t('auth.deleteAccount.confirm')}
                errorMessage={deletion.error && describeRequestError(deletion.error)}
                isPending={deletion.isPending}
                onConfirm={deletion.mutate}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
};
