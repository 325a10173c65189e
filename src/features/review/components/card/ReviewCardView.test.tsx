import { act, fireEvent, screen } from '@testing-library/react-native';

import { findRecord } from '@/services/database/rows';

import { createCard, getRelativeTime } from '../../testing/cards';
import { finishTransition, pressButtons, renderReview } from '../../testing/renderReview';

it('marks the highlight as a favorite', async () => {
    await renderReview(2);

    await pressButtons('Favorite');

    expect(screen.getByRole('button', { name: 'Remove from favorites' })).toBeOnTheScreen();
});

it('edits the text and stays on the same card', async () => {
    await renderReview(3);
    await pressButtons(/^Good/, 'Edit', 'Edit text');

    fireEvent.changeText(screen.getByDisplayValue('Highlight 2'), 'Simplify, simplify.');
    await pressButtons('Save');

    expect(screen.getByText('Simplify, simplify.')).toBeOnTheScreen();
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

it('saves a note to its own highlight when a sync replaces the current card', async () => {
    const { store, firstId } = await renderReview(2);
    await pressButtons('Edit', 'Add a note');
    fireEvent.changeText(screen.getByPlaceholderText('Why does this matter to you?'), 'Reread');
    await act(() => createCard(store, { dueAt: getRelativeTime(-9) }));
    await finishTransition();

    await pressButtons('Save');

    expect(await findRecord(store.database, 'highlight', firstId)).toMatchObject({
        note: 'Reread',
    });
});

it('opens the source', async () => {
    const { onNavigate } = await renderReview(1);

    await pressButtons('More', 'Open source');

    expect(onNavigate).toHaveBeenCalledWith('ItemDetail', { itemId: expect.any(String) });
});

it('moves on when the highlight is removed from review', async () => {
    await renderReview(2);

    await pressButtons('More', 'Remove from review');

    expect(screen.getByText('Highlight 2')).toBeOnTheScreen();
});

it('brings a removed highlight back on Undo', async () => {
    await renderReview(2);

    await pressButtons('More', 'Remove from review', 'Undo');

    expect(screen.getByText('Highlight 1')).toBeOnTheScreen();
});

describe('in Recall mode', () => {
    it('hides a phrase, also from screen readers, and withholds the grades', async () => {
        const { user } = await renderReview(1);

        await user.press(screen.getByRole('radio', { name: 'Recall' }));

        expect(await screen.findByLabelText('hidden phrase 1')).toBeOnTheScreen();
        expect(screen.queryByText(/Highlight/)).not.toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /^Good/ })).not.toBeOnTheScreen();
    });

    it('reveals the phrase when the card is tapped', async () => {
        const { user } = await renderReview(1, { isRecallEnabled: true });

        await user.press(screen.getByText('Walden'));

        expect(screen.getByLabelText('Highlight 1')).toBeOnTheScreen();
    });

    it('hides a phrase of the next card again', async () => {
        await renderReview(2, { isRecallEnabled: true });

        await pressButtons('Reveal phrase', /^Good/);

        expect(screen.getByLabelText('hidden phrase 2')).toBeOnTheScreen();
    });

    it('hides the words that the user chooses', async () => {
        await renderReview(1, { isRecallEnabled: true });

        await pressButtons('Edit', 'Choose hidden words', '1', 'Done');

        expect(screen.getByLabelText('Highlight hidden phrase')).toBeOnTheScreen();
    });
});
