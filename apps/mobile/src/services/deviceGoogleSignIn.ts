import { delay } from 'es-toolkit/promise';
import {
  AuthRequest,
  type AuthSessionResult,
  exchangeCodeAsync,
  fetchUserInfoAsync,
  Prompt,
  TokenError,
} from 'expo-auth-session';
import * as Linking from 'expo-linking';
import { getNetworkStateAsync } from 'expo-network';

import type { GoogleSignIn, GoogleSignInResult } from './types';

const ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
  userInfoEndpoint: 'https://openidconnect.googleapis.com/v1/userinfo',
};

/** The scheme is the application id in app.config.ts. */
const REDIRECT_URI = 'app.akilda:/oauthredirect';
const LATE_REDIRECT_TIMEOUT_MS = 2000;

/** Android reports `dismiss` if the app returns to the foreground before the redirect arrives. */
async function promptForCode(request: AuthRequest): Promise<AuthSessionResult> {
  let subscription: { remove(): void } | undefined;
  const redirect = new Promise<AuthSessionResult>((resolve) => {
    subscription = Linking.addEventListener('url', ({ url }) => {
      if (url.startsWith(REDIRECT_URI)) resolve(request.parseReturnUrl(url));
    });
  });
  try {
    const result = await request.promptAsync(ENDPOINTS);
    if (result.type !== 'dismiss') return result;
    return await Promise.race([redirect, delay(LATE_REDIRECT_TIMEOUT_MS).then(() => result)]);
  } finally {
    subscription?.remove();
  }
}

async function exchangeCode(
  { clientId, redirectUri, codeVerifier = '' }: AuthRequest,
  code: string,
): Promise<GoogleSignInResult> {
  try {
    const config = { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } };
    const { idToken, accessToken } = await exchangeCodeAsync(config, ENDPOINTS);
    const { email } = await fetchUserInfoAsync({ accessToken }, ENDPOINTS);
    return idToken && email
      ? { status: 'success', identity: { idToken, email } }
      : { status: 'refused' };
  } catch (error) {
    return { status: error instanceof TokenError ? 'refused' : 'offline' };
  }
}

/** Runs the OAuth code flow with PKCE in the system browser, for this platform's `clientId`. */
export function createDeviceGoogleSignIn(clientId: string): GoogleSignIn {
  return {
    async requestIdentity() {
      if ((await getNetworkStateAsync()).isConnected === false) return { status: 'offline' };
      const request = new AuthRequest({
        clientId,
        redirectUri: REDIRECT_URI,
        scopes: ['openid', 'email'],
        prompt: Prompt.SelectAccount,
      });
      // The prompt throws if the phone has no browser.
      const result = await promptForCode(request).catch(() => null);
      if (result?.type === 'success' && result.params.code)
        return exchangeCode(request, result.params.code);
      const isCancelled = result?.type === 'cancel' || result?.type === 'dismiss';
      return { status: isCancelled ? 'cancelled' : 'refused' };
    },
  };
}
