import type { User } from '@domain/schemas/user';

import { createFakeServices as createPlainFakeServices } from '../../dev/fakes/fake-services';

export function createFakeServices(user: User, storedItems?: Iterable<[string, string]>) {
  return { ...createPlainFakeServices(user, storedItems), reconnectFirestore: jest.fn() };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
