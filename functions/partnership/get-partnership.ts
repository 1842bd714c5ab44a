import { PARTNERSHIP_MAX_AGE_S } from '@domain/schemas/partnership';

import { definePublicEndpoint } from '../common/define-public-endpoint';
import { getCachedPartnership, refreshPartnership } from '../common/partnership-cache';
import type { FunctionDependencies } from '../dependencies';

/** Returns the endpoint that gives the partnership's details to anyone, with no sign-in. */
export function definePartnershipEndpoint(dependencies: FunctionDependencies) {
  return definePublicEndpoint(PARTNERSHIP_MAX_AGE_S, async () =>
    (await refreshPartnership(dependencies))
      ? { details: getCachedPartnership(dependencies) }
      : null,
  );
}
