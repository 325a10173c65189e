import { getUser } from '@/services/database/userRepository';
import type { RecordStore } from '@/services/sync/recordStore';
import { createFakeFileStorage } from '@tests/fakes/fileStorage';

import { enqueueUpload } from '../uploadQueue';

const PICKED_FILE = { uri: 'file:///cache/walden.epub', name: 'Walden.epub', lastModified: 0 };

/** Queues "Walden.epub" as an earlier launch would have, whose picked file no longer exists. */
export async function enqueueTestUpload(store: RecordStore) {
    const files = new Map([[PICKED_FILE.uri, Buffer.from('Walden')]]);
    const fileStorage = createFakeFileStorage(files);
    await enqueueUpload(fileStorage, (await getUser(store.database)).id, PICKED_FILE);
    files.delete(PICKED_FILE.uri);
    return { files, fileStorage };
}
