import { createTestRuntime } from '@testing/createTestRuntime';

it('revokes the token at sign-out when the token store fails to delete it', async () => {
  const { accountStore, api, services } = await createTestRuntime();
  accountStore.setState({ session: { accountId: 'account-1', token: 'token', issuedAt: 0 } });
  jest.spyOn(services.tokenStore, 'deleteToken').mockRejectedValue(new Error('Keychain locked'));
  jest.spyOn(api, 'DELETE').mockResolvedValue({});

  await expect(accountStore.getState().signOut()).rejects.toThrow('Keychain locked');

  expect(api.DELETE).toHaveBeenCalledWith('/auth/session', {
    headers: { Authorization: 'Bearer token' },
  });
});
