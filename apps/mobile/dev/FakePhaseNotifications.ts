import type {
  PhaseNotification,
  PhaseNotificationPermission,
  PhaseNotifications,
} from '@/services/types';

import { FakeNotificationTapSource } from './FakeNotificationTapSource';

/** Records the schedule, and grants the permission when it is requested. */
export class FakePhaseNotifications
  extends FakeNotificationTapSource
  implements PhaseNotifications
{
  currentPermission: PhaseNotificationPermission = 'undetermined';
  scheduled: PhaseNotification[] = [];

  async getPermission(): Promise<PhaseNotificationPermission> {
    return this.currentPermission;
  }

  async requestPermission(): Promise<void> {
    if (this.currentPermission === 'undetermined') this.currentPermission = 'granted';
  }

  async openSystemSettings(): Promise<void> {
    this.currentPermission = 'granted';
  }

  async replaceScheduled(notifications: PhaseNotification[]): Promise<void> {
    this.scheduled = notifications;
  }
}
