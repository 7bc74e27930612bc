import { FakeTokenStore } from '../../../dev/FakeTokenStore';

import { loadAuthSession, saveAuthSession } from './authSession';

const SESSION = { accountId: 'account-1', token: 'token', issuedAt: 0 };

it.each([
  ['a reinstalled app', undefined],
  ["another account's data", 'account-2'],
])('ignores a stored session that is found with %s', async (_name, ownerId) => {
  const tokenStore = new FakeTokenStore();
  await saveAuthSession(tokenStore, SESSION);

  expect(await loadAuthSession(tokenStore, ownerId)).toBeNull();
});

it('starts signed out when the token store cannot be read', async () => {
  const tokenStore = { loadToken: () => Promise.reject(new Error('Could not decrypt')) };

  expect(await loadAuthSession(tokenStore, 'account-1')).toBeNull();
});
