// `buildEntryText` writes `text`: the words that decide the rank, a line feed, and the other words.
const ENTRY_COLUMNS = `
    recordRowId INTEGER PRIMARY KEY,
    text TEXT NOT NULL,
    rankedLength INTEGER NOT NULL AS (instr(text, char(10))) STORED,
    tagIds TEXT NOT NULL,
    id TEXT NOT NULL`;

// SQLite cannot fold case or accents beyond ASCII, so JavaScript builds the search entries.
// Triggers only record which rows changed, which keeps writes and sync fast. The key is the
// record's rowid, because an index of random ids would rewrite most of its pages in every batch.
export const searchMigration = `
CREATE TABLE highlightSearchEntries (${ENTRY_COLUMNS}) STRICT;
CREATE TABLE itemSearchEntries (${ENTRY_COLUMNS}) STRICT;

CREATE TABLE searchIndexQueue (
    entity TEXT NOT NULL,
    recordRowId INTEGER NOT NULL,
    PRIMARY KEY (entity, recordRowId)
) STRICT, WITHOUT ROWID;
INSERT INTO searchIndexQueue
SELECT 'item', rowid FROM items UNION ALL SELECT 'highlight', rowid FROM highlights;

CREATE TRIGGER enqueueInsertedHighlight AFTER INSERT ON highlights
BEGIN
    INSERT INTO searchIndexQueue VALUES ('highlight', new.rowid) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER enqueueUpdatedHighlight AFTER UPDATE ON highlights
WHEN (old.text, old.note, old.tagIds, old.itemId, old.deletedAt)
    IS NOT (new.text, new.note, new.tagIds, new.itemId, new.deletedAt)
BEGIN
    INSERT INTO searchIndexQueue VALUES ('highlight', new.rowid) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER enqueueDeletedHighlight AFTER DELETE ON highlights
BEGIN
    INSERT INTO searchIndexQueue VALUES ('highlight', old.rowid) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER enqueueInsertedItem AFTER INSERT ON items
BEGIN
    INSERT INTO searchIndexQueue SELECT 'item', new.rowid
    UNION ALL SELECT 'highlight', rowid FROM highlights WHERE itemId = new.id
    ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER enqueueUpdatedItem AFTER UPDATE ON items
WHEN (old.title, old.author, old.annotation, old.tagIds, old.deletedAt)
    IS NOT (new.title, new.author, new.annotation, new.tagIds, new.deletedAt)
BEGIN
    INSERT INTO searchIndexQueue SELECT 'item', new.rowid
    UNION ALL SELECT 'highlight', rowid FROM highlights WHERE itemId = new.id
    ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER enqueueDeletedItem AFTER DELETE ON items
BEGIN
    INSERT INTO searchIndexQueue SELECT 'item', old.rowid
    UNION ALL SELECT 'highlight', rowid FROM highlights WHERE itemId = old.id
    ON CONFLICT DO NOTHING;
END;

CREATE TABLE recentQueries (
    sequence INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    text TEXT NOT NULL COLLATE NOCASE,
    UNIQUE (kind, text)
) STRICT;
`;
