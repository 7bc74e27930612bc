import { createTestRuntime } from '@testing/createTestRuntime';
import { buildDeck, buildSubject } from '@testing/factories';

import { loadClipFeed, storedLastClipId } from './clipFeed';

const buildClip = (deckId, sortIndex) => ({
  id: `clip-${sortIndex}`,
  title: 'Title',
  videoUrl: `/media/${sortIndex}.mp4`,
  posterUrl: null,
  deckId,
  durationSec: 30,
  sortIndex,
});

async function loadFeed(level, lastClipId = null) {
  const { database } = await createTestRuntime({
    subjects: [buildSubject()],
    decks: [buildDeck({ levels: ['P3'] })],
    clips: ['deck', null, 'removed-deck'].map(buildClip),
  });
  await database.write((tx) => storedLastClipId.save(tx, lastClipId));
  return database.read((db) => loadClipFeed(db, level));
}

it('links a clip only to a deck that exists', async () => {
  const { clips } = await loadFeed('P3');

  expect(clips.map((clip) => clip.deck?.id)).toEqual(['deck', undefined, undefined]);
});

it('does not link to a deck of another level', async () => {
  expect((await loadFeed('P94')).clips[0].deck).toBeNull();
});

it.each([
  ['clip-2', 2],
  ['removed-clip', 0],
])('after %s was last in view starts at index %d', async (lastClipId, expected) => {
  expect((await loadFeed('P3', lastClipId)).startIndex).toBe(expected);
});
