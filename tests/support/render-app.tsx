import { act, render } from '@testing-library/react-native';

import { GoogleMapView } from '@/adapters/map/GoogleMapView';
import { App } from '@/App';
import { navigationRef } from '@/navigation/stack';

import { bundledTown } from '../../bundled-town';
import { advanceTime, launchApp, type LaunchOptions } from './launch-app';

/** Runs `change` and then advances time, inside React's `act`. */
export async function updateApp(change: () => unknown = () => undefined, durationMs = 0) {
  await act(async () => {
    change();
    await advanceTime(durationMs);
  });
}

export function openScreen(...parameters: Parameters<typeof navigationRef.navigate>) {
  return updateApp(() => navigationRef.navigate(...parameters));
}

/** Renders the whole app on fakes, with the phone's own map component. */
export async function renderApp(options: LaunchOptions = {}) {
  // Otherwise the first test of a file would have to advance time through each step of the load.
  bundledTown.getStreetGraph();
  const app = await launchApp(options);
  render(<App services={app.services} stores={app.stores} MapView={GoogleMapView} />);
  await updateApp();
  return app;
}
