import { syncedTablesMigration } from './001_syncedTables';
import { reviewMigration } from './002_review';
import { libraryMigration } from './003_library';
import { searchMigration } from './004_search';
import { feedMigration } from './005_feed';

/** `PRAGMA user_version` counts the scripts that were applied. Never edit a released one. */
export const MIGRATIONS = [
    syncedTablesMigration,
    reviewMigration,
    libraryMigration,
    searchMigration,
    feedMigration,
];
