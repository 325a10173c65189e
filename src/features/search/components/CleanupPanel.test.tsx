import { screen } from '@testing-library/react-native';

import { findRecord } from '@/services/database/rows';
import { mockApi } from '@tests/mockApi';
import { createHighlight, createTestStore } from '@tests/records';
import { renderScreen } from '@tests/renderScreen';

import { CleanupPanel } from './CleanupPanel';

async function requestCleanup(originalText: string, cleanedText: string) {
    const store = await createTestStore();
    const id = await createHighlight(store, { text: originalText });
    mockApi({
        'POST /cleanup': { body: { text: cleanedText, segments: [{ originalText, cleanedText }] } },
    });
    const { user } = await renderScreen(
        () => <CleanupPanel highlight={{ id, text: originalText }} />,
        { store },
    );
    await user.press(screen.getByRole('button', { name: 'Clean up text' }));
    return {
        user,
        readText: async () => (await findRecord(store.database, 'highlight', id))?.text,
    };
}

it('stores the cleaned text on Accept', async () => {
    const { user, readText } = await requestCleanup('rnind', 'mind');

    await user.press(await screen.findByRole('button', { name: 'Accept' }));

    expect(await readText()).toBe('mind');
});

it('restores the original text on Undo', async () => {
    const { user, readText } = await requestCleanup('rnind', 'mind');
    await user.press(await screen.findByRole('button', { name: 'Accept' }));

    await user.press(await screen.findByRole('button', { name: 'Undo' }));

    expect(await readText()).toBe('rnind');
});

it('keeps the text on Reject', async () => {
    const { user, readText } = await requestCleanup('rnind', 'mind');

    await user.press(await screen.findByRole('button', { name: 'Reject' }));

    expect(await screen.findByRole('button', { name: 'Clean up text' })).toBeOnTheScreen();
    expect(await readText()).toBe('rnind');
});

it('says that correct text needs no cleanup', async () => {
    await requestCleanup('mind', 'mind');

    expect(await screen.findByText('Nothing to clean up')).toBeOnTheScreen();
});
