import { createHash } from 'node:crypto';

import * as Linking from 'expo-linking';
import { getNetworkStateAsync } from 'expo-network';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createDeviceGoogleSignIn } from './deviceGoogleSignIn';

// expo-auth-session itself is real. The native modules below it and Google are replaced.
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(() => ({ remove() {} })) }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (name, text, { encoding }) =>
      crypto.createHash(name).update(text).digest(encoding),
  };
});

const SUCCESS = { status: 'success', identity: { idToken: 'id-token', email: 'ayse@example.com' } };
const { requestIdentity } = createDeviceGoogleSignIn('client-id');

function buildJsonResponse(body) {
  return { headers: new Map(), json: async () => body };
}

function buildRedirect(authUrl, state = new URL(authUrl).searchParams.get('state')) {
  return `app.akilda:/oauthredirect?code=auth-code&state=${state}`;
}

function redirectAfterDismissal(state) {
  openAuthSessionAsync.mockImplementation(async (authUrl) => {
    const [, listener] = Linking.addEventListener.mock.lastCall;
    setTimeout(() => listener({ url: buildRedirect(authUrl, state) }), 10);
    return { type: 'dismiss' };
  });
}

function listTokenRequests() {
  return fetch.mock.calls
    .filter(([url]) => url.endsWith('/token'))
    .map(([, { body }]) => new URLSearchParams(body));
}

async function signIn() {
  const result = requestIdentity();
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  openAuthSessionAsync.mockImplementation(async (authUrl) => ({
    type: 'success',
    url: buildRedirect(authUrl),
  }));
  globalThis.fetch = jest.fn(async (url) =>
    buildJsonResponse(
      url.endsWith('/token')
        ? { access_token: 'access-token', id_token: 'id-token' }
        : { email: 'ayse@example.com' },
    ),
  );
});
afterEach(() => jest.useRealTimers());

it('returns the ID token and the email address', async () => {
  expect(await signIn()).toEqual(SUCCESS);
});

it('exchanges the code with the verifier of its PKCE challenge', async () => {
  await signIn();

  const challenge = new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams.get(
    'code_challenge',
  );
  const verifier = listTokenRequests()[0].get('code_verifier');
  expect(createHash('sha256').update(verifier).digest('base64url')).toBe(challenge);
});

it('signs in once when the redirect follows a dismissal', async () => {
  redirectAfterDismissal();

  expect(await signIn()).toEqual(SUCCESS);
  expect(listTokenRequests()).toHaveLength(1);
});

it('refuses a redirect with another state', async () => {
  redirectAfterDismissal('another-state');

  expect(await signIn()).toEqual({ status: 'refused' });
  expect(listTokenRequests()).toEqual([]);
});

it.each(['cancel', 'dismiss'])('reports %s without a redirect as cancelled', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await signIn()).toEqual({ status: 'cancelled' });
});

it('reports a code that Google rejects as refused', async () => {
  fetch.mockResolvedValue(buildJsonResponse({ error: 'invalid_grant' }));

  expect(await signIn()).toEqual({ status: 'refused' });
});

it('reports a failed code exchange as offline', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));

  expect(await signIn()).toEqual({ status: 'offline' });
});

it('opens no browser without a connection', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });

  expect(await signIn()).toEqual({ status: 'offline' });
  expect(openAuthSessionAsync).not.toHaveBeenCalled();
});
