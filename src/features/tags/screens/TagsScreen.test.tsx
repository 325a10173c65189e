import { screen } from '@testing-library/react-native';

import type { RecordStore } from '@/services/sync/recordStore';
import { createArticle } from '@tests/articles';
import { createHighlight, createTag, createTestStore } from '@tests/records';
import { renderScreen } from '@tests/renderScreen';

import { TagDetailScreen } from './TagDetailScreen';
import { TagsScreen } from './TagsScreen';

let store: RecordStore;
let tagId: string;

beforeEach(async () => {
    store = await createTestStore();
    tagId = await createTag(store, 'nature');
});

async function chooseTagAction(name: string) {
    const result = await renderScreen(TagsScreen, { store });
    await result.user.press(await screen.findByRole('button', { name: 'Actions for nature' }));
    await result.user.press(await screen.findByRole('button', { name }));
    return result;
}

async function renameTag(name: string) {
    const { user } = await chooseTagAction('Rename tag');
    await user.paste(await screen.findByDisplayValue('nature'), name);
    await user.press(screen.getByRole('button', { name: 'Save' }));
}

it('counts only the tagged records that are outside Trash', async () => {
    const deletedItem = await createArticle(store, { tagIds: [tagId], deletedAt: '2027-01-01' });
    await createHighlight(store, { tagIds: [tagId], itemId: deletedItem.id });
    await createArticle(store, { tagIds: [tagId] });
    await createHighlight(store, { tagIds: [tagId] });

    await renderScreen(TagsScreen, { store });

    expect(await screen.findByText('1 item · 1 highlight')).toBeOnTheScreen();
});

it('renames a tag', async () => {
    await renameTag('outdoors');

    expect(await screen.findByText('outdoors')).toBeOnTheScreen();
});

it('asks before a rename merges two tags', async () => {
    await createTag(store, 'outdoors');

    await renameTag('Outdoors');

    expect(await screen.findByText('Merge these tags?')).toBeOnTheScreen();
});

it('brings a deleted tag back on Undo', async () => {
    const { user } = await chooseTagAction('Delete tag');
    await screen.findByText('No tags yet');

    await user.press(await screen.findByRole('button', { name: 'Undo' }));

    expect(await screen.findByText('nature')).toBeOnTheScreen();
});

it('starts a practice of the tag', async () => {
    await createHighlight(store, { tagIds: [tagId] });

    const { onNavigate } = await chooseTagAction('Practice this tag');

    expect(onNavigate).toHaveBeenCalledWith('Practice', { tagId });
});

it('lists only the highlights that have the opened tag', async () => {
    await createHighlight(store, { text: 'Tagged passage', tagIds: [tagId] });
    await createHighlight(store, { text: 'Other passage' });

    await renderScreen(TagDetailScreen, { store, params: { tagId } });

    expect(await screen.findByText(/ passage$/)).toHaveTextContent('Tagged passage');
});
