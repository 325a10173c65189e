// Covering indexes for the quote of the day and for the counts in Stats.
export const feedMigration = `
CREATE INDEX highlightsByCreationTime ON highlights (createdAt, itemId, id, deletedAt)
    WHERE deletedAt IS NULL;
CREATE INDEX favoriteHighlightsByCreationTime ON highlights (createdAt, itemId, id)
    WHERE deletedAt IS NULL AND isFavorite;
CREATE INDEX itemsByReadTime ON items (readAt) WHERE deletedAt IS NULL AND isRead;
`;
