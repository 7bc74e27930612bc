import type { NotificationTapSource } from '@/services/types';

/** A test calls `emitTap` for a tap on a notification. */
export class FakeNotificationTapSource implements NotificationTapSource {
  private readonly tapListeners = new Set<() => void>();

  subscribeToTaps(listener: () => void): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  emitTap(): void {
    this.tapListeners.forEach((listener) => listener());
  }
}
