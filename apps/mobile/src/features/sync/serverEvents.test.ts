import { subscribeToServerEvents } from './serverEvents';

let sockets;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
}

function subscribe() {
  const handlers = {
    onRecordsChanged: jest.fn(),
    onContentChanged: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  return {
    ...handlers,
    unsubscribe: subscribeToServerEvents('https://api.example.com', 'secret', handlers),
  };
}

beforeEach(() => {
  sockets = [];
  globalThis.WebSocket = FakeWebSocket;
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

it('sends the token as a message and not in the URL', () => {
  subscribe();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.example.com/events');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret"}');
});

it.each([
  ['ready', 1, 1],
  ['sync', 1, 0],
  ['content', 0, 1],
  ['unknown', 0, 0],
])('answers a %s event with %d syncs and %d downloads', (type, syncCount, downloadCount) => {
  const { onRecordsChanged, onContentChanged } = subscribe();

  sockets[0].onmessage({ data: JSON.stringify({ type }) });

  expect(onRecordsChanged).toHaveBeenCalledTimes(syncCount);
  expect(onContentChanged).toHaveBeenCalledTimes(downloadCount);
});

it('reconnects after a dropped connection', () => {
  subscribe();

  sockets[0].onclose({ code: 1006 });
  jest.runAllTimers();

  expect(sockets).toHaveLength(2);
});

it('reports a revoked token and does not reconnect with it', () => {
  const { onUnauthorized } = subscribe();

  sockets[0].onclose({ code: 4401 });
  jest.runAllTimers();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

it('cancels a scheduled reconnection when it is unsubscribed', () => {
  const { unsubscribe } = subscribe();
  sockets[0].onclose({ code: 1006 });

  unsubscribe();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
