import { File, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';

import { fileStorage } from './fileStorage';

const PATH = 'user/items/1/file.pdf';

beforeEach(() => fileStorage.deleteDirectory('user'));

it('writes into directories that do not exist yet', async () => {
    await fileStorage.writeFile(PATH, 'Größe');

    expect(await fileStorage.readText(PATH)).toBe('Größe');
});

it('deletes the files below a directory', async () => {
    await fileStorage.writeFile(PATH, '%PDF');

    await fileStorage.deleteDirectory('user');

    expect(await fileStorage.getFileSize(PATH)).toBeNull();
});

it('copies a picked file', async () => {
    const pickedFile = new File(Paths.cache, 'picked.pdf');
    pickedFile.write('%PDF');

    await fileStorage.copyFile(pickedFile.uri, PATH);

    expect(await fileStorage.getFileSize(PATH)).toBe(4);
});

it('asks the native module for only the requested range', async () => {
    await fileStorage.readBase64(PATH, { offset: 300, length: 60 });

    expect(readAsStringAsync).toHaveBeenCalledWith(expect.stringContaining(PATH), {
        encoding: 'base64',
        position: 300,
        length: 60,
    });
});

it('moves a finished download to its path', async () => {
    await fileStorage.downloadFile('http://api.localhost/items/1/file', PATH);

    expect(await fileStorage.getFileSize(PATH)).not.toBeNull();
});

it('leaves nothing at the path of an interrupted download', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
        (destination as File).write('%P');
        throw new Error('Connection lost');
    });

    const download = fileStorage.downloadFile('http://api.localhost/items/1/file', PATH);

    await expect(download).rejects.toThrow('Connection lost');
    expect(await fileStorage.getFileSize(PATH)).toBeNull();
});
