import { ApiError } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { ContentPage } from '@/api/types';
import type { Database } from '@/database/database';

import { saveContentPage, storedContentCursor } from './contentStorage';

async function fetchContentPage(api: ApiClient, since: number): Promise<ContentPage> {
  const { data, response } = await api.GET('/content', { params: { query: { since } } });
  if (!data) throw new ApiError(`GET /content?since=${since}`, response);
  // openapi-fetch's response type widens tuples, such as a map position, to arrays.
  return data as ContentPage;
}

/**
 * Downloads what changed since the last download. Each page is stored with its cursor in one
 * transaction, so an interrupted download resumes at the next page.
 */
export async function downloadContent(
  api: ApiClient,
  database: Database,
  onPageSaved: (page: ContentPage) => void,
): Promise<void> {
  let cursor = await database.read(storedContentCursor.load);
  for (;;) {
    const since = cursor.version;
    const page = await fetchContentPage(api, since);
    // A new epoch means that the server's database was replaced, and its versions with it.
    if (since > 0 && page.epoch !== cursor.epoch) {
      cursor = { epoch: page.epoch, version: 0 };
      continue;
    }
    if (page.version !== since) {
      await database.write((tx) => saveContentPage(tx, page, since));
      onPageSaved(page);
    }
    if (!page.hasMore) return;
    cursor = page;
  }
}
