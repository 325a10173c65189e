import { screen } from '@testing-library/react-native';

import type { Highlight } from '@/services/api/types';
import { findRecord } from '@/services/database/rows';
import type { RecordStore } from '@/services/sync/recordStore';
import { createArticle } from '@tests/articles';
import { createHighlight, createTag, createTestStore } from '@tests/records';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { HighlightDetailScreen } from './HighlightDetailScreen';

let store: RecordStore;

beforeEach(async () => {
    store = await createTestStore();
});

async function renderHighlight(fields: Partial<Highlight> = {}) {
    const highlightId = await createHighlight(store, { text: 'Simplify.', ...fields });
    const result = await renderScreen(HighlightDetailScreen, { store, params: { highlightId } });
    return {
        ...result,
        highlightId,
        readHighlight: () => findRecord(store.database, 'highlight', highlightId),
        async pressControl(name: string | RegExp, role = 'button') {
            await result.user.press(await screen.findByRole(role, { name }));
            await advanceTime(100);
        },
    };
}

it('changes the color', async () => {
    const { pressControl, readHighlight } = await renderHighlight();

    await pressControl('Pink', 'radio');

    expect((await readHighlight())?.color).toBe('pink');
});

it('marks a favorite', async () => {
    const { pressControl, readHighlight } = await renderHighlight();

    await pressControl('Favorite');

    expect((await readHighlight())?.isFavorite).toBe(true);
});

it('saves a note', async () => {
    const { user, pressControl, readHighlight } = await renderHighlight();
    await pressControl(/^Your note/);

    await user.paste(await screen.findByPlaceholderText(/^Why does/), 'Own less.');
    await pressControl('Save');

    expect((await readHighlight())?.note).toBe('Own less.');
});

it('edits the text and keeps the anchor', async () => {
    const { user, pressControl, readHighlight } = await renderHighlight({ anchor: 'original' });
    await pressControl('Edit text');

    await user.paste(await screen.findByDisplayValue('Simplify.'), 'Simplify, simplify.');
    await pressControl('Save');

    expect(await readHighlight()).toMatchObject({
        text: 'Simplify, simplify.',
        anchor: 'original',
    });
});

it('deletes the highlight and goes back', async () => {
    const { pressControl, readHighlight, onNavigate } = await renderHighlight();
    await pressControl('More');

    await pressControl('Delete');

    expect((await readHighlight())?.deletedAt).not.toBeNull();
    expect(onNavigate).toHaveBeenCalledWith('GO_BACK');
});

it('opens the passage in the reader', async () => {
    const { id: itemId } = await createArticle(store);
    const { pressControl, highlightId, onNavigate } = await renderHighlight({ itemId });

    await pressControl(/Walking/);

    expect(onNavigate).toHaveBeenCalledWith('Reader', { itemId, highlightId });
});

describe('tags', () => {
    async function enterTagName(text: string) {
        const result = await renderHighlight();
        await result.pressControl('Add tag');
        await result.user.paste(await screen.findByLabelText('Find or create a tag'), text);
        return result;
    }

    it('creates a tag', async () => {
        const { pressControl } = await enterTagName('#slow  living');

        await pressControl('Create “slow living”');
        await pressControl('Done');

        expect(await screen.findByLabelText('Remove tag slow living')).toBeOnTheScreen();
    });

    it('reuses a tag whose name differs only by case', async () => {
        const tagId = await createTag(store, 'Économie');
        const { pressControl, readHighlight } = await enterTagName('économie');

        await pressControl('Done');

        expect((await readHighlight())?.tagIds).toEqual([tagId]);
    });

    it('names the limit of a name that is too long', async () => {
        await enterTagName('a'.repeat(51));

        expect(await screen.findByText(/limit of 50 characters/)).toBeOnTheScreen();
    });

    it('removes a tag', async () => {
        const tagIds = [await createTag(store, 'nature')];
        const { pressControl, readHighlight } = await renderHighlight({ tagIds });

        await pressControl('Remove tag nature');

        expect((await readHighlight())?.tagIds).toEqual([]);
    });
});
