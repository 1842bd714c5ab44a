import { existsSync } from 'node:fs';

import { LOOPBACK_HOST } from '../stack-address';
import { parseAddressOptions, printSummary, startDevBackend } from './dev-backend';
import { startMetro } from './expo';
import { assertEmulatorsInstalled, assertPortsFree } from './prerequisites';
import { runCommand } from './processes';

runCommand(async () => {
  const address = parseAddressOptions();
  const isLoopback = address.host === LOOPBACK_HOST;
  assertEmulatorsInstalled();
  await assertPortsFree(address);

  // The app reads its identifier from the config that Metro serves.
  if (existsSync('.env')) process.loadEnvFile();

  console.log('Starting the emulators and Metro.');
  await Promise.all([
    startDevBackend(address),
    startMetro(address, 'dev/phone', ['--dev-client', isLoopback ? '--localhost' : '--lan']),
  ]);
  printSummary(address, 'Metro');
  console.log(
    isLoopback
      ? 'Only this computer can connect. For a phone on your network, pass --host ADDRESS.'
      : 'Anyone on this network can read and change the emulators’ data.',
  );
  console.log('Open the Metro address in a development build.');
});
