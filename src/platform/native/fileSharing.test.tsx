import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileSharing } from './fileSharing';
import { fileStorage } from './fileStorage';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('gives the share sheet the URI and type of the stored file', async () => {
    await fileStorage.writeFile('user/exports/margent.csv', 'text,note');

    await fileSharing.shareFile('user/exports/margent.csv', 'text/csv');

    const [uri, options] = jest.mocked(shareAsync).mock.calls[0]!;
    expect(await new File(uri).text()).toBe('text,note');
    expect(options).toEqual({ mimeType: 'text/csv' });
});
