import { copyFileSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { storedOwner } from '@/features/account/ownership';
import { loadMockExams } from '@/features/mock-exams/mockExams';
import { loadStudyOverview } from '@/features/scheduling/studyOverview';
import { loadDailyStudySeconds } from '@/features/study-time/studySessions';
import { createRuntime } from '@/runtime/createRuntime';
import { createTestServices } from '@testing/createTestRuntime';
import { openNodeSqlite } from '@testing/nodeSqlite';
import { parseTime } from '@testing/progress';

import { reviewLogs, userBadges } from './schema/progress';

const RELEASES_DIRECTORY = join(__dirname, '../../testing/releases');

describe.each(readdirSync(RELEASES_DIRECTORY))('the database of release %s', (fileName) => {
  let directory;
  let runtime;

  beforeAll(async () => {
    directory = mkdtempSync(join(tmpdir(), 'akilda-'));
    const path = join(directory, fileName);
    copyFileSync(join(RELEASES_DIRECTORY, fileName), path);
    runtime = await createRuntime(
      createTestServices({ openSqlite: async () => openNodeSqlite(path) }),
    );
  });

  afterAll(() => rmSync(directory, { recursive: true }));

  it('keeps the settings', () => {
    expect(runtime.settingsStore.getState()).toMatchObject({
      profile: { level: 'P93', examDate: '2028-10-01', reminderTime: '21:00', newPerDay: 30 },
      preferences: { isOnboardingComplete: true, language: 'tr' },
    });
  });

  it('keeps the cards and their schedules', async () => {
    const { profile } = runtime.settingsStore.getState();

    const overview = await runtime.database.read((db) =>
      loadStudyOverview(db, profile, parseTime('2027-01-11 12:00')),
    );

    expect(overview).toMatchObject({
      decks: [{ cardCount: 3, seenCount: 2 }],
      learningCount: 1,
      reviewCount: 1,
    });
  });

  it("keeps the candidate's records and their owner", async () => {
    const actual = await runtime.database.read(async (db) => ({
      logs: await db.select().from(reviewLogs).orderBy(reviewLogs.reviewedAt),
      badges: await db.select().from(userBadges),
      mockExams: await loadMockExams(db),
      studySeconds: Object.fromEntries(await loadDailyStudySeconds(db)),
      owner: await storedOwner.load(db),
    }));

    expect(actual).toMatchObject({
      logs: [{ rating: 'easy', syncStatus: 'pending' }, { rating: 'again' }],
      badges: [{ badgeId: 'streak-1' }],
      mockExams: [{ aptitudeNet: 45.25, cultureNet: 40 }],
      studySeconds: { '2027-01-10': 360 },
      owner: { email: 'candidate@example.com' },
    });
  });
});
