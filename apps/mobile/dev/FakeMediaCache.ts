import type { CachedFile, DownloadRequest, MediaCache } from '@/services/types';

/** Keeps downloads in memory, as object URLs, until the page reloads. */
export class FakeMediaCache implements MediaCache {
  private readonly files = new Map<string, CachedFile>();

  listFiles(): CachedFile[] {
    return [...this.files.values()];
  }

  async downloadFile({ url, name, onProgress, signal }: DownloadRequest): Promise<CachedFile> {
    // The HTTP cache may hold a media element's response, which lacks the CORS header.
    const response = await fetch(url, { signal, cache: 'no-store' });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
    const blob = await response.blob();
    onProgress(1);
    const file = { name, uri: URL.createObjectURL(blob), byteCount: blob.size };
    this.files.set(name, file);
    return file;
  }

  removeFile(name: string): void {
    this.files.delete(name);
  }
}
