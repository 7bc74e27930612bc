const UNREACHABLE_RATE_LIMIT = '1000000/minute';

/** Every test signs in from one address, and some sync far more often than a phone does. */
export const SERVER_SETTINGS = {
  LOG_LEVEL: 'WARNING',
  SIGN_IN_RATE_LIMIT: UNREACHABLE_RATE_LIMIT,
  SYNC_RATE_LIMIT: UNREACHABLE_RATE_LIMIT,
  EDITOR_SIGN_IN_RATE_LIMIT: UNREACHABLE_RATE_LIMIT,
};
