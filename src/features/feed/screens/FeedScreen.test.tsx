import { screen } from '@testing-library/react-native';

import { findRecord } from '@/services/database/rows';
import { createHighlight, createItem, createTestStore } from '@tests/records';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { FeedScreen } from './FeedScreen';

async function renderFeed(texts: string[]) {
    const store = await createTestStore();
    const itemId = await createItem(store);
    const ids = await Promise.all(texts.map((text) => createHighlight(store, { itemId, text })));
    const result = await renderScreen(FeedScreen, { store });
    await screen.findByText('Quote of the day');
    await advanceTime(100);
    return { ...result, itemId, highlightId: ids[0]! };
}

it('offers Import when there are no highlights', async () => {
    const { user, onNavigate } = await renderScreen(FeedScreen);

    await user.press(await screen.findByRole('button', { name: 'Import highlights' }));

    expect(onNavigate).toHaveBeenCalledWith('Import');
});

it('favorites a highlight from its card', async () => {
    const { user, store, highlightId } = await renderFeed(['Simplify.']);

    await user.press(screen.getByRole('button', { name: 'Favorite' }));

    expect(await screen.findByRole('button', { name: 'Unfavorite' })).toBeOnTheScreen();
    expect((await findRecord(store.database, 'highlight', highlightId))?.isFavorite).toBe(true);
});

it('opens a highlight from its text', async () => {
    const { user, onNavigate, highlightId } = await renderFeed(['Simplify.']);

    await user.press(screen.getByText('Simplify.'));

    expect(onNavigate).toHaveBeenCalledWith('HighlightDetail', { highlightId });
});

it('opens the source of a highlight', async () => {
    const { user, onNavigate, itemId } = await renderFeed(['Simplify.']);

    await user.press(screen.getByRole('button', { name: 'Open Walden' }));

    expect(onNavigate).toHaveBeenCalledWith('ItemDetail', { itemId });
});

it('keeps the visible quote when another card becomes the only favorite', async () => {
    const { user } = await renderFeed(['Passage 1', 'Passage 2', 'Passage 3']);
    const getQuoteText = () => screen.getAllByText(/^Passage/)[0]!.props.children;
    const expected = getQuoteText();

    await user.press(screen.getAllByRole('button', { name: 'Favorite' })[1]!);
    await screen.findAllByRole('button', { name: 'Unfavorite' });

    expect(getQuoteText()).toBe(expected);
});
