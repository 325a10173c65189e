import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { listSourcedHighlights } from '@/services/database/highlightRepository';
import type { RecordStore } from '@/services/sync/recordStore';
import { createArticle } from '@tests/articles';
import { createHighlight, createTestStore } from '@tests/records';
import { renderScreen } from '@tests/renderScreen';

import { TrashScreen } from './TrashScreen';

let store: RecordStore;

beforeEach(async () => {
    store = await createTestStore();
});

function getPastTimestamp(ageDays: number) {
    return subHours(new Date(), ageDays * 24).toISOString();
}

it('shows how long a deleted item can be restored', async () => {
    await createArticle(store, { deletedAt: getPastTimestamp(29.5) });

    await renderScreen(TrashScreen, { store });

    expect(await screen.findByText('1 day left')).toBeOnTheScreen();
});

it('lists neither expired items nor merged duplicates', async () => {
    const { id } = await createArticle(store, { deletedAt: getPastTimestamp(31) });
    await createArticle(store, { deletedAt: getPastTimestamp(1), mergedIntoId: id });

    await renderScreen(TrashScreen, { store });

    expect(await screen.findByText('No deleted items')).toBeOnTheScreen();
});

it('restores an item together with its highlights', async () => {
    const item = await createArticle(store, { deletedAt: getPastTimestamp(1) });
    const highlightId = await createHighlight(store, { itemId: item.id });
    const { user } = await renderScreen(TrashScreen, { store });

    await user.press(await screen.findByRole('button', { name: 'Restore' }));

    await screen.findByText('No deleted items');
    expect(await listSourcedHighlights(store.database, [highlightId])).toHaveLength(1);
});

it('restores a highlight', async () => {
    const highlightId = await createHighlight(store, { deletedAt: getPastTimestamp(1) });
    const { user } = await renderScreen(TrashScreen, { store });
    await user.press(screen.getByRole('radio', { name: 'Highlights' }));

    await user.press(await screen.findByRole('button', { name: 'Restore' }));

    await screen.findByText('No deleted highlights');
    expect(await listSourcedHighlights(store.database, [highlightId])).toHaveLength(1);
});
