import type { Unsubscribe } from '@/services/device';

export class ListenerSet<Arguments extends unknown[] = []> {
  private readonly listeners = new Set<(...values: Arguments) => void>();

  get size(): number {
    return this.listeners.size;
  }

  add(listener: (...values: Arguments) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(...values: Arguments): void {
    for (const listener of [...this.listeners]) listener(...values);
  }
}
