import type { SqlExecutor } from '@/platform/sqlite';
import { type CreatePayloads, getTableName, type TableName } from '@/services/database/entities';
import type { Change } from '@/services/database/pendingChangeRepository';
import { insertRow, updateRow } from '@/services/database/rows';

import { applyGrade, insertNewCard, revertGrade } from './cardProjection';

/**
 * Writes the effect of `change` to the local tables and returns their names.
 * It is idempotent, because unsent changes are applied again on top of each pulled page.
 */
export async function applyChange(executor: SqlExecutor, change: Change): Promise<TableName[]> {
    await writeRow(executor, change);
    const table = getTableName(change.entity);

    if (change.entity === 'highlight' && change.op === 'create') {
        await insertNewCard(executor, change.entityId, change.createdAt);
    } else if (change.entity === 'reviewLog' && change.op === 'create') {
        await applyGrade(executor, change.payload as CreatePayloads['reviewLog']);
    } else if (change.entity === 'reviewLog') {
        await revertGrade(executor, change.entityId);
    } else {
        return [table];
    }
    return [table, 'reviewCards'];
}

function writeRow(executor: SqlExecutor, change: Change): Promise<void> {
    const { entity, entityId: id, payload, createdAt } = change;
    const table = getTableName(entity);
    switch (change.op) {
        case 'create':
            return insertRow(executor, table, {
                ...payload,
                ...(entity === 'item' && { status: payload.sourceUrl ? 'fetching' : 'ready' }),
                id,
                createdAt: payload.createdAt ?? createdAt,
                updatedAt: createdAt,
            });
        case 'update':
            return updateRow(executor, table, id, { ...payload, updatedAt: createdAt });
        case 'delete':
            return updateRow(executor, table, id, { deletedAt: createdAt, updatedAt: createdAt });
    }
}
