import { getBackoffDelay } from './backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface ServerEventHandlers {
  onRecordsChanged: () => void;
  onContentChanged: () => void;
  onUnauthorized: () => void;
}

/**
 * Listens to `/events`, and reconnects with backoff until the returned function is called.
 * `token` is null for a guest.
 */
export function subscribeToServerEvents(
  apiUrl: string,
  token: string | null,
  handlers: ServerEventHandlers,
): () => void {
  let socket: WebSocket;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function handleMessage({ data }: MessageEvent): void {
    const { type }: { type: string } = JSON.parse(data);
    failureCount = 0;
    // `ready` stands for every event that was missed without a connection.
    if (type === 'ready' || type === 'sync') handlers.onRecordsChanged();
    if (type === 'ready' || type === 'content') handlers.onContentChanged();
  }

  function handleClose({ code }: CloseEvent): void {
    if (code === UNAUTHORIZED_CLOSE_CODE) return handlers.onUnauthorized();
    failureCount += 1;
    reconnectTimer = setTimeout(openSocket, getBackoffDelay(failureCount));
  }

  function openSocket(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    // The token is a message, because proxies log URLs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
