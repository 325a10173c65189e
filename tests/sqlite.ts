import BetterSqlite from 'better-sqlite3';

import type { SqlConnection, Sqlite, SqlValue } from '@/platform/sqlite';

/** Opens real SQLite in Node, behind the interface that expo-sqlite has in the app. */
export function openNodeConnection(path = ':memory:'): SqlConnection {
    const database = new BetterSqlite(path);
    const statements = new Map<string, BetterSqlite.Statement<[SqlValue[]]>>();
    const getStatement = (sql: string) => {
        if (!statements.has(sql)) statements.set(sql, database.prepare<[SqlValue[]]>(sql));
        return statements.get(sql)!;
    };
    return {
        executeScript: (sql) => callSqlite(() => void database.exec(sql)),
        runStatement: (sql, values = []) => callSqlite(() => getStatement(sql).run(values).changes),
        selectRows: <Row>(sql: string, values: SqlValue[] = []) =>
            callSqlite(() => getStatement(sql).all(values) as Row[]),
        closeConnection: () => callSqlite(() => void database.close()),
    };
}

/** In-memory databases that, like files, keep their content when they are closed. */
export function createMemorySqlite(): Sqlite {
    const connections = new Map<string, SqlConnection>();
    return {
        async openConnection(databaseName) {
            const connection = connections.get(databaseName) ?? openNodeConnection();
            connections.set(databaseName, connection);
            return { ...connection, closeConnection: async () => {} };
        },
        deleteDatabase: async (databaseName) => void connections.delete(databaseName),
    };
}

/** Under Jest, the addon's errors belong to another realm and would fail `instanceof Error`. */
async function callSqlite<Result>(operation: () => Result): Promise<Result> {
    try {
        return operation();
    } catch (error) {
        throw new Error((error as Error).message);
    }
}
