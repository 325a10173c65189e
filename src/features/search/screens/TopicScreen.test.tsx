import { screen } from '@testing-library/react-native';

import { createHighlight, createItem, createTestStore } from '@tests/records';
import { renderScreen } from '@tests/renderScreen';

import { TopicScreen } from './TopicScreen';

async function renderTopic() {
    const store = await createTestStore();
    const itemId = await createItem(store);
    const highlightIds = [await createHighlight(store, { itemId, text: 'Simplify, simplify.' })];
    const topic = { label: 'Simplicity', keywords: [], highlightIds, itemIds: [itemId] };
    return { ...(await renderScreen(TopicScreen, { store, params: { topic } })), highlightIds };
}

it('lists the highlights and the sources of the topic', async () => {
    await renderTopic();

    expect(await screen.findByText('Simplify, simplify.')).toBeOnTheScreen();
    expect(screen.getByText('Walden')).toBeOnTheScreen();
});

it('starts a practice with the highlights of the topic', async () => {
    const { user, onNavigate, highlightIds } = await renderTopic();

    await user.press(await screen.findByRole('button', { name: 'Practice this topic' }));

    expect(onNavigate).toHaveBeenCalledWith('Practice', { highlightIds });
});
