import createClient from 'openapi-fetch';

import type { paths } from './schema.generated';
import type { FieldError, Schemas } from './types';

export const BASE_URL = '/admin';
/** The server refuses a change without this header, which other sites cannot send. */
export const CSRF_HEADERS = { 'X-Requested-With': 'akilda-admin' };

const OFFLINE_MESSAGE = 'Sunucuya ulaşılamadı. Bağlantınızı denetleyip yeniden deneyin.';
const SERVER_MESSAGE = 'Sunucuda bir sorun çıktı. Biraz sonra yeniden deneyin.';
const TOO_LARGE_MESSAGE = 'Gönderdiğiniz içerik sunucunun kabul ettiğinden büyük.';

/** A failed request. `message` is for the editor; `status` is undefined without a response. */
export class ApiError extends Error {
  readonly fieldErrors: FieldError[];

  constructor(
    readonly status?: number,
    body?: Partial<Schemas['EditorErrorResponse']>,
  ) {
    const statusMessage = status === 413 ? TOO_LARGE_MESSAGE : SERVER_MESSAGE;
    super(body?.detail ?? (status ? statusMessage : OFFLINE_MESSAGE));
    this.fieldErrors = body?.fieldErrors ?? [];
  }
}

export function hasStatus(error: Error | null, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export const api = createClient<paths>({ baseUrl: BASE_URL, headers: CSRF_HEADERS });

interface ApiResult<Data> {
  data?: Data;
  error?: Schemas['EditorErrorResponse'];
  response: Response;
}

/** Returns the response body of `request`, or throws an `ApiError`. */
export async function getData<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request.catch(() => {
    throw new ApiError();
  });
  if (!response.ok) throw new ApiError(response.status, error);
  return data as Data;
}
