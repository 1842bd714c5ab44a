import { parseArgs } from 'node:util';

import { z } from 'zod';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/time';

import { createControlClient } from '../control/control-client';
import { LOGINS, TEST_PASSWORD } from '../seed/logins';
import { createMovingWalker } from '../seed/moving-walker';
import { seedPartnership } from '../seed/seed-partnership';
import { seedPeople } from '../seed/seed-people';
import { seedTown } from '../seed/seed-town';
import { DEFAULT_SANDBOX_ID, DEV_ADDRESS, getServerUrl, type StackAddress } from '../stack-address';
import { startBackend } from './backend';
import { watchDevFunctions } from './dev-functions-bundle';
import { repeatInBackground } from './processes';
import { getStackPath } from './stack-directory';

const addressOptionsSchema = z.object({
  host: z.ipv4('--host must be an IPv4 address of this computer').default(DEV_ADDRESS.host),
  port: z.coerce
    .number('--port must be a whole number from 1024 to 65000')
    .int()
    .min(1024)
    .max(65_000)
    .default(DEV_ADDRESS.basePort),
});

export function parseAddressOptions(): StackAddress {
  const { values } = parseArgs({ options: { host: { type: 'string' }, port: { type: 'string' } } });
  const result = addressOptionsSchema.safeParse(values);
  if (!result.success) throw new Error(result.error.issues[0]?.message);
  return { host: result.data.host, basePort: result.data.port };
}

/** Starts and seeds the backend, and keeps its functions, schedules and moving walker running. */
export async function startDevBackend(address: StackAddress): Promise<void> {
  await startBackend(address);
  await seedTown(address);
  await seedPartnership(address);
  const { movingWalker } = await seedPeople(address);
  repeatInBackground(
    'Moving the walker',
    5 * SECOND_MS,
    createMovingWalker(address, movingWalker.id),
  );
  await watchDevFunctions(address);

  // The emulator never runs a scheduled function by itself.
  const { runScheduledFunction } = createControlClient(address, DEFAULT_SANDBOX_ID);
  repeatInBackground('processOverdueWork', MINUTE_MS, () =>
    runScheduledFunction('processOverdueWork'),
  );
  repeatInBackground('updateFeatureSnapshot', MINUTE_MS, () =>
    runScheduledFunction('updateFeatureSnapshot'),
  );
  repeatInBackground('deleteExpiredData', HOUR_MS, () => runScheduledFunction('deleteExpiredData'));
}

export function printSummary(address: StackAddress, appLabel: string): void {
  const logins = Object.values(LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(22)}${description}`,
  );
  const lines = [
    '',
    'Waylight is running. Press Ctrl-C to stop it.',
    '',
    `  ${appLabel.padEnd(9)}${getServerUrl(address, 'app')}`,
    `  Inbox    ${getServerUrl(address, 'inbox')}`,
    `  Logs     ${getStackPath(address)}`,
    '',
    `Test logins, each with the password "${TEST_PASSWORD}":`,
    '',
    ...logins,
    '',
  ];
  console.log(lines.join('\n'));
}
