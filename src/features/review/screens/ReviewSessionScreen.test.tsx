import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';

import type { FakeKeyboardShortcuts } from '@tests/fakes/keyboardShortcuts';
import { createTestStore } from '@tests/records';
import { renderScreen } from '@tests/renderScreen';

import { ReviewSessionScreen } from './ReviewSessionScreen';
import { createCard, createCards, getCard, recordPractice } from '../testing/cards';
import { finishTransition, pressButtons, renderReview } from '../testing/renderReview';

it('shows on each grade the interval that it will store', async () => {
    await renderReview(1);

    for (const name of ['Again, 1 day', 'Hard, 3.6 days', 'Good, 7.5 days', 'Easy, 9.8 days']) {
        expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
});

it('shows and announces the next card after a grade', async () => {
    await renderReview(3);

    await pressButtons(/^Good/);

    expect(screen.getByText('Highlight 2')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Highlight 2');
});

it('grades one card for a double tap', async () => {
    const { user } = await renderReview(3);

    await user.press(screen.getByRole('button', { name: /^Good/ }));
    await pressButtons(/^Good/);

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

it.each([
    { translationX: 150, intervalDays: 7.5 },
    { translationX: -150, intervalDays: 1 },
    { translationX: 60, intervalDays: 3 },
])('leaves an interval of $intervalDays after a drag of $translationX', async (testCase) => {
    const { store, firstId } = await renderReview(2);

    fireGestureHandler(getByGestureTestId('cardSwipe'), [{ translationX: testCase.translationX }]);
    await finishTransition();

    expect((await getCard(store, firstId)).intervalDays).toBe(testCase.intervalDays);
});

it('grades with a number key', async () => {
    const { store, firstId, adapters } = await renderReview(2);

    act(() => (adapters.keyboardShortcuts as FakeKeyboardShortcuts).pressKey('4'));
    await finishTransition();

    expect((await getCard(store, firstId)).ease).toBe(2.65);
});

it('keeps the card and says so when a grade cannot be saved', async () => {
    const { store } = await renderReview(2);
    await store.database.executeScript('PRAGMA query_only = ON');

    await pressButtons(/^Good/);

    expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByText('Highlight 1')).toBeOnTheScreen();
});

it('disables undo on the first card', async () => {
    await renderReview(2);

    expect(screen.getByRole('button', { name: 'Undo last grade' })).toBeDisabled();
});

it('explains the grades only in the first review', async () => {
    const { store } = await renderReview(2, { hasSeenGradeGuide: false });
    await pressButtons('Got it');
    screen.unmount();

    await renderScreen(ReviewSessionScreen, { store });

    expect(screen.queryByText('How grading works')).not.toBeOnTheScreen();
});

describe('the summary', () => {
    it('counts each grade', async () => {
        await renderReview(3);

        await pressButtons(/^Good/, /^Again/, /^Good/);

        expect(screen.getByText('3 cards reviewed')).toBeOnTheScreen();
        expect(screen.getByLabelText('Good: 2')).toBeOnTheScreen();
        expect(await screen.findByText('1 card is due tomorrow')).toBeOnTheScreen();
    });

    it('shows the extended streak and its milestone', async () => {
        const store = await createTestStore();
        await recordPractice(store, await createCard(store), [-2, -1]);
        await renderScreen(ReviewSessionScreen, { store });

        await pressButtons(/^Good/);

        expect(screen.getByLabelText('3 day streak')).toBeOnTheScreen();
        expect(screen.getByText('3-day milestone')).toBeOnTheScreen();
    });

    it('returns to the last card on undo', async () => {
        await renderReview(2);

        await pressButtons(/^Good/, /^Good/, 'Undo last grade');

        expect(screen.getByText('Highlight 2')).toBeOnTheScreen();
    });

    it('offers deferred highlights beyond the quota', async () => {
        const store = await createTestStore({ dailyCardCount: 1 });
        const [, ...highlightIds] = await createCards(store, 3, { isDeferred: true });
        const { user, onNavigate } = await renderScreen(ReviewSessionScreen, { store });
        await pressButtons(/^Good/);

        await user.press(await screen.findByRole('button', { name: '2 new highlights' }));

        expect(onNavigate).toHaveBeenCalledWith('ReviewSession', { highlightIds });
    });
});
