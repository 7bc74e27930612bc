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

/** What the app needs from its platform. Each entry point hands in its own implementations. */
export interface Services {
  apiUrl: string;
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
