import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';

import type { SignIn } from './ownership';
import { useOwnerConflict } from './queries';
import { useAccount } from './useAccount';

interface OwnerConflictSheetProps {
  signIn: SignIn;
  onClose: () => void;
}

/** Asks what happens to the phone's progress before another account takes it over. */
export function OwnerConflictSheet({
  signIn,
  onClose,
}: OwnerConflictSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const conflict = useOwnerConflict(signIn).data;
  const { mutate: resolveConflict, isPending } = useMutation({
    mutationFn: useAccount().resolveConflict,
  });
  if (!conflict) return null;
  const { kind, ownerEmail, unsyncedCount } = conflict;
  return (
    <BottomSheet title={t(`account.${kind}Title`)} onClose={onClose}>
      <AppText tone="secondary">{t(`account.${kind}Message`, { email: ownerEmail })}</AppText>
      {kind === 'lostInRestore' && (
        <Button
          label={t('account.keepProgress')}
          isDisabled={isPending}
          onPress={() => resolveConflict('keep')}
        />
      )}
      {unsyncedCount > 0 && (
        <Notice
          emoji="warning"
          accent="red"
          message={t('account.unsyncedWarning', { count: unsyncedCount })}
        />
      )}
      <Button
        variant="danger"
        label={t('account.discardProgress')}
        isDisabled={isPending}
        onPress={() => resolveConflict('discard')}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </BottomSheet>
  );
}
