import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import { useSyncSummary } from '@/features/sync/queries';
import { SyncPanel } from '@/features/sync/SyncPanel';

import { ConfirmedRow } from './ConfirmedRow';
import { useAccountDeletion } from './mutations';
import { useAccount } from './useAccount';

/** The top of Settings: the account and its sync, or an invitation to sign in. */
export function AccountPanel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { owner, session } = useAccount();
  if (owner && session) return <SyncPanel email={owner.email} />;

  const signInButton = (
    <Button label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
  );
  return owner ? (
    <Notice
      emoji="warning"
      accent="orange"
      title={t('account.signedOutTitle')}
      message={t('account.signedOutMessage', { email: owner.email })}
    >
      {signInButton}
    </Notice>
  ) : (
    <Notice emoji="cloud" title={t('account.guestTitle')} message={t('account.guestMessage')}>
      {signInButton}
    </Notice>
  );
}

/** The rows that end a sign-in or delete data. A guest has none. */
export function AccountActions(): ReactElement | null {
  const { t } = useTranslation();
  const { owner, session, signOut, eraseLocalProgress } = useAccount();
  const { pendingCount = 0, rejectedCount = 0 } = useSyncSummary().data ?? {};
  const signOutMutation = useMutation({ mutationFn: signOut });
  const eraseMutation = useMutation({ mutationFn: eraseLocalProgress });
  const deletionMutation = useAccountDeletion();
  if (!owner) return null;

  const unsyncedCount = pendingCount + rejectedCount;
  const unsyncedWarning =
    unsyncedCount > 0 ? t('account.unsyncedWarning', { count: unsyncedCount }) : '';
  return session ? (
    <ListGroup key="signedIn" title={t('account.title')}>
      <ConfirmedRow
        emoji="door"
        label={t('account.signOut')}
        question={t('account.signOutQuestion')}
        message={t('account.signOutMessage')}
        mutation={signOutMutation}
      />
      <ConfirmedRow
        emoji="wastebasket"
        tone="red"
        label={t('account.delete')}
        question={t('account.deleteQuestion')}
        message={t('account.deleteMessage')}
        mutation={deletionMutation}
      />
    </ListGroup>
  ) : (
    // The key closes a sheet that is open when the session ends.
    <ListGroup key="signedOut" title={t('account.title')}>
      <ConfirmedRow
        emoji="wastebasket"
        tone="red"
        label={t('account.erase')}
        question={t('account.eraseQuestion')}
        message={`${t('account.eraseMessage')} ${unsyncedWarning}`.trim()}
        mutation={eraseMutation}
      />
    </ListGroup>
  );
}
