import { screen } from '@testing-library/react-native';

import { LibraryScreen } from '@/features/library/screens/LibraryScreen';
import { captureUploads } from '@tests/fakes/xmlHttpRequest';
import { createTestStore } from '@tests/records';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { enqueueTestUpload } from './testing/enqueueTestUpload';

async function launchWithQueuedUpload() {
    const requests = captureUploads();
    const store = await createTestStore();
    const { files, fileStorage } = await enqueueTestUpload(store);
    const { user } = await renderScreen(LibraryScreen, { store, adapters: { fileStorage } });
    await screen.findByText('Walden.epub');
    await advanceTime(100);
    return { requests, files, user };
}

it('keeps a copy of a queued file', async () => {
    const { files } = await enqueueTestUpload(await createTestStore());

    expect([...files.values()].map(String)).toEqual(['Walden']);
});

it('sends a file that was queued before the launch', async () => {
    const { requests } = await launchWithQueuedUpload();

    expect(requests).toHaveLength(1);
});

it('deletes the copy of a cancelled upload', async () => {
    const { files, user } = await launchWithQueuedUpload();

    await user.press(screen.getByRole('button', { name: 'Cancel upload' }));
    await advanceTime(100);

    expect(files.size).toBe(0);
});
