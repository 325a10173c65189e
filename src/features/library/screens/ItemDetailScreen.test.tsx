import { screen } from '@testing-library/react-native';

import { findItem } from '@/services/database/itemRepository';
import type { RecordStore } from '@/services/sync/recordStore';
import { createArticle } from '@tests/articles';
import { createHighlight, createItem, createTestStore, setFields } from '@tests/records';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { ItemDetailScreen } from './ItemDetailScreen';

let store: RecordStore;

beforeEach(async () => {
    store = await createTestStore();
});

async function renderItem(itemId: string) {
    const result = await renderScreen(ItemDetailScreen, { store, params: { itemId } });
    const pressButton = async (name: string | RegExp) => {
        await result.user.press(await screen.findByRole('button', { name }));
        await advanceTime(100);
    };
    return { ...result, pressButton };
}

it('opens a highlight of the book', async () => {
    const itemId = await createItem(store);
    const highlightId = await createHighlight(store, { itemId, text: 'Simplify, simplify.' });
    const { pressButton, onNavigate } = await renderItem(itemId);

    await pressButton(/^Simplify/);

    expect(onNavigate).toHaveBeenCalledWith('HighlightDetail', { highlightId });
});

it('renders only the first cards of a book with 5,000 highlights', async () => {
    const itemId = await createItem(store);
    await store.database.runStatement(
        `INSERT INTO highlights (id, createdAt, updatedAt, itemId, sortOrder, text)
        SELECT key, '2027-01-01', '2027-01-01', ?, key, 'Passage ' || key FROM json_each(?)`,
        [itemId, JSON.stringify(Array(5000))],
    );

    await renderItem(itemId);

    expect(await screen.findByText('Passage 0')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Passage/).length).toBeLessThan(50);
});

it('edits the title', async () => {
    const { user, pressButton } = await renderItem(await createItem(store));
    await pressButton('More');
    await pressButton('Edit title');

    await user.type(await screen.findByDisplayValue('Walden'), ', or Life in the Woods');
    await pressButton('Save');

    expect(
        await screen.findByRole('heading', { name: 'Walden, or Life in the Woods' }),
    ).toBeOnTheScreen();
});

it('saves the annotation', async () => {
    const itemId = await createItem(store);
    const { user, pressButton } = await renderItem(itemId);
    await pressButton(/^Your notes on this book/);

    await user.paste(await screen.findByPlaceholderText(/^What do you want/), 'Reread in January.');
    await pressButton('Save');

    expect((await findItem(store.database, itemId))?.annotation).toBe('Reread in January.');
});

it('shares the title, author and highlights as text', async () => {
    const itemId = await createItem(store);
    await createHighlight(store, { itemId, text: 'Simplify.' });
    const { adapters, pressButton } = await renderItem(itemId);
    const shareText = jest.spyOn(adapters.highlightSharing, 'shareText');

    await pressButton('Share');

    expect(shareText).toHaveBeenCalledWith('Walden\nHenry David Thoreau\n\n“Simplify.”');
});

it('continues an article in the reader', async () => {
    const { id } = await createArticle(store, { progress: 0.4 });
    const { pressButton, onNavigate } = await renderItem(id);

    await pressButton('Continue reading');

    expect(onNavigate).toHaveBeenCalledWith('Reader', { itemId: id });
});

it('lets a lapsed user scan a page of an existing book', async () => {
    store = await createTestStore({ subscriptionStatus: 'lapsed' });
    const itemId = await createItem(store);
    const { pressButton, onNavigate } = await renderItem(itemId);

    await pressButton('Scan a page');

    expect(onNavigate).toHaveBeenCalledWith('Scan', { itemId });
});

it('restores an item that another device has deleted', async () => {
    const itemId = await createItem(store);
    await setFields(store, 'item', itemId, { deletedAt: new Date().toISOString() });
    const { pressButton } = await renderItem(itemId);

    await pressButton('Restore');

    expect(await screen.findByRole('heading', { name: 'Walden' })).toBeOnTheScreen();
});
