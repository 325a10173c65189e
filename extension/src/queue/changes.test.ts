import { applyChange, type Change, type PageHighlight } from './changes';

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
