import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { createItem, createTestStore } from '@tests/records';
import { renderScreen } from '@tests/renderScreen';

import { StatsScreen } from './StatsScreen';
import { createPracticeLog } from '../testing/grades';

it('shows an empty state for reading time, highlights and grades', async () => {
    await renderScreen(StatsScreen);

    expect(await screen.findByText('Nothing read this week')).toBeOnTheScreen();
    expect(screen.getByText('None saved yet')).toBeOnTheScreen();
    expect(screen.getByText(/Review a few cards/)).toBeOnTheScreen();
});

it('includes earlier weeks after switching to Month', async () => {
    jest.setSystemTime(new Date(2027, 2, 18));
    const store = await createTestStore();
    const startedAt = subDays(new Date(), 10).toISOString();
    const fields = { itemId: await createItem(store), startedAt, seconds: 228 * 60 };
    await store.writeRecords((writer) => writer.createRecord('readingSession', fields));
    const { user } = await renderScreen(StatsScreen, { store });

    await user.press(screen.getByRole('radio', { name: 'Month' }));

    expect(await screen.findByText('Up 3 h 48 min this month')).toBeOnTheScreen();
});

it('shows the share of cards not graded Again', async () => {
    const store = await createTestStore();
    for (const grade of ['again', 'hard', 'good', 'easy'] as const) {
        await createPracticeLog(store, grade);
    }

    await renderScreen(StatsScreen, { store });

    expect(await screen.findByText('75%')).toBeOnTheScreen();
});
