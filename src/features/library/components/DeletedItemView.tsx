import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from '@/components/StatusView';
import { useUpdateRecord } from '@/hooks/useUpdateRecord';

/** The state of an item that is in Trash or, without an `itemId`, is not on this device. */
export const DeletedItemView: FC<{ itemId: string | undefined }> = ({ itemId }) => {
    const { t } = useTranslation();
    const updateItem = useUpdateRecord('item');

    if (!itemId) {
        return (
            <StatusView
                icon={Trash2}
                tone="neutral"
                title={t('library.detail.missingTitle')}
                message={t('library.detail.missingMessage')}
            />
        );
    }
    return (
        <StatusView
            icon={Trash2}
            tone="neutral"
            title={t('library.trash.itemTitle')}
            message={t('library.trash.itemMessage')}
            actions={[
                {
                    icon: ArchiveRestore,
                    label: t('library.trash.restore'),
                    onPress: () => updateItem(itemId, { deletedAt: null }),
                },
            ]}
        />
    );
};
