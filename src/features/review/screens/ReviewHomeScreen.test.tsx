import { screen } from '@testing-library/react-native';

import { updateSyncState } from '@/services/database/syncStateRepository';
import type { RecordStore } from '@/services/sync/recordStore';
import { createHighlight, createTestStore } from '@tests/records';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { ReviewHomeScreen } from './ReviewHomeScreen';
import {
    createCard,
    createCards,
    finishDailyReview,
    getRelativeTime,
    gradeFirstCard,
    recordPractice,
} from '../testing/cards';

const ONE_MINUTE_MS = 60_000;

let store: RecordStore;

beforeEach(async () => {
    jest.setSystemTime(new Date(2027, 0, 14, 23, 59));
    store = await createTestStore({ dailyCardCount: 5 });
});

it("shows today's remaining count, not the backlog", async () => {
    await createCards(store, 12);
    await gradeFirstCard(store);

    await renderScreen(ReviewHomeScreen, { store });

    expect(screen.getByLabelText('4 cards due')).toBeOnTheScreen();
    expect(screen.getByText('1 of 5 done')).toBeOnTheScreen();
});

it('says "All caught up" with the next due day and the reminder time', async () => {
    await createCard(store, { dueAt: getRelativeTime(3) });

    await renderScreen(ReviewHomeScreen, { store });

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
    expect(screen.getByText(/^Next card in 3 days at 0?8:00/)).toBeOnTheScreen();
});

it('says "Done for today" at the quota and offers the other due cards', async () => {
    const highlightIds = (await createCards(store, 7)).slice(5);
    await finishDailyReview(store);
    const { user, onNavigate } = await renderScreen(ReviewHomeScreen, { store });

    await user.press(await screen.findByRole('button', { name: 'Review more' }));

    expect(screen.getByText('Done for today')).toBeOnTheScreen();
    expect(onNavigate).toHaveBeenCalledWith('ReviewSession', { highlightIds });
});

it('offers 10 new highlights while deferred cards remain', async () => {
    await createCards(store, 20, { isDeferred: true });
    await finishDailyReview(store);

    await renderScreen(ReviewHomeScreen, { store });

    expect(await screen.findByRole('button', { name: '10 new highlights' })).toBeOnTheScreen();
});

it('recomputes the queue and the streak at midnight', async () => {
    await recordPractice(store, await createHighlight(store), [-1]);
    await renderScreen(ReviewHomeScreen, { store });
    await screen.findByText('1-day streak');

    await advanceTime(ONE_MINUTE_MS);

    expect(await screen.findByLabelText('1 card due')).toBeOnTheScreen();
    expect(screen.getByText('Start a streak today')).toBeOnTheScreen();
});

it('shows the reviewed days of an earlier month', async () => {
    await recordPractice(store, await createCard(store), [-15, -14]);
    const { user } = await renderScreen(ReviewHomeScreen, { store });

    await user.press(screen.getByRole('button', { name: 'Longest streak 2. Open calendar' }));
    await user.press(await screen.findByRole('button', { name: 'Previous month' }));

    expect(screen.getByLabelText('Thursday, December 31, reviewed')).toBeOnTheScreen();
});

it('offers Import when there are no highlights', async () => {
    const { user, onNavigate } = await renderScreen(ReviewHomeScreen, { store });

    await user.press(await screen.findByRole('button', { name: 'Import highlights' }));

    expect(onNavigate).toHaveBeenCalledWith('Import');
});

it('does not claim to be empty before the first sync', async () => {
    await updateSyncState(store.database, { hasCompletedFirstSync: false });

    await renderScreen(ReviewHomeScreen, { store });

    expect(await screen.findByText('Getting your library')).toBeOnTheScreen();
});
