import './phone-appearance.css';

import { SECOND_MS } from '@domain/time';

import { createControlClient } from '../control/control-client';
import type { StackAddress } from '../stack-address';
import { loadPhoneSettings } from './phone-settings';
import { PreviewPhone } from './preview-phone';

export async function launchApp(address: StackAddress): Promise<void> {
  const settings = loadPhoneSettings();
  const control = createControlClient(address, settings.sandboxId);
  const phone = new PreviewPhone(address, settings, await control.getSandbox());

  // Another window may advance the clock.
  setInterval(() => {
    control.getSandbox().then(
      (sandbox) => phone.setClockOffset(sandbox.clockOffsetMs),
      (error: unknown) => console.info('The control server did not respond', error),
    );
  }, SECOND_MS);

  window.phone = phone;
}
