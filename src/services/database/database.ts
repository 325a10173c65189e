import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlExecutor } from '@/platform/sqlite';

import { MIGRATIONS } from './migrations';

// A negative cache_size is in KiB.
const CONNECTION_SETTINGS = `
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA cache_size = -64000;
    PRAGMA temp_store = MEMORY;
`;

export interface Database extends SqlConnection {
    /** Runs `work` atomically. It must use its own `executor`: the database would deadlock. */
    runTransaction<Result>(work: (executor: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/** Wraps `connection` and brings its schema to the latest version. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
    await connection.executeScript(CONNECTION_SETTINGS);
    const database = serializeAccess(connection);
    await applyMigrations(database);
    return database;
}

/** Runs one call at a time, so that no statement executes inside another caller's transaction. */
function serializeAccess(connection: SqlConnection): Database {
    const mutex = new Mutex();
    return {
        executeScript: (sql) => mutex.runExclusive(() => connection.executeScript(sql)),
        runStatement: (sql, values) =>
            mutex.runExclusive(() => connection.runStatement(sql, values)),
        selectRows: (sql, values) => mutex.runExclusive(() => connection.selectRows(sql, values)),
        runTransaction: (work) => mutex.runExclusive(() => runTransaction(connection, work)),
        closeConnection: () => mutex.runExclusive(() => connection.closeConnection()),
    };
}

async function runTransaction<Result>(
    executor: SqlExecutor,
    work: (executor: SqlExecutor) => Promise<Result>,
): Promise<Result> {
    await executor.executeScript('BEGIN IMMEDIATE');
    try {
        const result = await work(executor);
        await executor.executeScript('COMMIT');
        return result;
    } catch (error) {
        // After errors such as SQLITE_FULL, SQLite has rolled back already and ROLLBACK fails.
        await executor.executeScript('ROLLBACK').catch(() => undefined);
        throw error;
    }
}

async function applyMigrations(database: Database): Promise<void> {
    const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
    const scripts = MIGRATIONS.slice(row?.user_version);
    if (scripts.length === 0) return;
    await database.runTransaction((executor) =>
        executor.executeScript(`${scripts.join(';')}; PRAGMA user_version = ${MIGRATIONS.length};`),
    );
}
