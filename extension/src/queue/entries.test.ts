import { findNextEntry, getSendResult, type QueueEntry } from './entries';

function buildEntry(id: string, fields: Partial<QueueEntry> = {}): QueueEntry {
    return { id, pageKey: 'page', highlightId: null, failure: null, ...fields };
}

describe('findNextEntry', () => {
    it('retries an unreachable entry before later ones', () => {
        expect(
            findNextEntry([buildEntry('1', { failure: 'unreachable' }), buildEntry('2')])?.id,
        ).toBe('1');
    });

    it.each(['lapsed', 'rejected'] as const)('skips an entry with failure %s', (failure) => {
        expect(findNextEntry([buildEntry('1', { failure }), buildEntry('2')])?.id).toBe('2');
    });

    it('skips the edit of a highlight whose creation failed permanently', () => {
        const entries = [
            buildEntry('1', { highlightId: 'a', failure: 'lapsed' }),
            buildEntry('2', { highlightId: 'a' }),
            buildEntry('3', { highlightId: 'b' }),
        ];
        expect(findNextEntry(entries)?.id).toBe('3');
    });
});

describe('getSendResult', () => {
    it('is "sent" for an entry that is no longer queued', () => {
        expect(getSendResult([buildEntry('1', { failure: 'lapsed' })], '2')).toBe('sent');
    });

    it('is the failure of the entry that blocks the queue', () => {
        expect(
            getSendResult([buildEntry('1', { failure: 'unauthorized' }), buildEntry('2')], '2'),
        ).toBe('unauthorized');
    });
});
