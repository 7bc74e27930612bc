import type { TokenStore } from '@/services/types';

/** Keeps the token in memory. */
export class FakeTokenStore implements TokenStore {
  private storedValue: string | null = null;

  async loadToken(): Promise<string | null> {
    return this.storedValue;
  }

  async saveToken(value: string): Promise<void> {
    this.storedValue = value;
  }

  async deleteToken(): Promise<void> {
    this.storedValue = null;
  }
}
