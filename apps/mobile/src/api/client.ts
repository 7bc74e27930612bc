import createClient, { type Client } from 'openapi-fetch';

import type { paths } from './schema.generated';

export type ApiClient = Client<paths>;

const REQUEST_TIMEOUT_MS = 60_000;

/**
 * The phone's fetch has no timeout, so a stalled connection would block every retry. It resolves
 * at the response's headers, so the signal must stay active while the body is read.
 */
function fetchWithTimeout(request: Request): Promise<Response> {
  return fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
}

export function createApiClient(apiUrl: string): ApiClient {
  return createClient<paths>({ baseUrl: apiUrl, fetch: fetchWithTimeout });
}

/** Returns the absolute address of `mediaUrl`, which the server gives relative to itself. */
export function resolveMediaUrl(apiUrl: string, mediaUrl: string): string {
  return `${apiUrl}${mediaUrl}`;
}
