import './system-bars.css';

import { registerRootComponent } from 'expo';

import { SECOND_MS } from '@domain/time';

import { App } from '@/App';

import { createControlClient } from '../control/control-client';
import { PreviewMapView } from '../map/PreviewMapView';
import type { StackAddress } from '../stack-address';
import { loadPhoneSettings } from './phone-settings';
import { PreviewPhone } from './preview-phone';

export async function launchApp(address: StackAddress): Promise<void> {
  const settings = loadPhoneSettings();
  const control = createControlClient(address, settings.sandboxId);
  const { clockOffsetMs } = await control.getSandbox();
  const phone = new PreviewPhone(address, settings, clockOffsetMs);

  // Another window may advance the clock.
  setInterval(() => {
    control.getSandbox().then(
      (sandbox) => phone.setClockOffset(sandbox.clockOffsetMs),
      (error: unknown) => console.info('The control server did not answer', error),
    );
  }, SECOND_MS);

  registerRootComponent(() => (
    <App services={phone.services} stores={phone.stores} MapView={PreviewMapView} />
  ));
  window.phone = phone;
}
