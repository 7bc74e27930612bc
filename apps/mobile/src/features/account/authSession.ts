import type { TokenStore } from '@/services/types';

/** One sign-in on this device. */
export interface AuthSession {
  accountId: string;
  token: string;
  issuedAt: number;
}

export function buildAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/**
 * Returns the stored session if it belongs to `ownerId`. iOS keeps the keychain through a
 * reinstallation, so the session can outlive the data that it was stored with.
 */
export async function loadAuthSession(
  tokenStore: TokenStore,
  ownerId: string | undefined,
): Promise<AuthSession | null> {
  // An unreadable keystore costs a sign-in, and must not keep the app from starting.
  const text = await tokenStore.loadToken().catch(() => null);
  const session: AuthSession | null = text === null ? null : JSON.parse(text);
  return session?.accountId === ownerId ? session : null;
}

export function saveAuthSession(
  tokenStore: TokenStore,
  session: AuthSession | null,
): Promise<void> {
  return session ? tokenStore.saveToken(JSON.stringify(session)) : tokenStore.deleteToken();
}
