import type { SqlExecutor } from '@/platform/sqlite';
import type { User } from '@/services/api/types';

import { selectRecords } from './rows';

/** Returns the owner of the database, who is stored at sign-in. */
export async function getUser(executor: SqlExecutor): Promise<User> {
    const [user] = await selectRecords<User>(executor, 'SELECT * FROM users');
    if (!user) throw new Error('Table users has no row');
    return user;
}
