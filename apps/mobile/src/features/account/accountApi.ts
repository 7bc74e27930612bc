import { ApiError } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { ApiSchemas } from '@/api/types';

import { buildAuthHeaders } from './authSession';

export async function requestSignIn(
  api: ApiClient,
  idToken: string,
): Promise<ApiSchemas['SignInResponse']> {
  const { data, response } = await api.POST('/auth/google', { body: { idToken } });
  if (!data) throw new ApiError('POST /auth/google', response);
  return data;
}

export async function requestNewToken(api: ApiClient, token: string): Promise<string> {
  const { data, response } = await api.POST('/auth/refresh', { headers: buildAuthHeaders(token) });
  if (!data) throw new ApiError('POST /auth/refresh', response);
  return data.token;
}

/** Never fails: the device forgets `token` either way, and an unrevoked one expires. */
export async function revokeToken(api: ApiClient, token: string): Promise<void> {
  await api.DELETE('/auth/session', { headers: buildAuthHeaders(token) }).catch(() => null);
}

export async function requestAccountDeletion(api: ApiClient, token: string): Promise<void> {
  const { response } = await api.DELETE('/account', { headers: buildAuthHeaders(token) });
  // Only the API's own answer proves the deletion; a captive portal answers 200.
  if (response.status !== 204) throw new ApiError('DELETE /account', response);
}
