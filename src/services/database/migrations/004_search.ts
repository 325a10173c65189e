// SQLite cannot fold case or accents beyond ASCII, so JavaScript builds the search entries.
// Triggers only record which ids changed, which keeps writes and sync fast.
export const searchMigration = `
-- One row for each visible highlight and item. Its texts are normalized words between spaces.
CREATE TABLE searchEntries (
    id TEXT PRIMARY KEY,
    entity TEXT NOT NULL,
    tagIds TEXT NOT NULL,
    heading TEXT NOT NULL,
    body TEXT NOT NULL
) STRICT;
CREATE INDEX itemSearchEntries ON searchEntries (entity) WHERE entity = 'item';

CREATE TABLE searchIndexQueue (sequence INTEGER PRIMARY KEY, id TEXT NOT NULL) STRICT;
INSERT INTO searchIndexQueue (id) SELECT id FROM items UNION ALL SELECT id FROM highlights;

CREATE TRIGGER enqueueInsertedHighlight AFTER INSERT ON highlights
BEGIN
    INSERT INTO searchIndexQueue (id) VALUES (new.id);
END;

CREATE TRIGGER enqueueUpdatedHighlight AFTER UPDATE ON highlights
WHEN (old.text, old.note, old.tagIds, old.itemId, old.deletedAt)
    IS NOT (new.text, new.note, new.tagIds, new.itemId, new.deletedAt)
BEGIN
    INSERT INTO searchIndexQueue (id) VALUES (new.id);
END;

CREATE TRIGGER enqueueDeletedHighlight AFTER DELETE ON highlights
BEGIN
    INSERT INTO searchIndexQueue (id) VALUES (old.id);
END;

CREATE TRIGGER enqueueInsertedItem AFTER INSERT ON items
BEGIN
    INSERT INTO searchIndexQueue (id)
    SELECT new.id UNION ALL SELECT id FROM highlights WHERE itemId = new.id;
END;

CREATE TRIGGER enqueueUpdatedItem AFTER UPDATE ON items
WHEN (old.title, old.author, old.annotation, old.tagIds, old.deletedAt)
    IS NOT (new.title, new.author, new.annotation, new.tagIds, new.deletedAt)
BEGIN
    INSERT INTO searchIndexQueue (id)
    SELECT new.id UNION ALL SELECT id FROM highlights WHERE itemId = new.id;
END;

CREATE TRIGGER enqueueDeletedItem AFTER DELETE ON items
BEGIN
    INSERT INTO searchIndexQueue (id)
    SELECT old.id UNION ALL SELECT id FROM highlights WHERE itemId = old.id;
END;

CREATE TABLE recentQueries (
    sequence INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    text TEXT NOT NULL COLLATE NOCASE,
    UNIQUE (kind, text)
) STRICT;
`;
