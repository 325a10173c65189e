export type SqlValue = string | number | null;

export interface SqlExecutor {
    executeScript(sql: string): Promise<void>;
    /** Returns the number of changed rows. */
    runStatement(sql: string, values?: SqlValue[]): Promise<number>;
    selectRows<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
    closeConnection(): Promise<void>;
}

export interface Sqlite {
    openConnection(databaseName: string): Promise<SqlConnection>;
    deleteDatabase(databaseName: string): Promise<void>;
}
