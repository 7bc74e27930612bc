import { createServer, type Server, type ServerResponse } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';

import { RESPONSES } from './responses';

const RETRY_AFTER_SECONDS = 10;

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
  'Access-Control-Expose-Headers': 'Retry-After',
};

function sendJson(response: ServerResponse, status: number, body: object | null): void {
  if (status === 429) response.setHeader('Retry-After', RETRY_AFTER_SECONDS);
  response.writeHead(status, { ...CORS_HEADERS, 'Content-Type': 'application/json' });
  response.end(body === null ? undefined : JSON.stringify(body));
}

/**
 * Serves fixed JSON and stores nothing. `PUT /behavior?delayMs=3000&status=503` delays and fails
 * every later request; `PUT /behavior` ends that.
 */
export function createFakeApiServer(): Server {
  let behavior = { delayMs: 0, status: 0 };

  function setBehavior(parameters: URLSearchParams, response: ServerResponse): void {
    const delayMs = Number(parameters.get('delayMs'));
    const status = Number(parameters.get('status'));
    if (!(delayMs >= 0) || !(status === 0 || (status >= 400 && status <= 599))) {
      return sendJson(response, 422, {
        detail: 'delayMs must be at least 0, and status 400 to 599',
      });
    }
    behavior = { delayMs, status };
    sendJson(response, 200, behavior);
  }

  return createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://localhost');
    const route = `${request.method} ${pathname}`;
    if (request.method === 'OPTIONS') return sendJson(response, 204, null);
    if (route === 'PUT /behavior') return setBehavior(searchParams, response);

    const { delayMs, status } = behavior;
    await delay(delayMs);
    const body = RESPONSES[route];
    if (status !== 0) sendJson(response, status, { detail: 'Failure requested by PUT /behavior' });
    else if (body === undefined) sendJson(response, 404, { detail: `No response for ${route}` });
    else sendJson(response, body === null ? 204 : 200, body);
  });
}
