// Columns have the names of the API's fields. Timestamps are ISO 8601 text in UTC. There are no
// foreign keys, because a highlight can arrive a page before its item.
export const syncedTablesMigration = `
CREATE TABLE users (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL,
    inboxAddress TEXT NOT NULL,
    trialEndsAt TEXT NOT NULL,
    subscriptionExpiresAt TEXT,
    subscriptionStatus TEXT NOT NULL,
    timezone TEXT NOT NULL,
    theme TEXT NOT NULL,
    dailyCardCount INTEGER NOT NULL,
    isRecallEnabled INTEGER NOT NULL,
    hasSeenGradeGuide INTEGER NOT NULL,
    isReminderEnabled INTEGER NOT NULL,
    reviewTime TEXT NOT NULL,
    reviewChannel TEXT NOT NULL,
    reminderDeviceId TEXT,
    isAutoDownloadEnabled INTEGER NOT NULL,
    autoDownloadCount INTEGER NOT NULL,
    aiInstructions TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE items (
    id TEXT PRIMARY KEY,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    mergedIntoId TEXT,
    type TEXT NOT NULL DEFAULT 'article',
    title TEXT NOT NULL DEFAULT '',
    author TEXT NOT NULL DEFAULT '',
    sourceUrl TEXT,
    location TEXT NOT NULL DEFAULT 'inbox',
    isRead INTEGER NOT NULL DEFAULT 0,
    readAt TEXT,
    isFavorite INTEGER NOT NULL DEFAULT 0,
    tagIds TEXT NOT NULL DEFAULT '[]',
    progress REAL NOT NULL DEFAULT 0,
    position TEXT NOT NULL DEFAULT '',
    lastOpenedAt TEXT,
    status TEXT NOT NULL,
    fetchError TEXT,
    fetchFailureCount INTEGER NOT NULL DEFAULT 0,
    contentUpdatedAt TEXT,
    coverUrl TEXT,
    wordCount INTEGER NOT NULL DEFAULT 0,
    language TEXT,
    mediaUrl TEXT,
    durationSeconds INTEGER,
    senderAddress TEXT,
    fileKey TEXT,
    fileFormat TEXT,
    fileSize INTEGER,
    annotation TEXT NOT NULL DEFAULT ''
) STRICT;

CREATE TABLE highlights (
    id TEXT PRIMARY KEY,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    itemId TEXT NOT NULL,
    color TEXT NOT NULL DEFAULT 'yellow',
    sortOrder REAL NOT NULL DEFAULT 0,
    isFavorite INTEGER NOT NULL DEFAULT 0,
    inReview INTEGER NOT NULL DEFAULT 1,
    origin TEXT NOT NULL DEFAULT 'reader',
    tagIds TEXT NOT NULL DEFAULT '[]',
    locationLabel TEXT NOT NULL DEFAULT '',
    recallPhrases TEXT NOT NULL DEFAULT '[]',
    text TEXT NOT NULL,
    note TEXT NOT NULL DEFAULT '',
    anchor TEXT NOT NULL DEFAULT ''
) STRICT;
CREATE INDEX highlightsByItem ON highlights (itemId, deletedAt, sortOrder);

CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    mergedIntoId TEXT,
    name TEXT NOT NULL
) STRICT;

CREATE TABLE reviewCards (
    id TEXT PRIMARY KEY,
    updatedAt TEXT NOT NULL,
    ease REAL NOT NULL,
    intervalDays REAL NOT NULL,
    repetitions INTEGER NOT NULL,
    dueAt TEXT NOT NULL,
    lastReviewedAt TEXT,
    firstDueAt TEXT NOT NULL,
    isDeferred INTEGER NOT NULL DEFAULT 0,
    queueOrder INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE reviewLogs (
    id TEXT PRIMARY KEY,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    highlightId TEXT NOT NULL,
    grade TEXT NOT NULL,
    reviewedAt TEXT NOT NULL,
    localDate TEXT NOT NULL,
    isPractice INTEGER NOT NULL DEFAULT 0,
    ease REAL,
    intervalDays REAL,
    repetitions INTEGER,
    dueAt TEXT
) STRICT;
CREATE INDEX reviewLogsByHighlight ON reviewLogs (highlightId, createdAt);

CREATE TABLE readingSessions (
    id TEXT PRIMARY KEY,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    itemId TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    seconds INTEGER NOT NULL
) STRICT;
CREATE INDEX readingSessionsByStart ON readingSessions (startedAt);

-- errorCode is null while a change waits to be sent, and set once the server has rejected it.
CREATE TABLE pendingChanges (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    entity TEXT NOT NULL,
    entityId TEXT NOT NULL,
    op TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    errorCode TEXT,
    payload TEXT NOT NULL
) STRICT;

CREATE TABLE syncState (
    deviceId TEXT NOT NULL,
    cursor INTEGER NOT NULL DEFAULT 0,
    epoch TEXT,
    hasCompletedFirstSync INTEGER NOT NULL DEFAULT 0,
    isRecovering INTEGER NOT NULL DEFAULT 0,
    deviceTimezone TEXT
) STRICT;
INSERT INTO syncState (deviceId) VALUES (lower(hex(randomblob(16))));

-- After a backup is restored: the local records that the server has not yet returned.
CREATE TABLE unconfirmedRecords (
    entity TEXT NOT NULL,
    entityId TEXT NOT NULL,
    PRIMARY KEY (entity, entityId)
) STRICT, WITHOUT ROWID;
`;
