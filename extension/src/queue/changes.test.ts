import {
    applyChange,
    type Change,
    findNextEntry,
    getSendResult,
    type PageHighlight,
    type QueueEntry,
} from './changes';

function buildEntry(id: string, fields: Partial<QueueEntry> = {}): QueueEntry {
    return { id, pageKey: 'page', highlightId: null, failure: null, ...fields };
}

describe('applyChange', () => {
    const highlight: PageHighlight = {
        id: 'a',
        text: 'Text',
        anchor: '',
        color: 'blue',
        note: '',
        sortOrder: 0,
    };
    const target = { url: 'https://example.com/', highlight };

    it('does not duplicate a highlight that is both cached and queued', () => {
        expect(applyChange([highlight], { ...target, type: 'createHighlight' })).toEqual([
            highlight,
        ]);
    });

    it('updates only the given fields', () => {
        const change: Change = { ...target, type: 'updateHighlight', fields: { color: 'pink' } };
        expect(applyChange([{ ...highlight, note: 'From the app' }], change)).toMatchObject([
            { color: 'pink', note: 'From the app' },
        ]);
    });

    it('does not restore a deleted highlight on an update', () => {
        expect(
            applyChange([], { ...target, type: 'updateHighlight', fields: { note: 'Late' } }),
        ).toEqual([]);
    });

    it('removes a deleted highlight', () => {
        expect(applyChange([highlight], { ...target, type: 'deleteHighlight' })).toEqual([]);
    });
});

describe('findNextEntry', () => {
    it('retries an unreachable entry before later ones', () => {
        expect(
            findNextEntry([buildEntry('1', { failure: 'unreachable' }), buildEntry('2')])?.id,
        ).toBe('1');
    });

    it.each(['lapsed', 'rejected'] as const)('skips an entry with failure %s', (failure) => {
        expect(findNextEntry([buildEntry('1', { failure }), buildEntry('2')])?.id).toBe('2');
    });

    it('skips the edit of a highlight whose creation was refused', () => {
        const entries = [
            buildEntry('1', { highlightId: 'a', failure: 'lapsed' }),
            buildEntry('2', { highlightId: 'a' }),
            buildEntry('3', { highlightId: 'b' }),
        ];
        expect(findNextEntry(entries)?.id).toBe('3');
    });
});

describe('getSendResult', () => {
    it('is "sent" for an entry that left the queue', () => {
        expect(getSendResult([buildEntry('1', { failure: 'lapsed' })], '2')).toBe('sent');
    });

    it('is the failure of the entry that stopped the queue', () => {
        expect(
            getSendResult([buildEntry('1', { failure: 'unauthorized' }), buildEntry('2')], '2'),
        ).toBe('unauthorized');
    });
});
