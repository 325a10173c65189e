import { fireEvent, screen } from '@testing-library/react-native';

import { createHighlight, createItem, createTestStore } from '@tests/records';
import { renderScreen } from '@tests/renderScreen';

import { ItemReviewSection } from './ItemReviewSection';
import { pressButtons } from '../testing/renderReview';

beforeEach(async () => {
    const store = await createTestStore();
    const itemId = await createItem(store);
    for (const inReview of [true, true, false]) await createHighlight(store, { itemId, inReview });
    await renderScreen(() => <ItemReviewSection itemId={itemId} />, { store });
});

it('switches a whole book out of review', async () => {
    fireEvent(screen.getByLabelText('Include in review'), 'valueChange', false);

    expect(await screen.findByText('0 of 3 highlights')).toBeOnTheScreen();
});

it('restores only the highlights that were in review on Undo', async () => {
    fireEvent(screen.getByLabelText('Include in review'), 'valueChange', false);
    await screen.findByText('0 of 3 highlights');

    await pressButtons('Undo');

    expect(screen.getByText('2 of 3 highlights')).toBeOnTheScreen();
});
