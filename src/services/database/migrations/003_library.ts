export const libraryMigration = '';
