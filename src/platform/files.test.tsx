import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';
import { unzip } from 'react-native-zip-archive';

import { CorruptPackageError, StorageFullError } from '../services/files';
import { createFiles } from './files';

// jest-expo backs expo-file-system with the library's own in-memory native module.
jest.mock('react-native-zip-archive', () => ({ unzip: jest.fn() }));

const files = createFiles();

function mockDownload(downloadAsync) {
  return jest.spyOn(File, 'createDownloadTask').mockImplementation((url, file, options) => ({
    downloadAsync: async () => downloadAsync(options),
  }));
}

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of new Directory(Paths.document).list()) entry.delete();
});

describe('createFiles', () => {
  it('writes a file into a directory that does not exist yet', async () => {
    await files.writeFile('exports/2027/note.txt', 'Café');

    expect(await files.readText('exports/2027/note.txt')).toBe('Café');
  });

  it('reads a missing file as null', async () => {
    expect(await files.readText('missing.txt')).toBeNull();
  });

  it('deletes an existing destination before it moves a directory', async () => {
    await files.writeFile('staging/new.txt', 'new');
    await files.writeFile('tiles/old.txt', 'old');
    // The in-memory module always nests a moved directory, unlike both native modules.
    const move = jest.spyOn(Directory.prototype, 'move').mockResolvedValue();

    await files.movePath('staging', 'tiles');

    const [destination] = move.mock.calls[0];
    expect([destination.name, destination.exists]).toEqual(['tiles', false]);
  });

  it('moves a file into a directory that does not exist yet', async () => {
    await files.writeFile('staging/99', 'tile');

    await files.movePath('staging/99', 'tiles/8/41/99');

    expect(await files.listDirectory('tiles/8/41')).toEqual(['99']);
  });

  it('deletes a path off the JavaScript thread, whether or not it exists', async () => {
    await files.deletePath('tiles');

    expect(deleteAsync).toHaveBeenLastCalledWith('file:///mock/document/data/tiles', {
      idempotent: true,
    });
  });

  it('reports an unknown download size as null', async () => {
    mockDownload((options) => options.onProgress({ bytesWritten: 512, totalBytes: -1 }));
    const onProgress = jest.fn();

    await files.downloadFile('http://127.0.0.1/a.zip', 'a.zip', { onProgress });

    expect(onProgress).toHaveBeenCalledWith(512, null);
  });

  it.each([
    ['Unable to download a file: HTTP 404', 404],
    ['Unable to download a file: server returned HTTP 503', 503],
    ['Unable to download a file: The network connection was lost.', null],
  ])('maps "%s" to httpStatus %s', async (message, httpStatus) => {
    mockDownload(() => Promise.reject(new Error(message)));

    const download = files.downloadFile('http://127.0.0.1/a.zip', 'a.zip');

    await expect(download).rejects.toMatchObject({ name: 'DownloadError', httpStatus });
  });

  it('rejects an aborted download whose native task never settles', async () => {
    mockDownload(() => new Promise(() => undefined));
    const controller = new AbortController();
    const { signal } = controller;
    const download = files.downloadFile('http://127.0.0.1/a.zip', 'a.zip', { signal });

    controller.abort();

    await expect(download).rejects.toMatchObject({ name: 'DownloadError', httpStatus: null });
  });

  it('passes decoded paths to the ZIP library', async () => {
    await files.unzipArchive('south bay.zip', 'south bay');

    expect(unzip).toHaveBeenLastCalledWith(
      '/mock/document/data/south bay.zip',
      '/mock/document/data/south bay',
    );
  });

  it('reports a failed extraction as a corrupt package', async () => {
    unzip.mockRejectedValueOnce(new Error('Zip headers not found'));

    await expect(files.unzipArchive('a.zip', 'a')).rejects.toThrow(CorruptPackageError);
  });

  it('reports a failed extraction on a full disk as full storage', async () => {
    unzip.mockRejectedValueOnce(new Error('write failed'));
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);

    await expect(files.unzipArchive('a.zip', 'a')).rejects.toThrow(StorageFullError);
  });
});
