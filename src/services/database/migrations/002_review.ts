// Derived data that keeps the queue and the streak independent of the number of cards and log
// entries. Triggers maintain it, so local writes and pulled records need no code of their own.

/** Returns a statement that corrects `isEligible` on the cards that match `condition`. */
function buildEligibilityUpdate(condition: string): string {
    return `UPDATE reviewCards SET isEligible = NOT isEligible WHERE ${condition} AND isEligible !=
        EXISTS (SELECT 1 FROM eligibleHighlights WHERE eligibleHighlights.id = reviewCards.id)`;
}

export const reviewMigration = `
CREATE VIEW eligibleHighlights AS
    SELECT highlights.id FROM highlights JOIN items ON items.id = highlights.itemId
    WHERE inReview AND highlights.deletedAt IS NULL AND items.deletedAt IS NULL;

ALTER TABLE reviewCards ADD COLUMN isEligible INTEGER NOT NULL DEFAULT 1;
ALTER TABLE reviewCards ADD COLUMN isUnstarted INTEGER AS (isDeferred AND lastReviewedAt IS NULL);
CREATE INDEX reviewCardsByQueuePosition ON reviewCards (isUnstarted, dueAt, queueOrder, id)
    WHERE isEligible;

CREATE TRIGGER setEligibilityOnCardInsert AFTER INSERT ON reviewCards
BEGIN ${buildEligibilityUpdate('id = new.id')}; END;

CREATE TRIGGER setEligibilityOnHighlightInsert AFTER INSERT ON highlights
BEGIN ${buildEligibilityUpdate('id = new.id')}; END;

CREATE TRIGGER setEligibilityOnHighlightUpdate
AFTER UPDATE OF inReview, deletedAt, itemId ON highlights
BEGIN ${buildEligibilityUpdate('id = new.id')}; END;

CREATE TRIGGER setEligibilityOnHighlightDelete AFTER DELETE ON highlights
BEGIN ${buildEligibilityUpdate('id = old.id')}; END;

CREATE TRIGGER setEligibilityOnItemInsert AFTER INSERT ON items
BEGIN ${buildEligibilityUpdate('id IN (SELECT id FROM highlights WHERE itemId = new.id)')}; END;

CREATE TRIGGER setEligibilityOnItemUpdate AFTER UPDATE OF deletedAt ON items
WHEN new.deletedAt IS NOT old.deletedAt
BEGIN ${buildEligibilityUpdate('id IN (SELECT id FROM highlights WHERE itemId = new.id)')}; END;

CREATE TRIGGER setEligibilityOnItemDelete AFTER DELETE ON items
BEGIN ${buildEligibilityUpdate('id IN (SELECT id FROM highlights WHERE itemId = old.id)')}; END;

CREATE INDEX reviewLogsByDate ON reviewLogs (localDate, isPractice, highlightId)
    WHERE deletedAt IS NULL;

-- The set of localDate values among the undeleted log entries.
CREATE TABLE reviewDates (localDate TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TRIGGER addReviewDateOnLogInsert AFTER INSERT ON reviewLogs WHEN new.deletedAt IS NULL
BEGIN INSERT INTO reviewDates VALUES (new.localDate) ON CONFLICT DO NOTHING; END;

CREATE TRIGGER setReviewDateOnLogUpdate AFTER UPDATE OF deletedAt, localDate ON reviewLogs
BEGIN
    DELETE FROM reviewDates WHERE localDate = old.localDate AND NOT EXISTS
        (SELECT 1 FROM reviewLogs WHERE localDate = old.localDate AND deletedAt IS NULL);
    INSERT INTO reviewDates SELECT new.localDate WHERE new.deletedAt IS NULL ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER removeReviewDateOnLogDelete AFTER DELETE ON reviewLogs
BEGIN
    DELETE FROM reviewDates WHERE localDate = old.localDate AND NOT EXISTS
        (SELECT 1 FROM reviewLogs WHERE localDate = old.localDate AND deletedAt IS NULL);
END;
`;
