import type { AlertDelivery, SosEvent } from '@domain/schemas/sos';

import type { Observer } from '@/services/firestore-access';
import type { SosRepository } from '@/services/sos/sos-repository';

import { FakeSubscription } from './fake-subscription';

export class FakeSosRepository implements SosRepository {
  readonly events = new FakeSubscription<SosEvent[]>();
  readonly deliveries = new FakeSubscription<AlertDelivery[]>();

  subscribeToRecentEvents(_userId: string, observer: Observer<SosEvent[]>) {
    return this.events.subscribe(observer);
  }

  subscribeToDeliveries(_userId: string, sosId: string, observer: Observer<AlertDelivery[]>) {
    return this.deliveries.subscribe({
      ...observer,
      onValue: (deliveries) =>
        observer.onValue(deliveries.filter((delivery) => delivery.sosId === sosId)),
    });
  }
}
