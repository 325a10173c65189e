import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite } from './sqlite';

/** Uses only the asynchronous API, which browsers support without cross-origin isolation. */
export const expoSqlite: Sqlite = {
    async openConnection(databaseName) {
        const database = await openDatabaseAsync(databaseName);
        return {
            executeScript: (sql) => database.execAsync(sql),
            runStatement: async (sql, values = []) =>
                (await database.runAsync(sql, values)).changes,
            selectRows: (sql, values = []) => database.getAllAsync(sql, values),
            closeConnection: () => database.closeAsync(),
        };
    },
    deleteDatabase: (databaseName) => deleteDatabaseAsync(databaseName),
};
