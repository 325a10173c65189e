import { screen, userEvent } from '@testing-library/react-native';

import type { User } from '@/services/api/types';
import { createTestStore } from '@tests/records';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { createCards } from './cards';
import { TRANSITION_DURATION_MS } from '../hooks/useReviewSession';
import { ReviewSessionScreen } from '../screens/ReviewSessionScreen';

/** Renders the daily review of `cardCount` cards with an interval of 3 days. */
export async function renderReview(cardCount: number, userFields: Partial<User> = {}) {
    const store = await createTestStore(userFields);
    const ids = await createCards(store, cardCount, { intervalDays: 3, repetitions: 2 });
    return { firstId: ids[0]!, ...(await renderScreen(ReviewSessionScreen, { store })) };
}

export async function finishTransition() {
    await advanceTime(100);
    await advanceTime(TRANSITION_DURATION_MS);
}

/** Presses each button in turn and lets its card or sheet animation end. */
export async function pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) {
        await userEvent.press(screen.getByRole('button', { name }));
        await finishTransition();
    }
}
