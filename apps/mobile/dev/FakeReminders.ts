import type { NotificationPermission, Reminders } from '@/services/types';

import { FakeNotificationTapSource } from './FakeNotificationTapSource';

/** Records calls instead of scheduling. Tests set the public fields to stand in for the system. */
export class FakeReminders extends FakeNotificationTapSource implements Reminders {
  readonly calls: string[] = [];
  scheduledTime: string | null = null;
  currentPermission: NotificationPermission = 'undetermined';
  /** The permission that the system prompt results in. */
  promptResult: NotificationPermission = 'granted';

  async schedule(time: string): Promise<void> {
    this.calls.push(`schedule ${time}`);
    this.scheduledTime = time;
  }

  async cancel(): Promise<void> {
    this.calls.push('cancel');
    this.scheduledTime = null;
  }

  async permission(): Promise<NotificationPermission> {
    return this.currentPermission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.calls.push('requestPermission');
    if (this.currentPermission === 'undetermined') this.currentPermission = this.promptResult;
    return this.currentPermission;
  }

  async openSystemSettings(): Promise<void> {
    this.calls.push('openSystemSettings');
  }
}
