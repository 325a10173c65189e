import { screen } from '@testing-library/react-native';

import { findRecord } from '@/services/database/rows';
import { createTestStore } from '@tests/records';
import { renderScreen } from '@tests/renderScreen';

import { HighlightSchedulePanel } from './HighlightSchedulePanel';
import { createCard, gradeFirstCard } from '../testing/cards';
import { pressButtons } from '../testing/renderReview';

beforeEach(async () => {
    jest.setSystemTime(new Date(2027, 0, 14, 8));
    const store = await createTestStore();
    const id = await createCard(store, { intervalDays: 3 });
    await gradeFirstCard(store, 'good');
    const highlight = await findRecord(store.database, 'highlight', id);
    await renderScreen(() => <HighlightSchedulePanel highlight={highlight!} />, { store });
});

it('shows the next due date', () => {
    expect(screen.getByText('Due in 7 days')).toBeOnTheScreen();
});

it('lists each grade with its date and interval', async () => {
    await pressButtons(/^Grade history/);

    for (const text of ['Good', 'Jan 14', 'Back in 7.5 days']) {
        expect(screen.getByText(text)).toBeOnTheScreen();
    }
});
