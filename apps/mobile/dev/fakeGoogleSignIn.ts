import type { GoogleSignIn, GoogleSignInFailure } from '@/services/types';

const FAILURES: GoogleSignInFailure[] = ['cancelled', 'refused', 'offline'];

/**
 * Signs in without Google, with an ID token that only the development server accepts.
 * `getSubject` returns the person's name, or the name of a failure to report.
 */
export function createFakeGoogleSignIn(getSubject: () => string | null = () => null): GoogleSignIn {
  return {
    async requestIdentity() {
      const subject = getSubject() ?? 'dev-user';
      const failure = FAILURES.find((name) => name === subject);
      if (failure) return { status: failure };
      const identity = { idToken: `subject:${subject}`, email: `${subject}@example.com` };
      return { status: 'success', identity };
    },
  };
}
