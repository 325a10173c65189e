import { useCallback } from 'react';

import type { UpdatePayloads } from '@/services/database/entities';

import { useLocalMutation } from './useLocalMutation';

/** Returns a function that writes `fields` to the `entity` record with `id`. */
export function useUpdateRecord<Name extends keyof UpdatePayloads>(
    entity: Name,
): (id: string, fields: UpdatePayloads[Name]) => void {
    const { mutate } = useLocalMutation(
        (writer, update: { id: string; fields: UpdatePayloads[Name] }) =>
            writer.updateRecord(entity, update.id, update.fields),
    );
    return useCallback((id, fields) => mutate({ id, fields }), [mutate]);
}
