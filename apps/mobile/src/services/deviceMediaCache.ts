import { Directory, File, Paths } from 'expo-file-system';

import type { CachedFile, MediaCache } from './types';

/** In the document directory, because the system may empty the cache directory at any time. */
function ensureMediaDirectory(): Directory {
  const directory = new Directory(Paths.document, 'media');
  directory.create({ idempotent: true });
  return directory;
}

function toCachedFile(file: File): CachedFile {
  return { name: file.name, uri: file.uri, byteCount: file.size };
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

export function createDeviceMediaCache(): MediaCache {
  return {
    listFiles() {
      return ensureMediaDirectory()
        .list()
        .filter((entry) => entry instanceof File)
        .map(toCachedFile);
    },
    async downloadFile({ url, name, onProgress, signal }) {
      // Android streams into the destination, so the file moves in only when it is complete.
      const partialFile = new File(Paths.cache, `${name}.partial`);
      try {
        await File.downloadFileAsync(url, partialFile, {
          idempotent: true,
          signal,
          // `totalBytes` is -1 for a response without Content-Length.
          onProgress: ({ bytesWritten, totalBytes }) =>
            onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
        });
        const file = new File(ensureMediaDirectory(), name);
        await partialFile.move(file, { overwrite: true });
        return toCachedFile(file);
      } catch (error) {
        deleteIfExists(partialFile);
        throw error;
      }
    },
    removeFile(name) {
      deleteIfExists(new File(ensureMediaDirectory(), name));
    },
  };
}
