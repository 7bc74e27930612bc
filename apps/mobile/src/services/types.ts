import type { ComponentType } from 'react';

import type { WidgetSource } from '@/features/widget/types';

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

/** `undetermined`: the system prompt can still be shown. `denied`: only system settings can grant. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface NotificationTapSource {
  /** Reports each tap, including one that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}

/** The daily local notification. It never touches the app's other notifications. */
export interface Reminders extends NotificationTapSource {
  /** Replaces the reminder with one that repeats daily at the local `time`, "HH:mm". */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
  /** Reads the permission without showing a prompt. */
  permission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the system still allows it, and returns the resulting permission. */
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
}

export interface HomeWidget {
  /** Redraws the widget, and keeps what it needs to redraw itself on later days. */
  update(source: WidgetSource): Promise<void>;
}

export interface AudioSource {
  uri: string;
  /** The lock screen shows `title` and `artist`. */
  title: string;
  artist: string;
  isLooping: boolean;
}

export interface AudioStatus {
  state: 'playing' | 'paused' | 'buffering' | 'finished' | 'failed';
  positionMs: number;
}

/** The app's only audio player. It plays in the background, with lock-screen controls. */
export interface AudioPlayer {
  /** Replaces the current source. */
  load(source: AudioSource): void;
  play(): Promise<void>;
  pause(): void;
  /** Pauses and removes the lock-screen controls. */
  stop(): void;
  seekTo(positionMs: number): Promise<void>;
  setLooping(isLooping: boolean): void;
  /** `listener` also reports what the lock screen, a call or a headset causes. */
  setStatusListener(listener: (status: AudioStatus) => void): void;
}

export interface CachedFile {
  name: string;
  uri: string;
  byteCount: number;
}

export interface DownloadRequest {
  url: string;
  name: string;
  /** Receives a ratio from 0 to 1. */
  onProgress: (progress: number) => void;
  signal: AbortSignal;
}

/** Stores media files for offline use. It never lists or returns an incomplete file. */
export interface MediaCache {
  listFiles(): CachedFile[];
  downloadFile(request: DownloadRequest): Promise<CachedFile>;
  removeFile(name: string): void;
}

export interface PhaseNotification {
  phase: 'focus' | 'break';
  endsAt: number;
  title: string;
  body: string;
}

/** `inexact` means that Android may deliver a notification minutes late. */
export type PhaseNotificationPermission = NotificationPermission | 'inexact';

/** The local notifications that announce the end of a focus phase or a break. */
export interface PhaseNotifications extends NotificationTapSource {
  getPermission(): Promise<PhaseNotificationPermission>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<void>;
  /** Opens the system page that changes a `denied` or `inexact` permission. */
  openSystemSettings(): Promise<void>;
  /** Cancels the pending phase notifications, and schedules `notifications` instead. */
  replaceScheduled(notifications: PhaseNotification[]): Promise<void>;
}

/**
 * What the app needs from its platform. Each entry point hands in its own implementations: for an
 * interface `X`, `createDeviceX` from this directory, or the class `FakeX` from dev/.
 */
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
