import type { ReminderPermission, Reminders } from '@/features/reminder/types';

/** Records calls instead of scheduling. Tests set the public fields to stand in for the system. */
export class FakeReminders implements Reminders {
  readonly calls: string[] = [];
  scheduledTime: string | null = null;
  currentPermission: ReminderPermission = 'undetermined';
  /** The permission that the system prompt results in. */
  promptResult: ReminderPermission = 'granted';
  private readonly tapListeners = new Set<() => void>();

  async schedule(time: string): Promise<void> {
    this.calls.push(`schedule ${time}`);
    this.scheduledTime = time;
  }

  async cancel(): Promise<void> {
    this.calls.push('cancel');
    this.scheduledTime = null;
  }

  async permission(): Promise<ReminderPermission> {
    return this.currentPermission;
  }

  async requestPermission(): Promise<ReminderPermission> {
    this.calls.push('requestPermission');
    if (this.currentPermission === 'undetermined') this.currentPermission = this.promptResult;
    return this.currentPermission;
  }

  async openSystemSettings(): Promise<void> {
    this.calls.push('openSystemSettings');
  }

  subscribeToTaps(listener: () => void): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  emitTap(): void {
    this.tapListeners.forEach((listener) => listener());
  }
}
