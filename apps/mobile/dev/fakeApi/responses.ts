import type { ApiSchemas } from '@/api/types';

import { buildContentPage, buildDeckContent } from '../../testing/factories';

const EPOCH = '00000000-0000-4000-8000-000000000001';
const TOKEN = 'fake-session-token';

const profile: ApiSchemas['Profile'] = {
  id: '00000000-0000-4000-8000-000000000002',
  authSubject: 'dev-user',
  level: null,
  examDate: null,
  reminderTime: null,
  newPerDay: null,
  theme: null,
  widgetTheme: null,
  pausedDeckIds: null,
  createdAt: '2027-01-01T00:00:00.000Z',
};

export const EMPTY_SYNC_PAGE: ApiSchemas['SyncResponse'] = {
  epoch: EPOCH,
  cursor: 0,
  hasMore: false,
  profile,
  reviewLogs: [],
  cardStates: [],
  studySessions: [],
  userBadges: [],
  mockExams: [],
};

/** The body of each route. Null stands for status 204. */
export const RESPONSES: Record<string, object | null> = {
  'GET /content': buildContentPage({ epoch: EPOCH, ...buildDeckContent(30) }),
  'POST /auth/google': {
    token: TOKEN,
    epoch: EPOCH,
    profile,
  } satisfies ApiSchemas['SignInResponse'],
  'POST /auth/refresh': { token: TOKEN } satisfies ApiSchemas['RefreshResponse'],
  'POST /sync': EMPTY_SYNC_PAGE,
  'DELETE /auth/session': null,
  'DELETE /account': null,
};
