import { createTestRuntime } from '@testing/createTestRuntime';

import { enqueueReport, sendQueuedReports } from './reportQueue';

let database;

const enqueue = (id) =>
  database.write((tx) =>
    enqueueReport(tx, { id, cardId: 'card-0', cardVersion: 1, reason: 'typo' }),
  );

/** Sends the queue to a server that answers with `respond`, and returns the ids that it saw. */
async function send(respond = async (_id) => 204) {
  const ids = [];
  const api = {
    async POST(_path, { body }) {
      ids.push(body.id);
      return { response: new Response(null, { status: await respond(body.id) }) };
    },
  };
  await sendQueuedReports(api, database);
  return ids;
}

beforeEach(async () => {
  ({ database } = await createTestRuntime());
  await enqueue('a');
});

it('sends a report once', async () => {
  expect([await send(), await send()]).toEqual([['a'], []]);
});

it('keeps a report while the network is down', async () => {
  await expect(send(() => Promise.reject(new TypeError('offline')))).rejects.toThrow('offline');

  expect(await send()).toEqual(['a']);
});

it.each([429, 503])('keeps a report after status %i', async (status) => {
  await expect(send(async () => status)).rejects.toThrow(String(status));

  expect(await send()).toEqual(['a']);
});

it('continues after a report of an unknown card', async () => {
  await enqueue('b');

  expect(await send(async (id) => (id === 'a' ? 404 : 204))).toEqual(['a', 'b']);
});

it('keeps a report that was queued during a request', async () => {
  await send(() => enqueue('b').then(() => 204));

  expect(await send()).toEqual(['b']);
});
