import type { SecurityCheck } from '@domain/schemas/check';

import type { CheckRepository } from '@/services/check/check-repository';
import type { Observer } from '@/services/firestore-access';

import { FakeSubscription } from './fake-subscription';

export class FakeCheckRepository implements CheckRepository {
  readonly recentChecks = new FakeSubscription<SecurityCheck[]>();

  subscribeToRecentChecks(_userId: string, observer: Observer<SecurityCheck[]>) {
    return this.recentChecks.subscribe(observer);
  }
}
