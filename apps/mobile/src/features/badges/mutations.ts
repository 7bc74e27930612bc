import { useEffect } from 'react';

import type { QueryRunner } from '@/database/database';
import { useLocalMutation } from '@/runtime/useLocalQuery';

import { type BadgeProgress, grantBadges } from './badgeProgress';

export type SaveSession = (tx: QueryRunner) => Promise<void>;

/** Runs `saveSession` and grants badges in one transaction on mount. Returns the new badges. */
export function useGrantedBadges(saveSession?: SaveSession): BadgeProgress[] {
  const { mutate, data } = useLocalMutation<void, BadgeProgress[]>(async (tx) => {
    await saveSession?.(tx);
    return grantBadges(tx, Date.now());
  });
  useEffect(() => mutate(), [mutate]);
  return data ?? [];
}
