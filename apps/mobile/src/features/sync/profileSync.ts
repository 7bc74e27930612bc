import { partition, union } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import type { ApiSchemas } from '@/api/types';
import type { QueryRunner } from '@/database/database';
import { defineProgressValue } from '@/database/storedValue';
import {
  DEFAULT_PROFILE,
  type Profile,
  storedChangedProfileFields,
  storedProfile,
} from '@/features/settings/profile';

type ProfileField = keyof Profile;

export const PROFILE_FIELDS = Object.keys(DEFAULT_PROFILE) as ProfileField[];

/** In these fields null is a value. In the others it means that no phone has uploaded one. */
const NULLABLE_FIELDS: ProfileField[] = ['examDate', 'reminderTime'];

/** The values that the server refused. A field is uploaded again once its value differs. */
export const storedRejectedProfileValues = defineProgressValue<Partial<Profile>>(
  'rejectedProfileValues',
  {},
);

/** The last value of each field that the server acknowledged from this device. */
const storedUploadedValues = defineProgressValue<Partial<Profile>>('uploadedProfileValues', {});

export async function loadProfileChanges(
  db: QueryRunner,
): Promise<{ queued: Partial<Profile>; rejected: Partial<Profile> }> {
  const profile = await storedProfile.load(db);
  const rejectedValues = await storedRejectedProfileValues.load(db);
  const [rejectedFields, queuedFields] = partition(
    await storedChangedProfileFields.load(db),
    (field) => isEqual(profile[field], rejectedValues[field]),
  );
  return { queued: pick(profile, queuedFields), rejected: pick(profile, rejectedFields) };
}

export async function rejectProfileChanges(
  tx: QueryRunner,
  changes: Partial<Profile>,
): Promise<void> {
  const earlierValues = await storedRejectedProfileValues.load(tx);
  await storedRejectedProfileValues.save(tx, { ...earlierValues, ...changes });
}

async function saveMergedProfile(
  tx: QueryRunner,
  pulled: ApiSchemas['Profile'],
  pulledFields: ProfileField[],
  changedFields: ProfileField[],
): Promise<void> {
  const pulledValues = pick(pulled, pulledFields) as Partial<Profile>;
  await storedProfile.save(tx, { ...(await storedProfile.load(tx)), ...pulledValues });
  await storedChangedProfileFields.save(tx, changedFields);
}

/** Takes the server's value of each field, unless the local one has not reached the server. */
export async function storePulledProfile(
  tx: QueryRunner,
  pulled: ApiSchemas['Profile'],
  sentChanges: Partial<Profile>,
): Promise<void> {
  const local = await storedProfile.load(tx);
  const changedFields = (await storedChangedProfileFields.load(tx)).filter(
    (field) => !isEqual(local[field], sentChanges[field]),
  );
  const pulledFields = PROFILE_FIELDS.filter(
    (field) =>
      !changedFields.includes(field) && (pulled[field] !== null || NULLABLE_FIELDS.includes(field)),
  );
  await saveMergedProfile(tx, pulled, pulledFields, changedFields);
  await storedUploadedValues.save(tx, { ...(await storedUploadedValues.load(tx)), ...sentChanges });
}

/**
 * Queues again the fields whose current value came from this device. Queueing the others would
 * let a stale device overwrite the changes that another one is restoring.
 */
export async function requeueOwnProfileFields(tx: QueryRunner): Promise<void> {
  const profile = await storedProfile.load(tx);
  const uploadedValues = await storedUploadedValues.load(tx);
  const ownFields = PROFILE_FIELDS.filter((field) =>
    isEqual(profile[field], uploadedValues[field]),
  );
  await storedChangedProfileFields.save(
    tx,
    union(await storedChangedProfileFields.load(tx), ownFields),
  );
}

/** At the first sign-in, the account's settings win and the local ones fill its null fields. */
export async function mergeAccountProfile(
  tx: QueryRunner,
  account: ApiSchemas['Profile'],
): Promise<void> {
  const local = await storedProfile.load(tx);
  const [unsetFields, setFields] = partition(PROFILE_FIELDS, (field) => account[field] === null);
  const changedFields = unsetFields.filter((field) => local[field] !== null);
  await saveMergedProfile(tx, account, setFields, changedFields);
}
