import type { GoogleSignIn, GoogleSignInFailure, GoogleSignInResult } from '@/services/types';

const FAILURES: GoogleSignInFailure[] = ['cancelled', 'refused', 'offline'];

/** Signs in without Google, with an ID token that only the development server accepts. */
export class FakeGoogleSignIn implements GoogleSignIn {
  /** `getSubject` returns the account's subject, or the name of a failure to report. */
  constructor(private readonly getSubject: () => string | null = () => null) {}

  async requestIdentity(): Promise<GoogleSignInResult> {
    const subject = this.getSubject() ?? 'dev-user';
    const failure = FAILURES.find((name) => name === subject);
    if (failure) return { status: failure };
    const identity = { idToken: `subject:${subject}`, email: `${subject}@example.com` };
    return { status: 'success', identity };
  }
}
