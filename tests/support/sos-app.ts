import type { SosEvent, SosState } from '@domain/schemas/sos';

import type { FakeServices } from './fake-services';
import { advanceTime, launchApp, type LaunchedApp, type LaunchOptions } from './launch-app';
import { buildSosEvent, MUM, PRIYA, TOM } from './sos-builders';

export function respondWith(state: SosState) {
  return ({ sosId }: { sosId: string }) => ({ sosId, state, lastTriggerId: sosId });
}

/** Gives presses the ids `sos-1`, `sos-2`…, and has the server accept every SOS call. */
export function arrangeSosServer({ device, functions }: FakeServices) {
  let pressCount = 0;
  device.createId = () => `sos-${(pressCount += 1)}`;
  functions.handlers.startSos = respondWith('pending');
  functions.handlers.activateSos = respondWith('active');
  functions.handlers.cancelSos = respondWith('cancelled');
  functions.handlers.resolveSos = respondWith('resolved');
}

export const SOS_LAUNCH_OPTIONS = { contacts: [MUM, PRIYA, TOM], arrange: arrangeSosServer };

export function setConnected(services: FakeServices, isConnected: boolean) {
  services.functions.isReachable = isConnected;
  services.device.network.setOnline(isConnected);
}

/** Returns each SOS call as "name id", in order. */
export function listSosCalls({ services }: LaunchedApp): string[] {
  return services.functions.calls
    .filter(({ name }) => name.endsWith('Sos'))
    .map(({ name, request }) => `${name} ${(request as { sosId: string }).sosId}`);
}

export const getSosState = ({ stores }: LaunchedApp) => stores.sos.getState();

export async function emitEvents({ services }: LaunchedApp, ...events: Partial<SosEvent>[]) {
  services.sos.events.emit(events.map(buildSosEvent));
  await advanceTime();
}

export async function pressSos(app: LaunchedApp, durationMs = 0) {
  getSosState(app).press('button');
  await advanceTime(durationMs);
}

export async function runSosAction(
  app: LaunchedApp,
  name: 'cancel' | 'resolve' | 'dismiss' | 'alertAgain',
) {
  getSosState(app)[name]();
  await advanceTime();
}

export function launchSosApp(options: LaunchOptions = {}) {
  return launchApp({ ...SOS_LAUNCH_OPTIONS, ...options });
}

export async function launchOffline(options: LaunchOptions = {}) {
  const app = await launchSosApp(options);
  setConnected(app.services, false);
  return app;
}

/** Launches with `sos-1` active and no call recorded. */
export async function launchWithActiveSos() {
  const app = await launchSosApp();
  await pressSos(app, 5_000);
  await advanceTime();
  app.services.functions.calls.length = 0;
  return app;
}

export async function launchOfflineWithActiveSos() {
  const app = await launchWithActiveSos();
  setConnected(app.services, false);
  return app;
}

/** Restores the connection, and clears the calls that failed without it. */
export async function reconnect(app: LaunchedApp) {
  app.services.functions.calls.length = 0;
  setConnected(app.services, true);
  await advanceTime();
}
