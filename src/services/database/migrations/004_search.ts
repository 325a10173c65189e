export const searchMigration = '';
