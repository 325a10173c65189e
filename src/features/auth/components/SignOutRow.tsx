import LogOut from 'lucide-react-native/icons/log-out';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { useUploadQueue } from '@/features/uploads/hooks/useUploadQueue';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useUser } from '@/hooks/useUser';

import { useSignOut } from '../hooks/useSignOut';

export const SignOutRow: FC = () => {
    const { t } = useTranslation();
    const { email } = useUser();
    const { unsentCount, rejectedCount } = useSyncStatus();
    const { uploads } = useUploadQueue();
    const signOut = useSignOut();
    const [isConfirming, setIsConfirming] = useState(false);
    const changeCount = unsentCount + rejectedCount + uploads.length;
    const syncState = changeCount > 0 ? 'unsynced' : 'synced';

    return (
        <>
            <ListRow
                icon={LogOut}
                label={t('auth.signOut.label')}
                hasChevron={false}
                onPress={() => setIsConfirming(true)}
            />
            <ConfirmSheet
                isOpen={isConfirming}
                title={t(`auth.signOut.${syncState}.title`, { count: changeCount })}
                message={t(`auth.signOut.${syncState}.message`, { email })}
                confirmLabel={t(`auth.signOut.${syncState}.confirm`)}
                isPending={signOut.isPending}
                onConfirm={signOut.mutate}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
};
