import { Directory, File, Paths } from 'expo-file-system';

import { createDeviceMediaCache } from './deviceMediaCache';

const { downloadFile, listFiles, removeFile } = createDeviceMediaCache();

/** Downloads through a transfer that writes 4 bytes and then calls `finishTransfer`. */
function downloadSong(finishTransfer = (_options) => {}, onProgress = jest.fn()) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination, options) => {
    await destination.write('data');
    finishTransfer(options);
    return destination;
  });
  const { signal } = new AbortController();
  return downloadFile({ url: 'http://server/song.mp3', name: 'song.mp3', onProgress, signal });
}

afterEach(() => new Directory(Paths.document, 'media').list().forEach((file) => file.delete()));

it('lists a completed download with its size', async () => {
  const file = await downloadSong();

  expect(file).toMatchObject({ name: 'song.mp3', byteCount: 4 });
  expect(listFiles()).toEqual([file]);
});

it('does not list a file during its transfer', async () => {
  let actual;

  await downloadSong(() => (actual = listFiles()));

  expect(actual).toEqual([]);
});

it('leaves no file behind when the transfer fails', async () => {
  const download = downloadSong(() => {
    throw new Error('Connection reset');
  });

  await expect(download).rejects.toThrow('Connection reset');
  expect([...listFiles(), ...Paths.cache.list()]).toEqual([]);
});

it.each([
  [8, 0.5],
  [-1, 0],
])('reports 4 of %d bytes as progress %d', async (totalBytes, expected) => {
  const onProgress = jest.fn();

  await downloadSong((options) => options.onProgress({ bytesWritten: 4, totalBytes }), onProgress);

  expect(onProgress).toHaveBeenCalledWith(expected);
});

it('removes a file', async () => {
  await downloadSong();

  removeFile('song.mp3');

  expect(listFiles()).toEqual([]);
});
