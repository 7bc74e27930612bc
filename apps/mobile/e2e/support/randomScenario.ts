import { randomUUID } from 'node:crypto';

import { deleteRating } from '@/features/review/mutations';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

import { createSeededRandom } from '../../dev/seededRandom';

import { buildCardIds, type Device, NetworkError } from './device';

const STEP_COUNT = 60;
const STEP_MS = HOUR_MS;
const CARD_IDS = buildCardIds(6);
const BADGE_IDS = ['streak-1', 'streak-3', 'cards-10'];
const CLOCK_OFFSETS_MS = [0, 0, 10 * MINUTE_MS, -3 * DAY_MS, 2 * DAY_MS, 365 * DAY_MS];

/** Applies seeded random actions to `devices`, and records what must survive them. */
export class RandomScenario {
  readonly expectedLogIds = new Set<string>();
  readonly expectedDurations = new Map<string, number>();
  readonly expectedBadgeIds = new Set<string>();
  private readonly random: () => number;
  private readonly examIds = [randomUUID(), randomUUID()];
  private readonly lastLogIds = new Map<Device, string>();
  private readonly lastSessions = new Map<Device, { id: string; startedAt: number }>();
  /** The scenario's time, which reaches the present at the last step. */
  private now = Date.now() - STEP_COUNT * STEP_MS;

  constructor(
    seed: number,
    private readonly devices: Device[],
  ) {
    this.random = createSeededRandom(seed);
  }

  async runSteps() {
    // A repeated action is more likely.
    const actions = [
      ...Array(4).fill(this.syncDevice),
      ...Array(2).fill(this.writeRecord),
      this.rateCard,
      this.undoRating,
      this.syncWithLostResponse,
      this.syncDuringWrite,
      this.syncAllAtOnce,
      this.toggleConnection,
      this.skewClock,
      (device: Device) => device.restart(),
    ];
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      this.now += STEP_MS;
      await this.pick(actions).call(this, this.pick(this.devices));
    }
  }

  private pick<Item>(items: readonly Item[]) {
    return items[Math.floor(this.random() * items.length)];
  }

  private async writeRecord(device: Device) {
    const actions = [
      this.rateCard,
      this.rateCard,
      this.studyLonger,
      this.earnBadge,
      this.editExam,
      this.editProfile,
    ];
    await this.pick(actions).call(this, device);
  }

  private async rateCard(device: Device) {
    const cardIds = [this.pick(CARD_IDS), this.pick(CARD_IDS)];
    for (const logId of await device.rateCards(cardIds, this.pick(['again', 'easy']), this.now)) {
      this.expectedLogIds.add(logId);
      this.lastLogIds.set(device, logId);
    }
  }

  private async undoRating(device: Device) {
    const logId = this.lastLogIds.get(device) ?? '';
    const isUndone = await device.runtime.database.write((tx) => deleteRating(tx, logId));
    if (isUndone) this.expectedLogIds.delete(logId);
  }

  private async studyLonger(device: Device) {
    const newSession = { id: randomUUID(), startedAt: this.now + device.clockOffsetMs };
    const session = this.pick([this.lastSessions.get(device) ?? newSession, newSession]);
    const durationSec = (this.expectedDurations.get(session.id) ?? 0) + this.pick([0, 120, 400]);
    await device.saveSession(session.id, session.startedAt, durationSec);
    this.lastSessions.set(device, session);
    this.expectedDurations.set(session.id, durationSec);
  }

  private async earnBadge(device: Device) {
    const badgeId = this.pick(BADGE_IDS);
    await device.earnBadge(badgeId, this.now + device.clockOffsetMs);
    this.expectedBadgeIds.add(badgeId);
  }

  private async editExam(device: Device) {
    const changes = { aptitudeNet: this.pick([10, 20.25]), isDeleted: this.pick([false, true]) };
    await device.saveMockExam(this.pick(this.examIds), changes);
  }

  private async editProfile(device: Device) {
    const changes = [
      { newPerDay: this.pick([5, 50]) },
      { examDate: this.pick([null, '2027-07-18']) },
    ];
    await device.updateProfile(this.pick(changes));
  }

  private async syncDevice(device: Device) {
    try {
      await device.sync();
    } catch (error) {
      if (!(error instanceof NetworkError)) throw error;
    }
    device.responseHooks.length = 0;
  }

  private async syncWithLostResponse(device: Device) {
    device.loseResponse(this.pick([0, 0, 1]));
    await this.syncDevice(device);
  }

  private async syncDuringWrite(device: Device) {
    device.responseHooks.push(() => this.writeRecord(device));
    if (this.pick([false, true])) device.loseResponse(1);
    await this.syncDevice(device);
  }

  private async syncAllAtOnce() {
    await Promise.all(this.devices.map((device) => this.syncDevice(device)));
  }

  private toggleConnection(device: Device) {
    device.isOffline = !device.isOffline;
  }

  private skewClock(device: Device) {
    device.clockOffsetMs = this.pick(CLOCK_OFFSETS_MS);
  }
}
