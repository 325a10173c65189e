import type { RecordStore } from '@/services/sync/recordStore';
import { createHighlight, createItem, createTag, createTestStore, setFields } from '@tests/records';

import { MAX_MATCH_COUNT } from './keywordQuery';
import { INDEX_BATCH_SIZE } from './searchIndexRepository';
import { findKeywordMatches } from './searchRepository';
import { parseTerms } from './searchText';

let store: RecordStore;

beforeEach(async () => {
    store = await createTestStore();
});

function findMatches(query: string) {
    return findKeywordMatches(store.database, parseTerms(query));
}

async function findHighlightIds(query: string) {
    return (await findMatches(query)).highlightIds;
}

describe('matching', () => {
    it.each([
        ['CAFE', 'They met at the café.'],
        ['café', 'THEY MET AT THE CAFE.'],
        ["don't", 'Don’t look back.'],
        ['C++', 'Written in C++, of course.'],
        ['C#', 'Written in C#, of course.'],
        ['学习', '我们每天都要学习。'],
        ['ВОЙНА', 'Война и мир'],
        ['strasse', 'Die Straße ist leer.'],
        ['long term', 'A long-term plan.'],
    ])('finds %s in "%s"', async (query, text) => {
        const highlightId = await createHighlight(store, { text });
        await createHighlight(store, { text: 'C is a small language.' });

        expect(await findHighlightIds(query)).toEqual([highlightId]);
    });

    it.each(['%', '_', '"', "' OR 1=1 --"])('matches nothing for %s', async (query) => {
        await createHighlight(store);

        expect(await findHighlightIds(query)).toEqual([]);
    });

    it('requires every term', async () => {
        const highlightId = await createHighlight(store, { text: 'A quiet mind.' });
        await createHighlight(store, { text: 'A quiet street.' });

        expect(await findHighlightIds('mind quiet')).toEqual([highlightId]);
    });

    it('combines terms from the note, the author and a tag', async () => {
        const tagIds = [await createTag(store, 'Simplicité')];
        const highlightId = await createHighlight(store, { note: 'Reread yearly.', tagIds });
        await createHighlight(store, { note: 'Reread yearly.' });

        expect(await findHighlightIds('reread thoreau #simplicite')).toEqual([highlightId]);
    });
});

describe('ranking', () => {
    it('orders a whole word, then the start of a word, then its middle', async () => {
        const middleId = await createHighlight(store, { text: 'Heart.' });
        const startId = await createHighlight(store, { text: 'An artist.' });
        const wholeId = await createHighlight(store, { text: 'Life is short and art is long.' });

        expect(await findHighlightIds('art')).toEqual([wholeId, startId, middleId]);
    });

    it('puts the exact phrase first', async () => {
        const scatteredId = await createHighlight(store, { text: 'The mind is quiet.' });
        const phraseId = await createHighlight(store, {
            text: 'She had a quiet mind all her life.',
        });

        expect(await findHighlightIds('quiet mind')).toEqual([phraseId, scatteredId]);
    });

    it('puts a title before an annotation', async () => {
        const annotatedId = await createItem(store, { annotation: 'On solitude.' });
        const titledId = await createItem(store, { title: 'One Hundred Years of Solitude' });

        expect((await findMatches('solitude')).itemIds).toEqual([titledId, annotatedId]);
    });
});

describe('ranking of more than MAX_MATCH_COUNT matches', () => {
    async function insertHighlights(text: string, highlightCount: number) {
        await store.database.runStatement(
            `INSERT INTO highlights (id, createdAt, updatedAt, itemId, text)
             SELECT key, '', '', ?, value FROM json_each(?)`,
            [await createItem(store), JSON.stringify(Array(highlightCount).fill(text))],
        );
    }

    it.each([
        ['art', 'A portrait of the artist.', 'Heart.'],
        ['art', 'Life is short and art is long.', 'Artist.'],
        ['art', 'Art.', 'Art is long.'],
        ['мир', 'Война и мир', 'Мираж'],
        ['quiet mind', 'The mind is quiet at last.', 'Quiet reminder.'],
        ['quiet mi', 'She had a quiet mind.', 'Mind, quiet.'],
        ['thoreau art', 'A portrait of the artist.', 'Heart.'],
    ])('for %s, puts "%s" before newer copies of "%s"', async (query, bestText, otherText) => {
        const bestId = await createHighlight(store, { text: bestText });
        await insertHighlights(otherText, 6 * MAX_MATCH_COUNT);

        expect((await findHighlightIds(query))[0]).toBe(bestId);
    });

    it('returns MAX_MATCH_COUNT distinct ids', async () => {
        await insertHighlights('Art.', MAX_MATCH_COUNT + 1);

        expect(new Set(await findHighlightIds('art')).size).toBe(MAX_MATCH_COUNT);
    });
});

describe('indexing', () => {
    let itemId: string;
    let highlightId: string;

    beforeEach(async () => {
        itemId = await createItem(store);
        highlightId = await createHighlight(store, { itemId, text: 'A pond.' });
        await findMatches('pond');
    });

    it('follows an edit of the text', async () => {
        await setFields(store, 'highlight', highlightId, { text: 'A lake.' });

        expect(await findHighlightIds('pond')).toEqual([]);
        expect(await findHighlightIds('lake')).toEqual([highlightId]);
    });

    it('follows an edit of the author', async () => {
        await setFields(store, 'item', itemId, { author: 'Emerson' });

        expect(await findMatches('emerson')).toEqual({
            highlightIds: [highlightId],
            itemIds: [itemId],
        });
    });

    it('hides highlights only while their item is in Trash', async () => {
        await store.writeRecords((writer) => writer.deleteRecord('item', itemId));
        expect(await findHighlightIds('pond')).toEqual([]);

        await setFields(store, 'item', itemId, { deletedAt: null });
        expect(await findHighlightIds('pond')).toEqual([highlightId]);
    });

    it('removes a purged highlight', async () => {
        await store.database.runStatement('DELETE FROM highlights');

        expect(await findHighlightIds('pond')).toEqual([]);
    });

    it('follows a new highlight that reuses the rowid of a purged one', async () => {
        await store.database.runStatement('DELETE FROM highlights');
        const newId = await createHighlight(store, { itemId, text: 'Another pond.' });

        expect(await findHighlightIds('pond')).toEqual([newId]);
    });

    it('indexes a backlog of more than one batch', async () => {
        for (let index = 0; index < INDEX_BATCH_SIZE; index++)
            await createHighlight(store, { itemId });
        const lastId = await createHighlight(store, { itemId, text: 'A river.' });

        expect(await findHighlightIds('river')).toEqual([lastId]);
    });
});
