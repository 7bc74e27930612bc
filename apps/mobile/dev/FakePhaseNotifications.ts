import type {
  PhaseNotification,
  PhaseNotificationPermission,
  PhaseNotifications,
} from '@/services/mediaServices';

/** Records the schedule, and grants the permission when it is requested. */
export class FakePhaseNotifications implements PhaseNotifications {
  permission: PhaseNotificationPermission = 'undetermined';
  scheduled: PhaseNotification[] = [];

  async getPermission(): Promise<PhaseNotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    if (this.permission === 'undetermined') this.permission = 'granted';
  }

  async openSystemSettings(): Promise<void> {
    this.permission = 'granted';
  }

  async replaceScheduled(notifications: PhaseNotification[]): Promise<void> {
    this.scheduled = notifications;
  }
}
