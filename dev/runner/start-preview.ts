import { LOOPBACK_HOST } from '../stack-address';
import { parseAddressOptions, printSummary, startDevBackend } from './dev-backend';
import { startMetro, warmPreviewBundle } from './expo';
import { assertEmulatorsInstalled, assertPortsFree } from './prerequisites';
import { runCommand } from './processes';

runCommand(async () => {
  const address = parseAddressOptions();
  if (address.host !== LOOPBACK_HOST) throw new Error('--host applies only to npm run dev:phone');
  assertEmulatorsInstalled();
  await assertPortsFree(address);

  console.log('Starting the emulators and bundling the app. The first run takes a minute or two.');
  await Promise.all([
    startDevBackend(address),
    startMetro(address, 'dev', ['--web', '--localhost']).then(() => warmPreviewBundle(address)),
  ]);
  printSummary(address, 'Preview');
});
