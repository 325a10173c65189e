import type { SqlExecutor } from '@/platform/sqlite';
import type { Tag } from '@/services/api/types';
import type { RecordWriter } from '@/services/sync/recordStore';

import { selectRecords } from './rows';

export function listTags(executor: SqlExecutor): Promise<Tag[]> {
    return selectRecords(
        executor,
        'SELECT * FROM tags WHERE deletedAt IS NULL ORDER BY name COLLATE NOCASE',
    );
}

/** Returns the undeleted tag whose name equals `name`, ignoring case. */
export async function findTagByName(executor: SqlExecutor, name: string): Promise<Tag | null> {
    // SQLite's NOCASE folds only ASCII letters.
    const tags = await listTags(executor);
    return tags.find((tag) => tag.name.toLowerCase() === name.toLowerCase()) ?? null;
}

/** Returns the id of the tag called `name`, creating the tag if there is none. */
export async function findOrCreateTag(writer: RecordWriter, name: string): Promise<string> {
    const tag = await findTagByName(writer.executor, name);
    return tag?.id ?? writer.createRecord('tag', { name });
}
