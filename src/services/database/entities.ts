import type {
    Highlight,
    Item,
    ReadingSession,
    ReviewCard,
    ReviewLog,
    Schemas,
    Tag,
    User,
} from '@/services/api/types';

export interface EntityRecords {
    user: User;
    tag: Tag;
    item: Item;
    highlight: Highlight;
    reviewCard: ReviewCard;
    reviewLog: ReviewLog;
    readingSession: ReadingSession;
}

export type EntityName = keyof EntityRecords;

export interface CreatePayloads {
    tag: Schemas['TagCreate'];
    item: Schemas['ItemCreate'];
    highlight: Schemas['HighlightCreate'];
    reviewLog: Schemas['ReviewLogCreate'];
    readingSession: Schemas['ReadingSessionCreate'];
}

export interface UpdatePayloads {
    user: Schemas['UserUpdate'];
    tag: Schemas['TagUpdate'];
    item: Schemas['ItemUpdate'];
    highlight: Schemas['HighlightUpdate'];
    reviewCard: Schemas['ReviewCardUpdate'];
    readingSession: Schemas['ReadingSessionUpdate'];
}

export type DeletableEntityName = 'tag' | 'item' | 'highlight' | 'reviewLog';

export function getTableName<Name extends EntityName>(entity: Name): `${Name}s` {
    return `${entity}s`;
}

/** The tables whose changes refresh queries. */
export type TableName = `${EntityName}s` | 'pendingChanges' | 'syncState' | 'downloads';
