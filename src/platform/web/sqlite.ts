import { expoSqlite } from '../expoSqlite';
import type { Sqlite } from '../sqlite';

// The browser's file system has no shared memory, so SQLite uses a write-ahead log only with an
// exclusive lock. Each write call is slow whatever its size, and larger pages need fewer calls.
const BROWSER_SETTINGS = 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA page_size = 32768;';

export const webSqlite: Sqlite = {
    ...expoSqlite,
    async openConnection(databaseName) {
        const connection = await expoSqlite.openConnection(databaseName);
        await connection.executeScript(BROWSER_SETTINGS);
        return connection;
    },
};
