import type { StreetClosure } from '@domain/schemas/street-closure';

import type { Observer } from '@/services/firestore-access';
import type { ClosureRepository } from '@/services/map/closure-repository';

import { FakeSubscription } from './fake-subscription';

export class FakeClosureRepository implements ClosureRepository {
  readonly closures = new FakeSubscription<StreetClosure[]>();

  subscribeToClosures(observer: Observer<StreetClosure[]>) {
    return this.closures.subscribe(observer);
  }

  async saveClosure(closure: StreetClosure) {
    this.closures.emit([...this.listOthers(closure.id), closure]);
  }

  async deleteClosure(closureId: string) {
    this.closures.emit(this.listOthers(closureId));
  }

  private listOthers(closureId: string) {
    return (this.closures.value ?? []).filter(({ id }) => id !== closureId);
  }
}
