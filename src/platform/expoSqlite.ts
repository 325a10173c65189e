import {
    deleteDatabaseAsync,
    openDatabaseAsync,
    type SQLiteDatabase,
    type SQLiteStatement,
} from 'expo-sqlite';

import type { SqlConnection, Sqlite, SqlValue } from './sqlite';

/** Uses only the asynchronous API, which browsers support without cross-origin isolation. */
export const expoSqlite: Sqlite = {
    openConnection: async (databaseName) => createConnection(await openDatabaseAsync(databaseName)),
    deleteDatabase: (databaseName) => deleteDatabaseAsync(databaseName),
};

/** Prepares each SQL text once. Values are bound, so the number of distinct texts is small. */
function createConnection(database: SQLiteDatabase): SqlConnection {
    const statements = new Map<string, SQLiteStatement>();

    async function executePrepared<Result>(
        sql: string,
        execute: (statement: SQLiteStatement) => Promise<Result>,
    ): Promise<Result> {
        const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
        statements.set(sql, statement);
        try {
            return await execute(statement);
        } catch (error) {
            // A failed statement reports its error again when it is reset or finalized.
            statements.delete(sql);
            await statement.finalizeAsync().catch(() => undefined);
            throw error;
        }
    }

    return {
        executeScript: (sql) => database.execAsync(sql),
        runStatement: (sql, values = []) =>
            executePrepared(sql, async (statement) => {
                const result = await statement.executeAsync(values);
                return result.changes;
            }),
        selectRows: <Row>(sql: string, values: SqlValue[] = []) =>
            executePrepared(sql, async (statement) => {
                const result = await statement.executeAsync<Row>(values);
                return result.getAllAsync();
            }),
        async closeConnection() {
            for (const statement of statements.values()) await statement.finalizeAsync();
            statements.clear();
            await database.closeAsync();
        },
    };
}
