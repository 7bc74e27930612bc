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
export type PhaseNotificationPermission = 'undetermined' | 'denied' | 'inexact' | 'granted';

/** The local notifications that announce the end of a focus phase or a break. */
export interface PhaseNotifications {
  getPermission(): Promise<PhaseNotificationPermission>;
  /** Shows the system's prompt. `channelName` names the channel in Android's settings. */
  requestPermission(channelName: string): Promise<void>;
  /** Opens the system page that changes a `denied` or `inexact` permission. */
  openSystemSettings(): Promise<void>;
  /** Cancels the pending phase notifications, and schedules `notifications` instead. */
  replaceScheduled(notifications: PhaseNotification[], channelName: string): Promise<void>;
}
