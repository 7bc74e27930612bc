/** `undetermined`: the system prompt can still be shown. `denied`: only system settings can grant. */
export type ReminderPermission = 'granted' | 'undetermined' | 'denied';

/** The daily local notification. It never touches the app's other notifications. */
export interface Reminders {
  /** Replaces the reminder with one that repeats daily at the local `time`, "HH:mm". */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
  /** Reads the permission without showing a prompt. */
  permission(): Promise<ReminderPermission>;
  /** Shows the system prompt if the system still allows it, and returns the resulting permission. */
  requestPermission(): Promise<ReminderPermission>;
  openSystemSettings(): Promise<void>;
  /** Calls `listener` when the reminder is tapped. Returns a function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}
