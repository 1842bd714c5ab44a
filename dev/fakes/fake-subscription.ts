import type { Unsubscribe } from '@/services/device';
import { type Observer, subscribePersistently } from '@/services/persistent-subscription';

/** The server's side of one Firestore subscription. Until `emit`, it is silent, as when offline. */
export class FakeSubscription<Value> {
  private readonly observers = new Set<Observer<Value>>();
  private latest: { value: Value } | null = null;

  get observerCount(): number {
    return this.observers.size;
  }

  get value(): Value | undefined {
    return this.latest?.value;
  }

  subscribe(observer: Observer<Value>): Unsubscribe {
    return subscribePersistently(
      (onValue, onError) => this.addObserver({ onValue, onError }),
      observer,
    );
  }

  private addObserver(observer: Observer<Value>): Unsubscribe {
    this.observers.add(observer);
    // Firestore never calls an observer synchronously.
    void Promise.resolve().then(() => {
      if (this.latest && this.observers.has(observer)) observer.onValue(this.latest.value);
    });
    return () => void this.observers.delete(observer);
  }

  emit(value: Value): void {
    this.latest = { value };
    for (const observer of [...this.observers]) observer.onValue(value);
  }

  fail(error: Error): void {
    const observers = [...this.observers];
    this.observers.clear();
    for (const observer of observers) observer.onError?.(error);
  }
}
