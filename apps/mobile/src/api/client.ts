import createClient, { type Client } from 'openapi-fetch';

import type { paths } from './schema.generated';

export type ApiClient = Client<paths>;

const REQUEST_TIMEOUT_MS = 60_000;

/** React Native's fetch has no timeout, so a stalled connection would block every retry. */
async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await fetch(request, { signal: controller.signal });
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(apiUrl: string): ApiClient {
  return createClient<paths>({ baseUrl: apiUrl, fetch: fetchWithTimeout });
}

/** Returns the absolute address of `mediaUrl`, which the server gives relative to itself. */
export function resolveMediaUrl(apiUrl: string, mediaUrl: string): string {
  return `${apiUrl}${mediaUrl}`;
}
