import { act, screen } from '@testing-library/react-native';

import type { Schemas } from '@/services/api/types';
import { createFakeFileSharing } from '@tests/fakes/fileSharing';
import { setNetworkType } from '@tests/fakes/network';
import { buildErrorResponse, mockApi } from '@tests/mockApi';
import { createHighlight, createItem, createTag, createTestStore } from '@tests/records';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { ExportScreen } from './ExportScreen';

const SYNC_RESPONSE: Schemas['SyncResponse'] = {
    changeResults: [],
    records: [],
    cursor: 0,
    hasMore: false,
    epoch: '1',
};

function mockServer(routes: Parameters<typeof mockApi>[0] = {}) {
    mockApi({
        'POST /sync': ({ body }) => {
            const { changes = [] } = body as Schemas['SyncRequest'];
            const changeResults = changes.map(({ id }) => ({ id, status: 'applied', error: null }));
            return { body: { ...SYNC_RESPONSE, changeResults } };
        },
        'GET /exports/markdown': ({ query }) => ({ body: query }),
        ...routes,
    });
}

async function renderLibrary() {
    const store = await createTestStore();
    const tagId = await createTag(store, 'nature');
    await createTag(store, 'unused');
    const itemId = await createItem(store);
    await createHighlight(store, { itemId });
    await createHighlight(store, { itemId, tagIds: [tagId] });
    await createHighlight(store, { itemId: await createItem(store, { tagIds: [tagId] }) });
    const fileSharing = createFakeFileSharing();
    const view = await renderScreen(ExportScreen, { store, adapters: { fileSharing } });

    async function pressButton(name: string) {
        await view.user.press(await screen.findByRole('button', { name }));
        await advanceTime(300);
    }
    async function chooseTag(name: string) {
        await view.user.press(screen.getByRole('radio', { name: /One tag/ }));
        await pressButton(name);
    }
    return { ...view, tagId, fileSharing, pressButton, chooseTag };
}

beforeEach(() => mockServer());

it('counts the whole library', async () => {
    await renderLibrary();

    expect(screen.getByText('3 highlights · 2 items')).toBeOnTheScreen();
});

it('counts tagged highlights and highlights of tagged items', async () => {
    const { chooseTag } = await renderLibrary();

    await chooseTag('#nature');

    expect(screen.getByText('2 highlights · 2 items')).toBeOnTheScreen();
});

it('shares the file of the chosen tag', async () => {
    const { adapters, chooseTag, fileSharing, pressButton, tagId } = await renderLibrary();
    await chooseTag('#nature');

    await pressButton('Export Markdown');

    const [path] = fileSharing.shareFile.mock.calls[0]!;
    expect(path).toMatch(/\/margent-\d{4}-\d\d-\d\d\.md$/);
    expect(await adapters.fileStorage.readText(path)).toContain(tagId);
});

it.each(['GET /exports/markdown', 'POST /sync'])('shares nothing if %s fails', async (route) => {
    mockServer({ [route]: buildErrorResponse(503, 'unavailable') });
    const { fileSharing, pressButton } = await renderLibrary();

    await pressButton('Export Markdown');

    expect(screen.getByText(/^Couldn’t export/)).toBeOnTheScreen();
    expect(fileSharing.shareFile).not.toHaveBeenCalled();
});

it('passes the chosen tag to the Notion export', async () => {
    const { chooseTag, onNavigate, pressButton, tagId, user } = await renderLibrary();
    await chooseTag('#nature');
    await user.press(screen.getByRole('radio', { name: /Notion/ }));

    await pressButton('Continue to Notion');

    expect(onNavigate).toHaveBeenCalledWith('NotionExport', { tagId });
});

it('cannot export a tag that nothing has', async () => {
    const { chooseTag } = await renderLibrary();

    await chooseTag('#unused');

    expect(screen.getByRole('button', { name: 'Export Markdown' })).toBeDisabled();
});

it('says why it cannot export offline', async () => {
    await renderLibrary();

    act(() => setNetworkType('NONE'));

    expect(screen.getByText('Exporting needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export Markdown' })).toBeDisabled();
});

it('says that an empty library has nothing to export', async () => {
    await renderScreen(ExportScreen);

    expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});
