import type { SqlExecutor } from '@/platform/sqlite';

const MAX_RECENT_QUERY_COUNT = 8;

export type QueryKind = 'search' | 'question';

/** Returns the texts of `kind`, newest first. */
export async function listRecentQueries(executor: SqlExecutor, kind: QueryKind): Promise<string[]> {
    const sql = 'SELECT text FROM recentQueries WHERE kind = ? ORDER BY sequence DESC';
    const rows = await executor.selectRows<{ text: string }>(sql, [kind]);
    return rows.map(({ text }) => text);
}

export async function insertRecentQuery(
    executor: SqlExecutor,
    kind: QueryKind,
    text: string,
): Promise<void> {
    await executor.runStatement('REPLACE INTO recentQueries (kind, text) VALUES (?, ?)', [
        kind,
        text,
    ]);
    await executor.runStatement(
        `DELETE FROM recentQueries WHERE sequence IN (
            SELECT sequence FROM recentQueries WHERE kind = ?
            ORDER BY sequence DESC LIMIT -1 OFFSET ${MAX_RECENT_QUERY_COUNT})`,
        [kind],
    );
}

export async function deleteRecentQueries(executor: SqlExecutor, kind: QueryKind): Promise<void> {
    await executor.runStatement('DELETE FROM recentQueries WHERE kind = ?', [kind]);
}
