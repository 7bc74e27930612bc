import { randomUUID } from 'node:crypto';

import type { Middleware } from 'openapi-fetch';

import {
  cardStates,
  mockExams,
  type Rating,
  reviewLogs,
  studySessions,
  userBadges,
} from '@/database/schema/progress';
import { upsertRows } from '@/database/upsertRows';
import { findOwnerConflict } from '@/features/account/ownership';
import { saveRating } from '@/features/review/mutations';
import type { Profile } from '@/features/settings/profile';
import { saveStudySession } from '@/features/study-time/studySessions';
import { syncAccount } from '@/features/sync/syncAccount';
import { loadSyncSummary } from '@/features/sync/syncSummary';
import { createRuntime, type Runtime } from '@/runtime/createRuntime';
import type { Services } from '@/services/types';
import { createTestServices } from '@testing/createTestRuntime';

import { FakeGoogleSignIn } from '../../dev/FakeGoogleSignIn';

import { API_URL } from './addresses';

export class NetworkError extends Error {}

/** A phone without a screen: the app's runtime on SQLite, connected to a real server. */
export class Device {
  runtime!: Runtime;
  isOffline = false;
  clockOffsetMs = 0;
  /** The bodies of the `/sync` requests that reached the server. */
  readonly syncRequests: Record<string, any>[] = [];
  /** Each runs once, after the server answered a request and before the app sees the answer. */
  readonly responseHooks: (() => unknown)[] = [];
  private subject = '';
  private readonly services: Services;

  private constructor(apiUrl: string) {
    const googleSignIn = new FakeGoogleSignIn(() => this.subject);
    this.services = createTestServices({ apiUrl, googleSignIn });
  }

  static async createGuest(apiUrl = API_URL) {
    const device = new Device(apiUrl);
    await device.restart();
    return device;
  }

  static async createSignedIn(subject: string = randomUUID(), apiUrl = API_URL) {
    const device = await Device.createGuest(apiUrl);
    await device.signIn(subject);
    await device.sync();
    return device;
  }

  private readonly network: Middleware = {
    onRequest: async ({ request, schemaPath }) => {
      if (this.isOffline) throw new NetworkError('The device is offline.');
      // SQLite blocks Node's event loop, which would miss the server closing an idle connection.
      request.headers.set('Connection', 'close');
      if (schemaPath === '/sync') this.syncRequests.push(await request.clone().json());
    },
    onResponse: async () => {
      await this.responseHooks.shift()?.();
    },
  };

  get account() {
    return this.runtime.accountStore.getState();
  }

  get profile() {
    return this.runtime.settingsStore.getState().profile;
  }

  /** Returns a newly installed device of the same person, after its first sync. */
  addDevice() {
    return Device.createSignedIn(this.subject, this.services.apiUrl);
  }

  /** Drops everything but the database and the token store. */
  async restart() {
    this.runtime = await createRuntime(this.services);
    this.runtime.api.use(this.network);
  }

  async signIn(subject = this.subject) {
    this.subject = subject;
    await this.account.signIn();
  }

  sync() {
    return syncAccount(this.runtime);
  }

  /** Loses the response that follows `deliveredCount` delivered ones. */
  loseResponse(deliveredCount = 0) {
    this.responseHooks[deliveredCount] = () => {
      throw new NetworkError('The response was lost.');
    };
  }

  /** Ends the sign-in on the server only, so that the next request gets a 401. */
  async revokeSession() {
    const headers = { Authorization: `Bearer ${this.account.session?.token}` };
    await this.runtime.api.DELETE('/auth/session', { headers });
  }

  /** Rates each card in turn, and returns the ids of the logs. */
  async rateCards(cardIds: string[], rating: Rating = 'easy', instant = Date.now()) {
    const { database, deviceId } = this.runtime;
    const logs = cardIds.map((cardId) => ({
      id: randomUUID(),
      cardId,
      rating,
      elapsedMs: 5000,
      deviceId,
    }));
    await database.write(async (tx) => {
      for (const log of logs) await saveRating(tx, log, instant + this.clockOffsetMs);
    });
    return logs.map((log) => log.id);
  }

  saveSession(id: string, startedAt: number, durationSec: number) {
    const interval = { startedAt, endedAt: startedAt + durationSec * 1000 };
    return this.runtime.database.write((tx) =>
      saveStudySession(tx, { id, kind: 'focus' }, interval),
    );
  }

  earnBadge(badgeId: string, earnedAt: number) {
    return this.runtime.database.write((tx) =>
      tx
        .insert(userBadges)
        .values({ badgeId, earnedAt, syncStatus: 'pending' })
        .onConflictDoNothing(),
    );
  }

  saveMockExam(id: string, changes: Partial<typeof mockExams.$inferSelect> = {}) {
    const exam = {
      id,
      takenOn: '2027-01-10',
      level: 'P3',
      aptitudeNet: 40,
      cultureNet: 35.25,
      isDeleted: false,
    } as const;
    return this.runtime.database.write((tx) =>
      upsertRows(tx, mockExams, [{ ...exam, ...changes, syncStatus: 'pending' }]),
    );
  }

  updateProfile(changes: Partial<Profile>) {
    return this.runtime.settingsStore.getState().updateProfile(changes);
  }

  async loadOwnerConflict() {
    const { attempt } = this.account;
    if (attempt?.status !== 'conflict') return null;
    return this.runtime.database.read((db) => findOwnerConflict(db, attempt.signIn));
  }

  loadSummary() {
    return this.runtime.database.read(loadSyncSummary);
  }

  loadRecords() {
    return this.runtime.database.read(async (db) => ({
      logs: await db.select().from(reviewLogs).orderBy(reviewLogs.id),
      states: await db.select().from(cardStates).orderBy(cardStates.cardId),
      sessions: await db.select().from(studySessions).orderBy(studySessions.id),
      badges: await db.select().from(userBadges).orderBy(userBadges.badgeId),
      exams: await db.select().from(mockExams).orderBy(mockExams.id),
    }));
  }

  countLogs() {
    return this.runtime.database.read((db) => db.$count(reviewLogs));
  }

  /** Counts the account's logs on the server, by downloading them to a new device. */
  async countServerLogs() {
    return (await this.addDevice()).countLogs();
  }
}

export function buildCardIds(cardCount: number, prefix = 'card') {
  return Array.from({ length: cardCount }, (_, index) => `${prefix}-${index}`);
}

/** Returns two devices of one new account. */
export async function createDevicePair() {
  const first = await Device.createSignedIn();
  return [first, await first.addDevice()] as const;
}

export async function syncInOrder(...devices: Device[]) {
  for (const device of devices) await device.sync();
}
