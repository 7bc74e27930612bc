import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListGroup, ListRow } from '@/components/ListGroup';
import { MessageView } from '@/components/MessageView';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { BackHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { showToast } from '@/components/Toast';
import type { RootScreenProps } from '@/navigation/types';

import { GoogleButton } from './GoogleButton';
import { OwnerConflictSheet } from './OwnerConflictSheet';
import { useAccount } from './useAccount';

const FAILURE_STYLES = {
  cancelled: { emoji: 'door', accent: 'blue' },
  refused: { emoji: 'locked', accent: 'red' },
  offline: { emoji: 'satellite', accent: 'orange' },
  deferred: { emoji: 'hourglass-done', accent: 'orange' },
} as const;

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { session, attempt, signIn, dismissAttempt } = useAccount();
  const { mutate: startSignIn, isPending } = useMutation({ mutationFn: signIn });
  const isSignedIn = session !== null;

  useEffect(() => dismissAttempt, [dismissAttempt]);
  useEffect(() => {
    if (!isSignedIn) return;
    showToast(t('account.signedIn'));
    navigation.goBack();
  }, [isSignedIn, navigation, t]);

  const footer = (
    <>
      {attempt && attempt.status !== 'conflict' && (
        <Column role="alert">
          <Notice {...FAILURE_STYLES[attempt.status]} message={t(`account.${attempt.status}`)} />
        </Column>
      )}
      <GoogleButton isBusy={isPending} onPress={() => startSignIn()} />
    </>
  );
  return (
    <Screen header={<BackHeader title={t('account.signIn')} />} footer={footer}>
      <MessageView
        pose="waving"
        title={t('account.signInTitle')}
        message={t('account.signInMessage')}
      />
      <ListGroup>
        <ListRow emoji="cloud" label={t('account.benefitBackup')} />
        <ListRow emoji="mobile-phone" label={t('account.benefitDevices')} />
        <ListRow emoji="handshake" label={t('account.benefitMerge')} />
      </ListGroup>
      <AppText variant="caption" tone="secondary" isCentered>
        {t('account.privacy')}
      </AppText>
      {attempt?.status === 'conflict' && (
        <OwnerConflictSheet signIn={attempt.signIn} onClose={dismissAttempt} />
      )}
    </Screen>
  );
}
