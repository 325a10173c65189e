import { act, screen } from '@testing-library/react-native';

import { findRecord } from '@/services/database/rows';
import { findTagByName } from '@/services/database/tagRepository';
import { setNetworkType } from '@tests/fakes/network';
import { buildErrorResponse, mockApi } from '@tests/mockApi';
import { createHighlight, createTag, createTestStore } from '@tests/records';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { TagSuggestions } from './TagSuggestions';

async function renderSuggestions() {
    const store = await createTestStore();
    const fields = { text: 'A sudden change.', tagIds: [await createTag(store, 'change')] };
    const highlight = { ...fields, id: await createHighlight(store, fields) };
    return {
        ...(await renderScreen(() => <TagSuggestions highlight={highlight} />, { store })),
        highlight,
    };
}

beforeEach(() => {
    mockApi({
        'POST /tag-suggestions': { body: { suggestions: [{ name: 'change' }, { name: 'grief' }] } },
    });
});

it('adds an accepted tag to the existing ones', async () => {
    const { user, store, highlight } = await renderSuggestions();

    await user.press(await screen.findByRole('button', { name: 'Add suggested tag grief' }));

    const newTag = await findTagByName(store.database, 'grief');
    expect(await findRecord(store.database, 'highlight', highlight.id)).toMatchObject({
        tagIds: [...highlight.tagIds, newTag?.id],
    });
});

it('omits a tag that the highlight has', async () => {
    await renderSuggestions();

    expect(await screen.findByText('grief')).toBeOnTheScreen();
    expect(screen.queryByText('change')).not.toBeOnTheScreen();
});

it('does not open the Paywall when the server requires a subscription', async () => {
    mockApi({ 'POST /tag-suggestions': buildErrorResponse(402, 'subscription_required') });
    const { onNavigate } = await renderSuggestions();

    await advanceTime(1000);

    expect(onNavigate).not.toHaveBeenCalled();
});

it('offers no Retry while the device is offline', async () => {
    mockApi({});
    await renderSuggestions();
    await screen.findByRole('button', { name: 'Retry' });

    act(() => setNetworkType('NONE'));

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
