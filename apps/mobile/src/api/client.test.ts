import { createApiClient } from './client';

afterEach(() => jest.restoreAllMocks());

it('times out while the body of a response is stalled', async () => {
  const timeout = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
  globalThis.fetch = jest.fn(async (_request, { signal }) => {
    const readStalledBody = () =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
        timeout.abort();
      });
    return { ok: true, status: 200, headers: new Headers(), text: readStalledBody };
  });

  await expect(createApiClient('http://api.test').GET('/content')).rejects.toThrow('Aborted');
});
