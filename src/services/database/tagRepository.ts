import type { SqlExecutor } from '@/platform/sqlite';
import type { Tag } from '@/services/api/types';

import { selectRecords } from './rows';

export function listTags(executor: SqlExecutor): Promise<Tag[]> {
    return selectRecords(
        executor,
        'SELECT * FROM tags WHERE deletedAt IS NULL ORDER BY name COLLATE NOCASE',
    );
}
