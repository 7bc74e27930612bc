import { useEffect } from 'react';
import { useStore } from 'zustand';

import { showSaveError, showToast } from '@/components/Toast';
import { i18n } from '@/i18n/i18n';
import { useRuntime } from '@/runtime/RuntimeContext';

import type { AccountState } from './accountStore';

const SIGN_IN_RETRY_DELAY_MS = 15_000;

export function useAccount(): AccountState {
  return useStore(useRuntime().accountStore);
}

/** Repeats a deferred sign-in while `isEnabled`. The server refuses it once the ID token expires. */
export function useSignInRetry(isEnabled: boolean): void {
  const { attempt, retryDeferredSignIn } = useAccount();
  useEffect(() => {
    if (!isEnabled || attempt?.status !== 'deferred') return;
    const timer = setTimeout(
      () => retryDeferredSignIn().catch(showSaveError),
      SIGN_IN_RETRY_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isEnabled, attempt, retryDeferredSignIn]);
}

export function useSessionExpiryToast(): void {
  const { isSessionExpired } = useAccount();
  useEffect(() => {
    if (isSessionExpired) showToast(i18n.t('account.sessionExpired'), 'orange');
  }, [isSessionExpired]);
}
