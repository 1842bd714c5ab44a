import { fireEvent } from '@testing-library/react-native';

import type { LaunchOptions } from './launch-app';
import { renderApp, updateApp } from './render-app';
import { getButton, pressButton } from './screen-actions';
import { setConnected, SOS_LAUNCH_OPTIONS } from './sos-app';
import { buildSosEvent } from './sos-builders';

export const renderSosApp = (options: LaunchOptions = {}) =>
  renderApp({ ...SOS_LAUNCH_OPTIONS, ...options });

export async function renderActiveSos(options: LaunchOptions = {}, event = buildSosEvent()) {
  const app = await renderSosApp(options);
  await updateApp(() => app.services.sos.events.emit([event]));
  return app;
}

export async function renderUnsentSos() {
  const app = await renderSosApp();
  await updateApp(() => setConnected(app.services, false));
  await pressButton('SOS');
  await updateApp(undefined, 5_000);
  return app;
}

export async function endWithScreenReader() {
  await updateApp(() => fireEvent(getButton('I’m safe'), 'accessibilityTap'));
  await pressButton('Yes, I’m safe');
}
