import type { User } from '@domain/schemas/user';

import type { Services } from '@/services/create-services';
import { createServerClock } from '@/services/server-clock';

import { bundledTown } from '../../bundled-town';
import { FakeAuthService } from '../../dev/fakes/fake-auth-service';
import { FakeCheckRepository } from '../../dev/fakes/fake-check-repository';
import { FakeClosureRepository } from '../../dev/fakes/fake-closure-repository';
import { FakeContactRepository } from '../../dev/fakes/fake-contact-repository';
import { FakeCrashReporter } from '../../dev/fakes/fake-crash-reporter';
import { createFakeDevice } from '../../dev/fakes/fake-device';
import { FakeEditorRepository } from '../../dev/fakes/fake-editor-repository';
import { FakeFeatureRepository } from '../../dev/fakes/fake-feature-repository';
import { FakeFunctionsClient } from '../../dev/fakes/fake-functions-client';
import { FakeLocationRepository } from '../../dev/fakes/fake-location-repository';
import { FakePartnershipRepository } from '../../dev/fakes/fake-partnership-repository';
import { FakePlaceSearch } from '../../dev/fakes/fake-place-search';
import { FakeReportRepository } from '../../dev/fakes/fake-report-repository';
import { FakeRouteProvider } from '../../dev/fakes/fake-route-provider';
import { FakeSafeSpaceDirectory } from '../../dev/fakes/fake-safe-space-directory';
import { FakeSosRepository } from '../../dev/fakes/fake-sos-repository';
import { FakeUserRepository } from '../../dev/fakes/fake-user-repository';

/** Creates services whose server knows `user` and has answered no other subscription yet. */
export function createFakeServices(user: User, storedItems: Iterable<[string, string]> = []) {
  const device = createFakeDevice();
  for (const [key, value] of storedItems) device.storage.items.set(key, value);
  const functions = new FakeFunctionsClient();
  const users = new FakeUserRepository();
  users.user.emit(user);
  return {
    device,
    functions,
    users,
    reconnectFirestore: jest.fn(),
    town: bundledTown,
    auth: new FakeAuthService({
      id: user.id,
      email: user.email,
      isEmailVerified: true,
      hasEditorClaim: user.role === 'editor',
    }),
    checks: new FakeCheckRepository(),
    closures: new FakeClosureRepository(),
    contacts: new FakeContactRepository(),
    crashReporter: new FakeCrashReporter(),
    editor: new FakeEditorRepository(),
    features: new FakeFeatureRepository(),
    locations: new FakeLocationRepository(),
    partnership: new FakePartnershipRepository(),
    placeSearch: new FakePlaceSearch(),
    reports: new FakeReportRepository(),
    routeProvider: new FakeRouteProvider(),
    safeSpaceDirectory: new FakeSafeSpaceDirectory(),
    serverClock: createServerClock(device, functions),
    sos: new FakeSosRepository(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
