import type { AppLifecycle, NetworkMonitor } from '@/services/device';

import { ListenerSet } from './listener-set';

export class FakeNetworkMonitor implements NetworkMonitor {
  isOnline = true;
  private readonly listeners = new ListenerSet<[boolean]>();

  subscribe(listener: (isOnline: boolean) => void) {
    listener(this.isOnline);
    return this.listeners.add(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.emit(isOnline);
  }
}

export class FakeAppLifecycle implements AppLifecycle {
  private isInForeground = true;
  private readonly listeners = new ListenerSet<[boolean]>();

  isForeground() {
    return this.isInForeground;
  }

  subscribe(listener: (isForeground: boolean) => void) {
    return this.listeners.add(listener);
  }

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.listeners.emit(isForeground);
  }
}
