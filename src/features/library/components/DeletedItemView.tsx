import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordView } from '@/components/MissingRecordView';
import { useUpdateRecord } from '@/hooks/useUpdateRecord';

/** The state of an item that is in Trash or, without an `itemId`, is not on this device. */
export const DeletedItemView: FC<{ itemId: string | undefined }> = ({ itemId }) => {
    const { t } = useTranslation();
    const updateItem = useUpdateRecord('item');
    if (!itemId) return <MissingRecordView kind="item" />;

    const restoreAction = {
        icon: ArchiveRestore,
        label: t('library.trash.restore'),
        onPress: () => updateItem(itemId, { deletedAt: null }),
    };
    return <MissingRecordView kind="itemInTrash" action={restoreAction} />;
};
