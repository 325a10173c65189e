export const libraryMigration = `
-- This device's copies of item content. The table is not synced.
CREATE TABLE downloads (
    itemId TEXT PRIMARY KEY,
    retention TEXT NOT NULL,
    contentUpdatedAt TEXT,
    downloadedAt TEXT
) STRICT;

-- One index per sort order. Each holds the filter columns, so a filter reads no row that it skips.
CREATE INDEX itemsByCreation ON items (createdAt, id, location, type, isFavorite, deletedAt)
    WHERE deletedAt IS NULL;
CREATE INDEX itemsByTitle ON items (title COLLATE NOCASE, id, location, type, isFavorite)
    WHERE deletedAt IS NULL;
CREATE INDEX itemsByLastOpening ON items (lastOpenedAt, createdAt, id, location, type, isFavorite)
    WHERE deletedAt IS NULL;

CREATE INDEX itemsBySourceUrl ON items (sourceUrl) WHERE sourceUrl IS NOT NULL;
CREATE INDEX deletedItems ON items (deletedAt) WHERE deletedAt IS NOT NULL;
CREATE INDEX deletedHighlights ON highlights (deletedAt) WHERE deletedAt IS NOT NULL;
CREATE INDEX taggedHighlights ON highlights (createdAt) WHERE tagIds != '[]';
`;
