import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCallback } from 'react';

import { showToast } from '@/components/toast';

import { useLocalMutation } from './useLocalMutation';
import { useUpdateRecord } from './useUpdateRecord';

/** Returns a function that deletes the `entity` record with `id`, then shows `message` and Undo. */
export function useDeleteRecord(
    entity: 'item' | 'highlight' | 'tag',
): (id: string, message: string) => void {
    const updateRecord = useUpdateRecord(entity);
    const { mutate } = useLocalMutation(
        (writer, { id }: { id: string; message: string }) => writer.deleteRecord(entity, id),
        {
            onSuccess: (_result, { id, message }) =>
                showToast({
                    message,
                    icon: Trash2,
                    onUndo: () => updateRecord(id, { deletedAt: null }),
                }),
        },
    );
    return useCallback((id, message) => mutate({ id, message }), [mutate]);
}
