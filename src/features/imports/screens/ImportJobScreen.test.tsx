import { screen } from '@testing-library/react-native';

import { buildImportJob, type ImportJobFields } from '@tests/importJobs';
import { mockApi } from '@tests/mockApi';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { ImportJobScreen } from './ImportJobScreen';

const LARGE_IMPORT = { counts: { highlightCount: 5000 }, summary: { needsReviewChoice: true } };

async function renderJob(fields: ImportJobFields = {}) {
    const onGet = jest.fn().mockReturnValue({ body: buildImportJob(fields) });
    const onConfirm = jest.fn().mockReturnValue({ body: buildImportJob({ state: 'importing' }) });
    mockApi({
        'GET /imports/job': onGet,
        'POST /imports/job/confirm': onConfirm,
        'DELETE /imports/job': { status: 204 },
    });
    const result = await renderScreen(ImportJobScreen, { params: { jobId: 'job' } });
    await advanceTime(100);
    const pressButton = async (name: string) => {
        await result.user.press(screen.getByRole('button', { name }));
        await advanceTime(100);
    };
    return { ...result, onGet, onConfirm, pressButton };
}

it('shows the preview when parsing ends', async () => {
    const { onGet } = await renderJob({ state: 'parsing' });

    onGet.mockReturnValue({ body: buildImportJob() });

    expect(await screen.findByLabelText('New books: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('New highlights: 12')).toBeOnTheScreen();
});

it('keeps showing progress when the server stops answering', async () => {
    await renderJob({ state: 'importing' });

    mockApi({});
    await advanceTime(10_000);

    expect(screen.getByText('Adding 12 highlights')).toBeOnTheScreen();
    expect(screen.getByText('Can’t check on it right now')).toBeOnTheScreen();
});

it('says what is skipped and why', async () => {
    await renderJob({ summary: { skipped: [{ reason: 'clipping_limit', count: 45 }] } });

    expect(screen.getByText('45 hidden highlights')).toBeOnTheScreen();
    expect(screen.getByText(/publisher’s clipping limit/)).toBeOnTheScreen();
});

it('does not ask how a small import joins the review', async () => {
    await renderJob();

    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

it('preselects "A few at a time" for a large import and explains the pace', async () => {
    await renderJob(LARGE_IMPORT);

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
        /A few at a time.*10 a day.*500 days/,
    );
});

it('confirms with the selected review choice', async () => {
    const { user, onConfirm, pressButton } = await renderJob(LARGE_IMPORT);

    await user.press(screen.getByText('Not now'));
    await pressButton('Confirm');

    expect(onConfirm).toHaveBeenCalledWith({ body: { reviewChoice: 'none' }, query: {} });
});

it('keeps the preview when Confirm fails', async () => {
    const { pressButton } = await renderJob();
    mockApi({});

    await pressButton('Confirm');

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

it('goes back after discarding the preview', async () => {
    const { onNavigate, pressButton } = await renderJob();

    await pressButton('Discard this import');

    expect(onNavigate).toHaveBeenCalledWith('GO_BACK');
});

it('offers no Confirm when nothing is new', async () => {
    await renderJob({ counts: { itemCount: 0, highlightCount: 0, duplicateCount: 12 } });

    expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm' })).not.toBeOnTheScreen();
});

it('offers Confirm when only a note is new', async () => {
    await renderJob({ counts: { itemCount: 0, highlightCount: 0, noteCount: 1 } });

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

it('disables Practice until the imported cards are on the device', async () => {
    await renderJob({ state: 'done', summary: { practiceHighlightIds: ['highlight'] } });

    expect(screen.getByRole('button', { name: 'Practice now' })).toBeDisabled();
});

it('names the expected file when the import fails', async () => {
    await renderJob({ state: 'failed', errorCode: 'unrecognized_file' });

    expect(screen.getByText(/For Kindle, choose My Clippings\.txt/)).toBeOnTheScreen();
});
