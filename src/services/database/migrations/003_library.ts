export const libraryMigration = `
-- This device's copies of item content. The table is not synced.
CREATE TABLE downloads (
    itemId TEXT PRIMARY KEY,
    retention TEXT NOT NULL,
    contentUpdatedAt TEXT,
    downloadedAt TEXT
) STRICT;

-- One index per sort order, for the locations and for Favorites. Each also holds the type, so that
-- a filter reads no row that it skips.
CREATE INDEX locatedItemsByCreation ON items (location, createdAt, id, type)
    WHERE deletedAt IS NULL;
CREATE INDEX locatedItemsByLastOpening ON items (location, lastOpenedAt, createdAt, id, type)
    WHERE deletedAt IS NULL;
CREATE INDEX locatedItemsByTitle ON items (location, title COLLATE NOCASE, id, type)
    WHERE deletedAt IS NULL;
CREATE INDEX favoriteItemsByCreation ON items (isFavorite, createdAt, id, type)
    WHERE deletedAt IS NULL AND isFavorite = 1;
CREATE INDEX favoriteItemsByLastOpening ON items (isFavorite, lastOpenedAt, createdAt, id, type)
    WHERE deletedAt IS NULL AND isFavorite = 1;
CREATE INDEX favoriteItemsByTitle ON items (isFavorite, title COLLATE NOCASE, id, type)
    WHERE deletedAt IS NULL AND isFavorite = 1;

CREATE INDEX itemsByCreation ON items (createdAt, id) WHERE deletedAt IS NULL;
CREATE INDEX itemsInProgress ON items (lastOpenedAt) WHERE progress > 0 AND NOT isRead;
CREATE INDEX itemsBySourceUrl ON items (sourceUrl) WHERE sourceUrl IS NOT NULL;
CREATE INDEX deletedItems ON items (deletedAt) WHERE deletedAt IS NOT NULL;
CREATE INDEX deletedHighlights ON highlights (deletedAt) WHERE deletedAt IS NOT NULL;
CREATE INDEX taggedHighlights ON highlights (createdAt) WHERE tagIds != '[]';
`;
