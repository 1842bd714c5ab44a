import { type ClosureEdit, planClosureEdit } from '@domain/editor/closure-edit';
import type { StreetClosure } from '@domain/schemas/street-closure';

import type { Observer } from '@/services/firestore-access';
import type { ClosureRepository } from '@/services/map/closure-repository';

import { FakeSubscription } from './fake-subscription';

export class FakeClosureRepository implements ClosureRepository {
  readonly closures = new FakeSubscription<StreetClosure[]>();

  subscribeToClosures(observer: Observer<StreetClosure[]>) {
    return this.closures.subscribe(observer);
  }

  async saveClosure(edit: ClosureEdit) {
    const current = this.closures.value?.find(({ id }) => id === edit.edited.id) ?? null;
    const { conflict, closure } = planClosureEdit(edit, current);
    if (closure) this.closures.emit([...this.listOthers(closure.id), closure]);
    return conflict && { ...conflict, editorId: null };
  }

  async deleteClosure(closureId: string) {
    this.closures.emit(this.listOthers(closureId));
  }

  private listOthers(closureId: string) {
    return (this.closures.value ?? []).filter(({ id }) => id !== closureId);
  }
}
