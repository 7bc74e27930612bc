import type { ApiSchemas } from '@/api/types';
import type { QueryRunner } from '@/database/database';
import { defineProgressValue, deleteProgressValues } from '@/database/storedValue';
import {
  DEFAULT_PROFILE,
  storedChangedProfileFields,
  storedProfile,
} from '@/features/settings/profile';
import { mergeAccountProfile } from '@/features/sync/profileSync';
import { UNSYNCED_STATUSES } from '@/features/sync/syncedList';
import { SYNCED_LISTS } from '@/features/sync/syncedLists';
import { resetSync, storedSyncCursor } from '@/features/sync/syncStorage';
import { countRecords } from '@/features/sync/syncSummary';

/** The account that the local progress belongs to. It stays after a sign-out. */
export interface Owner {
  accountId: string;
  authSubject: string;
  email: string;
}

/** A sign-in that the server accepted. */
export type SignIn = ApiSchemas['SignInResponse'] & { email: string };

/** Why the local progress cannot simply continue under the account that signed in. */
export interface OwnerConflict {
  /**
   * `otherPerson` is another Google account. With the same one, the owner's account was
   * `deleted`, or, if the epoch changed as well, possibly `lostInRestore`.
   */
  kind: 'otherPerson' | 'deleted' | 'lostInRestore';
  ownerEmail: string;
  /** The records that the server may not have. */
  unsyncedCount: number;
}

/** Null while the progress is a guest's. */
export const storedOwner = defineProgressValue<Owner | null>('owner', null);

export async function findOwnerConflict(
  db: QueryRunner,
  { profile, epoch }: SignIn,
): Promise<OwnerConflict | null> {
  const owner = await storedOwner.load(db);
  if (!owner || owner.accountId === profile.id) return null;
  const isRestored = (await storedSyncCursor.load(db)).epoch !== epoch;
  const samePersonKind = isRestored ? 'lostInRestore' : 'deleted';
  return {
    kind: owner.authSubject === profile.authSubject ? samePersonKind : 'otherPerson',
    ownerEmail: owner.email,
    // A restored database may lack records that it once acknowledged.
    unsyncedCount: await countRecords(
      db,
      isRestored ? [...UNSYNCED_STATUSES, 'synced'] : UNSYNCED_STATUSES,
    ),
  };
}

/** Gives the local progress to the account of `signIn`, and queues all of it if that is new. */
export async function assignOwner(
  tx: QueryRunner,
  { profile, epoch, email }: SignIn,
): Promise<void> {
  if ((await storedOwner.load(tx))?.accountId !== profile.id) {
    await resetSync(tx, epoch);
    await mergeAccountProfile(tx, profile);
  }
  await storedOwner.save(tx, { accountId: profile.id, authSubject: profile.authSubject, email });
}

/** Deletes the candidate's records, profile and owner. Preferences and content stay. */
export async function deleteLocalProgress(tx: QueryRunner): Promise<void> {
  for (const { table } of SYNCED_LISTS) await tx.delete(table);
  await deleteProgressValues(tx);
  await storedProfile.save(tx, DEFAULT_PROFILE);
  await storedChangedProfileFields.save(tx, []);
}
