import { waitFor } from '@testing-library/react-native';

import { createMediaTestRuntime } from '@testing/media';

import { summarizeDownloads } from './downloadStore';

const URLS = ['/media/a.mp3', '/media/b.mp3'];

let runtime, downloadFile;
const getDownloads = () => runtime.downloadStore.getState();
const getSummary = () => summarizeDownloads(getDownloads(), URLS);

/** Reports half of the file, and rejects once it is aborted. */
function stallDownload({ onProgress, signal }) {
  return new Promise((_resolve, reject) => {
    if (signal.aborted) return reject(new Error('Aborted'));
    onProgress(0.5);
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

beforeEach(async () => {
  ({ runtime, downloadFile } = await createMediaTestRuntime());
});

it('adds up the sizes of the downloaded files', async () => {
  await getDownloads().downloadFiles(URLS);

  expect(getSummary()).toMatchObject({ downloadedCount: 2, byteCount: 2000, isDownloading: false });
});

it('downloads a file once when it is requested twice', async () => {
  await Promise.all([getDownloads().downloadFiles(URLS), getDownloads().downloadFiles(URLS)]);

  expect(downloadFile).toHaveBeenCalledTimes(2);
});

it('reports the progress across all files', async () => {
  await getDownloads().downloadFiles([URLS[0]]);
  downloadFile.mockImplementation(stallDownload);

  void getDownloads().downloadFiles(URLS);

  await waitFor(() => expect(getSummary()).toMatchObject({ isDownloading: true, progress: 0.75 }));
});

it('resolves a cancelled download without a file', async () => {
  downloadFile.mockImplementation(stallDownload);
  const download = getDownloads().downloadFiles(URLS);

  getDownloads().cancelDownloads(URLS);
  await download;

  expect(getSummary()).toMatchObject({ downloadedCount: 0, isDownloading: false });
});

it('cancels the remaining files after a failure', async () => {
  downloadFile.mockRejectedValueOnce(new Error('Disk full')).mockImplementation(stallDownload);

  await expect(getDownloads().downloadFiles(URLS)).rejects.toThrow('Disk full');

  expect(getSummary()).toMatchObject({ downloadedCount: 0, isDownloading: false });
});

it('removes every file from the media cache', async () => {
  const removeFile = jest.spyOn(runtime.services.mediaCache, 'removeFile');
  await getDownloads().downloadFiles(URLS);

  getDownloads().removeAllFiles();

  expect(removeFile.mock.calls).toEqual([['a.mp3'], ['b.mp3']]);
  expect(getSummary().downloadedCount).toBe(0);
});
