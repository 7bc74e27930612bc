export const HTTP_STATUS = { unauthorized: 401, tooLarge: 413, invalid: 422, rateLimited: 429 };

/** A response with an unexpected status. A request without a response throws another error. */
export class ApiError extends Error {
  readonly status: number;
  /** The `Retry-After` header in milliseconds, or 0 without one. */
  readonly retryAfterMs: number;

  constructor(operation: string, response: Response) {
    super(`${operation} returned status ${response.status}.`);
    this.status = response.status;
    this.retryAfterMs = (Number(response.headers.get('Retry-After')) || 0) * 1000;
  }
}

export function isUnauthorizedError(error: unknown): boolean {
  return error instanceof ApiError && error.status === HTTP_STATUS.unauthorized;
}
