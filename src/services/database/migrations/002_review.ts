export const reviewMigration = '';
