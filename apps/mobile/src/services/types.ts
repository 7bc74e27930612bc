import type { ComponentType } from 'react';

import type { Reminders } from '@/features/reminder/types';
import type { HomeWidget } from '@/features/widget/types';

import type { AudioPlayer, MediaCache, PhaseNotifications } from './mediaServices';

export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns each row as an array of column values. */
  executeSql(sql: string, params: SqlValue[]): Promise<unknown[][]>;
}

/** The picker is open while it is mounted, and calls exactly one of its two callbacks. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** Keeps the session token in the platform's secure storage. */
export interface TokenStore {
  loadToken(): Promise<string | null>;
  saveToken(value: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface GoogleIdentity {
  idToken: string;
  email: string;
}

export type GoogleSignInFailure = 'cancelled' | 'refused' | 'offline';

export type GoogleSignInResult =
  { status: 'success'; identity: GoogleIdentity } | { status: GoogleSignInFailure };

export interface GoogleSignIn {
  /** Lets the candidate choose a Google account. */
  requestIdentity(): Promise<GoogleSignInResult>;
}

/** What the app needs from its platform. Each entry point hands in its own implementations. */
export interface Services {
  apiUrl: string;
  googleSignIn: GoogleSignIn;
  tokenStore: TokenStore;
  openSqlite: () => Promise<SqliteConnection>;
  /** Returns a random UUID. */
  generateId: () => string;
  reminders: Reminders;
  homeWidget: HomeWidget;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  audioPlayer: AudioPlayer;
  mediaCache: MediaCache;
  phaseNotifications: PhaseNotifications;
}
