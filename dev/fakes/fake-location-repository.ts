import type { LiveLocation, LocationPing } from '@domain/schemas/location';

import type { Observer } from '@/services/firestore-access';
import type { LocationRepository } from '@/services/location/location-repository';
import { ConnectionError } from '@/utils/connection-error';

import { FakeSubscription } from './fake-subscription';

export class FakeLocationRepository implements LocationRepository {
  /** While true, a ping never settles, as in the full SDK, and other writes reject, as in Lite. */
  isOffline = false;
  readonly pings: LocationPing[] = [];
  ownLiveLocation: (LiveLocation & { deviceId: string }) | null = null;
  /** The live location of whichever walker is watched. */
  readonly watchedLiveLocation = new FakeSubscription<LiveLocation | null>();

  async addPing(ping: LocationPing) {
    if (this.isOffline) await new Promise(() => undefined);
    this.pings.push(ping);
  }

  async setLiveLocation(_userId: string, liveLocation: LiveLocation, deviceId: string) {
    this.throwIfOffline();
    this.ownLiveLocation = { ...liveLocation, deviceId };
  }

  async deleteLiveLocation() {
    this.throwIfOffline();
    this.ownLiveLocation = null;
  }

  subscribeToLiveLocation(_walkerId: string, observer: Observer<LiveLocation | null>) {
    return this.watchedLiveLocation.subscribe(observer);
  }

  private throwIfOffline() {
    if (this.isOffline) throw new ConnectionError('liveLocations is unreachable');
  }
}
