import type { GlobalOptions } from 'firebase-functions/options';

import { FUNCTIONS_REGION } from '@domain/schemas/callables';

import { minInstances, smtpUrl } from './deploy-parameters';

/** Cloud Run serves concurrent requests only on a whole vCPU. */
const DEFAULT_OPTIONS = {
  region: FUNCTIONS_REGION,
  cpu: 1,
  memory: '512MiB',
  concurrency: 80,
  maxInstances: 1,
} satisfies GlobalOptions;

const EMAIL_OPTIONS = { ...DEFAULT_OPTIONS, secrets: [smtpUrl] };

/** One warm instance takes 200 simultaneous checks, so that none waits for a second to start. */
const WARM_OPTIONS = { ...EMAIL_OPTIONS, minInstances, concurrency: 250, maxInstances: 3 };

/**
 * The resources of each deployed function. With every function at its `maxInstances`, they fit the
 * regional quota, so that load on one cannot stop another from scaling.
 */
export const FUNCTION_OPTIONS = {
  safety: WARM_OPTIONS,
  processDueWork: WARM_OPTIONS,
  pages: WARM_OPTIONS,
  // Planning is CPU-bound, and each instance holds the street graph and every feature.
  routes: { ...DEFAULT_OPTIONS, memory: '1GiB', concurrency: 40, maxInstances: 2 },
  // The timeout is for deleteAccount.
  general: { ...EMAIL_OPTIONS, timeoutSeconds: 300, maxInstances: 2 },
  processOverdueWork: EMAIL_OPTIONS,
  deleteExpiredData: { ...DEFAULT_OPTIONS, timeoutSeconds: 540 },
  updateFeatureSnapshot: { ...DEFAULT_OPTIONS, timeoutSeconds: 300 },
  // For each of getPartnership, listSafeSpaces and reportCrash. Their caches and rate limits are in
  // memory, so one instance bounds what callers with no account can cause.
  publicEndpoint: { ...DEFAULT_OPTIONS, concurrency: 250 },
} satisfies Record<string, GlobalOptions>;
