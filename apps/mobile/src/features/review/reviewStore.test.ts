import { sql } from 'drizzle-orm';

import { cardStates, reviewLogs, studySessions } from '@/database/schema/progress';
import { StudyRecorder } from '@/features/study-time/studyRecorder';
import { createTestRuntime, saveContent } from '@testing/createTestRuntime';
import { buildCard, buildDeckContent } from '@testing/factories';
import { parseTime, rateCardAt } from '@testing/progress';

import { createReviewStore } from './reviewStore';

let runtime;
let store;

async function startReview() {
  const recorder = new StudyRecorder('review', runtime.services.generateId);
  recorder.resume(Date.now());
  store = createReviewStore(runtime, recorder, {});
  await store.getState().startReview();
}

async function rateCard(rating) {
  jest.advanceTimersByTime(10_000);
  store.getState().revealAnswer();
  await store.getState().rateCard(rating);
}

const selectAll = (table) => runtime.database.read((db) => db.select().from(table));
const getCurrentCard = () => store.getState().step.studyCard.card;

beforeEach(async () => {
  jest.useFakeTimers({ now: parseTime('2027-01-11 12:00') });
  runtime = await createTestRuntime(buildDeckContent(4));
  await startReview();
});

afterEach(() => jest.useRealTimers());

it('stores one log for two taps while the first is being saved', async () => {
  store.getState().revealAnswer();

  await Promise.all([store.getState().rateCard('easy'), store.getState().rateCard('easy')]);

  expect(await selectAll(reviewLogs)).toHaveLength(1);
});

it('does not rate the next card with a second tap', async () => {
  await rateCard('easy');

  await store.getState().rateCard('easy');

  expect(await selectAll(reviewLogs)).toMatchObject([{ cardId: 'card-0' }]);
});

it('has stored three logs and the study time after the third rating', async () => {
  for (const rating of ['easy', 'again', 'easy']) await rateCard(rating);

  expect(await selectAll(reviewLogs)).toHaveLength(3);
  expect(await selectAll(studySessions)).toMatchObject([
    { durationSec: 30, cardsSeen: 3, correct: 2 },
  ]);
});

it('waits when only a learning card remains', async () => {
  for (const rating of ['easy', 'easy', 'easy', 'again']) await rateCard(rating);

  expect(store.getState().step).toEqual({ kind: 'waiting', due: Date.now() + 600_000 });
});

it('restores the card and the counts on undo', async () => {
  await rateCard('easy');

  await store.getState().undoRating();

  expect(getCurrentCard().id).toBe('card-0');
  expect([await selectAll(reviewLogs), await selectAll(cardStates)]).toEqual([[], []]);
  expect(await selectAll(studySessions)).toMatchObject([{ cardsSeen: 0, correct: 0 }]);
});

it('restores the previous schedule of a studied card on undo', async () => {
  await rateCardAt(runtime, 'card-3', 'easy', '2027-01-01 12:00');
  const expected = await selectAll(cardStates);
  await startReview();
  await rateCard('again');

  await store.getState().undoRating();

  expect(await selectAll(cardStates)).toEqual(expected);
});

it('refuses to undo a log that has entered a sync request', async () => {
  await rateCard('easy');
  await runtime.database.write((tx) => tx.update(reviewLogs).set({ syncStatus: 'sent' }));

  expect(await store.getState().undoRating()).toBe(false);
  expect(await selectAll(reviewLogs)).toHaveLength(1);
});

it('keeps both logs when the clock is set back between two ratings of a card', async () => {
  for (const rating of ['easy', 'easy', 'easy', 'again']) await rateCard(rating);
  jest.setSystemTime(parseTime('2027-01-08 12:00'));

  await store.getState().skipWaiting();
  await rateCard('easy');

  expect((await selectAll(reviewLogs)).filter((log) => log.cardId === 'card-3')).toHaveLength(2);
});

it('shows the new text of a queued card that was edited', async () => {
  await saveContent(runtime, { cards: [buildCard({ id: 'card-1', front: 'Edited', version: 2 })] });

  await rateCard('easy');

  expect(getCurrentCard().front).toBe('Edited');
});

it('skips a queued card that was removed', async () => {
  await saveContent(runtime, { removedRecords: [{ kind: 'cards', id: 'card-1' }] });

  await rateCard('easy');

  expect(getCurrentCard().id).toBe('card-2');
});

it('stores nothing and keeps the card when a write fails midway', async () => {
  await runtime.database.write((tx) => tx.run(sql`drop table study_sessions`));

  await expect(rateCard('easy')).rejects.toThrow();

  expect(await selectAll(reviewLogs)).toEqual([]);
  expect(getCurrentCard().id).toBe('card-0');
});

it('keeps the earlier ratings when the disk is full', async () => {
  await rateCard('easy');
  await runtime.database.write(async (tx) => {
    await tx.run(sql`pragma max_page_count = 1`);
    await tx.run(sql`create trigger fill after insert on review_logs
      begin insert into stored_values values ('padding', zeroblob(1000000)); end`);
  });

  await expect(rateCard('easy')).rejects.toThrow();

  expect(await selectAll(reviewLogs)).toMatchObject([{ cardId: 'card-0' }]);
});

it('stays finished when it is closed while a rating is being saved', async () => {
  const saving = rateCard('easy');
  store.getState().finishReview();

  await saving;

  expect(store.getState()).toMatchObject({
    step: { kind: 'finished' },
    answers: [{ cardId: 'card-0' }],
  });
});
