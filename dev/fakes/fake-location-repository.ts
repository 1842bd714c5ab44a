import type { LiveLocation, LocationPing } from '@domain/schemas/location';

import type { Observer } from '@/services/firestore-access';
import type { LocationRepository } from '@/services/location/location-repository';

import { FakeSubscription } from './fake-subscription';

export class FakeLocationRepository implements LocationRepository {
  /** While true, writes never settle, as in the Firestore SDK offline. */
  isOffline = false;
  readonly pings: LocationPing[] = [];
  ownLiveLocation: LiveLocation | null = null;
  /** The live location of whichever walker is watched. */
  readonly watchedLiveLocation = new FakeSubscription<LiveLocation | null>();

  async addPing(ping: LocationPing) {
    await this.waitForConnection();
    this.pings.push(ping);
  }

  async setLiveLocation(_userId: string, liveLocation: LiveLocation) {
    await this.waitForConnection();
    this.ownLiveLocation = liveLocation;
  }

  async deleteLiveLocation() {
    await this.waitForConnection();
    this.ownLiveLocation = null;
  }

  subscribeToLiveLocation(_walkerId: string, observer: Observer<LiveLocation | null>) {
    return this.watchedLiveLocation.subscribe(observer);
  }

  private waitForConnection() {
    return this.isOffline ? new Promise<never>(() => undefined) : Promise.resolve();
  }
}
