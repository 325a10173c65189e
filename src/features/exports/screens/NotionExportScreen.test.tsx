import { screen } from '@testing-library/react-native';

import { buildErrorResponse, mockApi } from '@tests/mockApi';
import { buildNotionStatus } from '@tests/notionStatus';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import type { NotionStatus } from '../types';
import { NotionExportScreen } from './NotionExportScreen';

const DISCONNECTED_STATUS: NotionStatus = { connection: null, job: null };
const PAGES = [
    { id: 'page', title: 'Reading notes' },
    { id: 'other', title: 'Research' },
];

function mockServer(status: NotionStatus, routes: Parameters<typeof mockApi>[0] = {}) {
    mockApi({
        'GET /exports/notion': { body: status },
        'GET /exports/notion/pages': ({ query }) => ({
            body: { results: PAGES.filter(({ title }) => title.includes(query.query ?? '')) },
        }),
        ...routes,
    });
}

function renderNotionExport() {
    return renderScreen(NotionExportScreen, { params: {} });
}

it('keeps a token that Notion refuses, and says so', async () => {
    mockServer(DISCONNECTED_STATUS, {
        'PUT /exports/notion/connection': buildErrorResponse(422, 'invalid_token'),
    });
    const { user } = await renderNotionExport();
    await user.type(await screen.findByLabelText('Integration token'), 'wrong');

    await user.press(screen.getByRole('button', { name: 'Connect' }));

    expect(await screen.findByText(/didn’t accept the token/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Integration token')).toHaveDisplayValue('wrong');
});

it('preselects the page of the last export', async () => {
    mockServer(buildNotionStatus({ state: 'done' }));

    await renderNotionExport();

    expect(await screen.findByRole('radio', { name: /Reading notes/ })).toBeChecked();
});

it('explains how to connect a page when a search finds none', async () => {
    mockServer(buildNotionStatus());
    const { user } = await renderNotionExport();

    await user.type(await screen.findByLabelText('Search your pages'), 'Diary', {
        submitEditing: true,
    });

    expect(await screen.findByText('No pages found')).toBeOnTheScreen();
});

it('asks for a new token after the stored one is revoked', async () => {
    mockServer(buildNotionStatus(), {
        'GET /exports/notion/pages': buildErrorResponse(422, 'invalid_token'),
        'DELETE /exports/notion/connection': { body: DISCONNECTED_STATUS },
    });
    const { user } = await renderNotionExport();

    await user.press(await screen.findByRole('button', { name: 'Connect again' }));

    expect(await screen.findByLabelText('Integration token')).toBeOnTheScreen();
});

it('follows a running export to its result', async () => {
    mockServer(buildNotionStatus({ state: 'running' }));
    await renderNotionExport();
    expect(await screen.findByText('14 of 40 items · 312 highlights added')).toBeOnTheScreen();

    mockServer(buildNotionStatus({ state: 'done', addedHighlightCount: 900 }));
    await advanceTime(1500);

    expect(await screen.findByText('Added 900 highlights')).toBeOnTheScreen();
});

it('returns to the page list when the export is stopped', async () => {
    mockServer(buildNotionStatus({ state: 'running' }), {
        'DELETE /exports/notion': { body: buildNotionStatus() },
    });
    const { user } = await renderNotionExport();

    await user.press(await screen.findByRole('button', { name: 'Stop export' }));

    expect(await screen.findByRole('radio', { name: 'Research' })).toBeOnTheScreen();
});

it('gives the reason of a failed export and lets it run again', async () => {
    mockServer(buildNotionStatus({ state: 'failed', errorCode: 'notion_unavailable' }));

    await renderNotionExport();

    expect(await screen.findByText(/Notion isn’t answering/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Export to Notion' })).toBeEnabled();
});
