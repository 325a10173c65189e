import { screen } from '@testing-library/react-native';

import { createHighlight, createItem, createTestStore } from '@tests/records';
import { renderScreen } from '@tests/renderScreen';

import { PracticeScreen } from './PracticeScreen';
import { createCard } from '../testing/cards';
import { pressButtons } from '../testing/renderReview';

it('practices one book and starts a streak', async () => {
    const store = await createTestStore();
    const itemId = await createItem(store);
    await createHighlight(store, { itemId });
    await createHighlight(store);
    await renderScreen(PracticeScreen, { store, params: { itemId } });

    await pressButtons('Good, Knew it');

    expect(screen.getByText('1 card practiced')).toBeOnTheScreen();
    expect(screen.getByText('Streak started')).toBeOnTheScreen();
});

it('points to Review when every highlight is due', async () => {
    const store = await createTestStore();
    await createCard(store);
    const { onNavigate } = await renderScreen(PracticeScreen, { store });

    await pressButtons('Go to Review');

    expect(onNavigate).toHaveBeenCalledWith('Home', { screen: 'Review' });
});
