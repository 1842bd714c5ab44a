import type { Clock } from '@domain/time';

import type { LocalNotification, Notifier, PermissionStatus } from '@/services/device';

import { ListenerSet } from './listener-set';

export class FakeNotifier implements Notifier {
  hasExactAlarmSetting = false;
  permission: PermissionStatus = 'granted';
  promptResponse: PermissionStatus = 'granted';
  launchPath: string | null = null;
  /** Scheduled and shown notifications by id. One is shown once the clock has reached `showAt`. */
  readonly notifications = new Map<string, LocalNotification & { showAt: number }>();
  private readonly tapListeners = new ListenerSet<[string]>();

  constructor(private readonly clock: Clock) {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = this.promptResponse;
    return this.permission;
  }

  async schedule(notification: LocalNotification, delayMs: number) {
    this.notifications.set(notification.id, {
      ...notification,
      showAt: this.clock.now() + delayMs,
    });
  }

  async cancel(id: string) {
    this.notifications.delete(id);
  }

  async listIds() {
    return [...this.notifications.keys()];
  }

  getLaunchPath() {
    return this.launchPath;
  }

  subscribeToTaps(listener: (path: string) => void) {
    return this.tapListeners.add(listener);
  }

  tapNotification(id: string): void {
    const notification = this.notifications.get(id);
    if (!notification) throw new Error(`No notification has the id ${id}`);
    this.notifications.delete(id);
    this.tapListeners.emit(notification.path);
  }
}
