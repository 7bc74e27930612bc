import { createStore, type StoreApi } from 'zustand';

import { isUnauthorizedError } from '@/api/ApiError';
import type { QueryRunner } from '@/database/database';
import type { Runtime } from '@/runtime/createRuntime';
import type { GoogleIdentity, GoogleSignInFailure } from '@/services/types';
import { DAY_MS } from '@/utils/time';

import { requestAccountDeletion, requestNewToken, requestSignIn, revokeToken } from './accountApi';
import { type AuthSession, loadAuthSession, saveAuthSession } from './authSession';
import {
  assignOwner,
  deleteLocalProgress,
  findOwnerConflict,
  type Owner,
  type SignIn,
  storedOwner,
} from './ownership';

const TOKEN_RENEWAL_AGE_MS = DAY_MS;

export type SignInAttempt =
  | { status: GoogleSignInFailure }
  /** Google answered and the API did not, so the attempt can be repeated without the candidate. */
  | { status: 'deferred'; identity: GoogleIdentity }
  /** The local progress has another owner; `findOwnerConflict` gives the details. */
  | { status: 'conflict'; signIn: SignIn };

export interface AccountState {
  owner: Owner | null;
  /** Null unless the owner is signed in. */
  session: AuthSession | null;
  /** Whether the server, not the candidate, ended the last session. */
  isSessionExpired: boolean;
  /** The last sign-in attempt, if it did not complete. */
  attempt: SignInAttempt | null;
  signIn: () => Promise<void>;
  retryDeferredSignIn: () => Promise<void>;
  /** `keep` moves the local progress to the new account, and only the same person may do that. */
  resolveConflict: (choice: 'keep' | 'discard') => Promise<void>;
  /** Forgets the last attempt, unless it is deferred. */
  dismissAttempt: () => void;
  signOut: () => Promise<void>;
  renewSession: (session: AuthSession) => Promise<void>;
  /** Handles a 401 for `session`. The local progress stays. */
  expireSession: (session: AuthSession) => Promise<void>;
  /** Throws, and keeps the local progress, unless the server confirms the deletion. */
  deleteAccount: () => Promise<void>;
  eraseLocalProgress: () => Promise<void>;
}

export type AccountStore = StoreApi<AccountState>;

export async function createAccountStore({
  api,
  database,
  services: { googleSignIn, tokenStore },
  settingsStore,
}: Pick<Runtime, 'api' | 'database' | 'services' | 'settingsStore'>): Promise<AccountStore> {
  const initialOwner = await database.read(storedOwner.load);
  const initialSession = await loadAuthSession(tokenStore, initialOwner?.accountId);

  return createStore<AccountState>((set, get) => {
    async function setSession(
      session: AuthSession | null,
      isSessionExpired = false,
    ): Promise<void> {
      set({ session, isSessionExpired });
      await saveAuthSession(tokenStore, session);
    }

    async function changeOwner(save: (tx: QueryRunner) => Promise<void>): Promise<void> {
      await database.write(save);
      set({ owner: await database.read(storedOwner.load), attempt: null });
      await settingsStore.getState().reloadSettings();
    }

    async function completeSignIn(signIn: SignIn, shouldDiscardProgress: boolean): Promise<void> {
      await changeOwner(async (tx) => {
        if (shouldDiscardProgress) await deleteLocalProgress(tx);
        await assignOwner(tx, signIn);
      });
      await setSession({ accountId: signIn.profile.id, token: signIn.token, issuedAt: Date.now() });
    }

    async function submitIdentity(identity: GoogleIdentity): Promise<void> {
      const attemptAtStart = get().attempt;
      const result = await requestSignIn(api, identity.idToken).then(
        (response): SignIn => ({ ...response, email: identity.email }),
        (error): SignInAttempt =>
          isUnauthorizedError(error) ? { status: 'refused' } : { status: 'deferred', identity },
      );
      // The candidate started another attempt during this automatic retry.
      if (get().attempt !== attemptAtStart) return;
      if ('status' in result) return set({ attempt: result });
      const conflict = await database.read((db) => findOwnerConflict(db, result));
      if (conflict) set({ attempt: { status: 'conflict', signIn: result } });
      else await completeSignIn(result, false);
    }

    return {
      owner: initialOwner,
      session: initialSession,
      isSessionExpired: false,
      attempt: null,

      async signIn() {
        set({ attempt: null });
        const result = await googleSignIn.requestIdentity();
        if (result.status === 'success') await submitIdentity(result.identity);
        else set({ attempt: result });
      },

      async retryDeferredSignIn() {
        const { attempt } = get();
        if (attempt?.status === 'deferred') await submitIdentity(attempt.identity);
      },

      async resolveConflict(choice) {
        const { attempt } = get();
        if (attempt?.status !== 'conflict') return;
        const conflict = await database.read((db) => findOwnerConflict(db, attempt.signIn));
        if (choice === 'keep' && conflict?.kind !== 'lostInRestore') {
          throw new Error(`Progress cannot be kept in a conflict of kind ${conflict?.kind}.`);
        }
        await completeSignIn(attempt.signIn, choice === 'discard');
      },

      dismissAttempt() {
        const { attempt } = get();
        if (attempt?.status === 'conflict') void revokeToken(api, attempt.signIn.token);
        if (attempt?.status !== 'deferred') set({ attempt: null });
      },

      async signOut() {
        const { session } = get();
        // Revoked first, so that a token that the token store fails to delete is unusable.
        if (session) void revokeToken(api, session.token);
        await setSession(null);
      },

      async renewSession(session) {
        // The age is negative if the clock was ahead when the token was issued.
        if (Math.abs(Date.now() - session.issuedAt) < TOKEN_RENEWAL_AGE_MS) return;
        const token = await requestNewToken(api, session.token);
        if (get().session === session)
          await setSession({ ...session, token, issuedAt: Date.now() });
      },

      async expireSession(session) {
        if (get().session === session) await setSession(null, true);
      },

      async deleteAccount() {
        const { session, expireSession, eraseLocalProgress } = get();
        if (!session) throw new Error('deleteAccount needs a session.');
        try {
          await requestAccountDeletion(api, session.token);
        } catch (error) {
          if (isUnauthorizedError(error)) await expireSession(session);
          throw error;
        }
        await eraseLocalProgress();
      },

      async eraseLocalProgress() {
        await changeOwner(deleteLocalProgress);
        await setSession(null);
      },
    };
  });
}
