import { openNodeSqlite } from '@testing/nodeSqlite';

import { openDatabase } from './database';
import { defineStoredValue } from './storedValue';

const counter = defineStoredValue('counter', 0);

it('keeps its data when it is opened again', async () => {
  const connection = openNodeSqlite();
  await (await openDatabase(connection)).write((tx) => counter.save(tx, 7));

  const reopened = await openDatabase(connection);

  expect(await reopened.read(counter.load)).toBe(7);
});

it('keeps a write that overlaps a failing one', async () => {
  const database = await openDatabase(openNodeSqlite());

  await Promise.allSettled([
    database.write(async (tx) => {
      await counter.save(tx, 100);
      throw new Error('Simulated failure');
    }),
    database.write(async (tx) => counter.save(tx, (await counter.load(tx)) + 1)),
  ]);

  expect(await database.read(counter.load)).toBe(1);
});
