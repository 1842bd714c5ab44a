import type { User } from '@domain/schemas/user';

import type { Services } from '@/services/create-services';
import { createServerClock } from '@/services/server-clock';

import { bundledTown } from '../../bundled-town';
import { FakeAuthService } from './fake-auth-service';
import { FakeCheckRepository } from './fake-check-repository';
import { FakeClosureRepository } from './fake-closure-repository';
import { FakeContactRepository } from './fake-contact-repository';
import { FakeCrashReporter } from './fake-crash-reporter';
import { createFakeDevice } from './fake-device';
import { FakeEditorRepository } from './fake-editor-repository';
import { FakeFeatureRepository } from './fake-feature-repository';
import { FakeFunctionsClient } from './fake-functions-client';
import { FakeLocationRepository } from './fake-location-repository';
import { FakePartnershipRepository } from './fake-partnership-repository';
import { FakePlaceSearch } from './fake-place-search';
import { FakeReportRepository } from './fake-report-repository';
import { FakeRouteProvider } from './fake-route-provider';
import { FakeSafeSpaceDirectory } from './fake-safe-space-directory';
import { FakeSosRepository } from './fake-sos-repository';
import { FakeUserRepository } from './fake-user-repository';

/** Creates services whose server knows `user` and has responded to no other subscription yet. */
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
    reconnectFirestore: (): void => undefined,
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
    privacyPolicyUrl: 'https://pages.example.test/privacy/policy',
    safeSpaceDirectory: new FakeSafeSpaceDirectory(),
    serverClock: createServerClock(device, functions),
    sos: new FakeSosRepository(),
  } satisfies Services;
}
