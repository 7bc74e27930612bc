import type { ApiClient } from '@/api/client';
import type { ApiSchemas } from '@/api/types';
import type { Database, QueryRunner } from '@/database/database';
import { defineStoredValue } from '@/database/storedValue';

export type CardReport = ApiSchemas['CardReport'];

/** The card is unknown or the report is invalid, so another attempt would fail too. */
const PERMANENT_REJECTION_STATUSES = [404, 422];

const queuedReports = defineStoredValue<CardReport[]>('cardReports', []);

export async function enqueueReport(tx: QueryRunner, report: CardReport): Promise<void> {
  await queuedReports.save(tx, [...(await queuedReports.load(tx)), report]);
}

async function dequeueReport(tx: QueryRunner, reportId: string): Promise<void> {
  const reports = await queuedReports.load(tx);
  await queuedReports.save(
    tx,
    reports.filter((report) => report.id !== reportId),
  );
}

/** Sends the queue without a session token. Throws at the first report that needs a retry. */
export async function sendQueuedReports(api: ApiClient, database: Database): Promise<void> {
  for (const report of await database.read(queuedReports.load)) {
    const { response } = await api.POST('/card-reports', { body: report });
    if (!response.ok && !PERMANENT_REJECTION_STATUSES.includes(response.status)) {
      throw new Error(`POST /card-reports returned status ${response.status}.`);
    }
    await database.write((tx) => dequeueReport(tx, report.id));
  }
}
