import { sampleLine, sliceLine } from '@domain/geometry/polyline';

import { buildContactLink, buildFeature, buildFix, buildPosition } from './builders';
import type { FakeServices } from './fake-services';
import type { LaunchedApp } from './launch-app';
import { openScreen, renderApp, updateApp } from './render-app';
import { buildLine, buildPlan, buildRoute, CORNER_LINE, STATION } from './route-builders';
import { pressButton } from './screen-actions';

const fastestRoute = buildRoute(
  { score: 52, distanceM: 280 },
  buildLine([0, 0], [100, 0], [100, 200]),
);
const hall = buildFeature({ id: 'hall', note: 'Ask at the desk.', ...buildPosition(80, 0) });
const camera = buildFeature({ id: 'camera', type: 'cctv', name: 'Camera 4' });

export function renderTown(arrange?: (services: FakeServices) => void) {
  return renderApp({
    contacts: [buildContactLink({ canWatch: true })],
    arrange(services) {
      services.device.location.lastKnownFix = buildFix();
      services.features.saveFeatures([hall, camera]);
      services.routeProvider.response = buildPlan({ candidates: [buildRoute(), fastestRoute] });
      services.placeSearch.places = [
        {
          ...STATION,
          id: '1',
          name: STATION.label,
          englishName: null,
          category: 'station',
          address: null,
        },
      ];
      arrange?.(services);
    },
  });
}

export async function renderRoute(arrange?: (services: FakeServices) => void) {
  const app = await renderTown(arrange);
  await openScreen('Route', { destination: STATION });
  return app;
}

export async function renderWalk() {
  const app = await renderRoute();
  await pressButton('Start walking');
  return app;
}

export async function walkTo({ device }: LaunchedApp, offsetM: number) {
  for (const position of sampleLine(sliceLine(CORNER_LINE, 0, offsetM + 1), 10)) {
    await updateApp(undefined, 1_000);
    await updateApp(() => device.location.emitPosition(position));
  }
}

export function denyLocation({ device }: FakeServices) {
  device.location.permissions.foreground = 'denied';
}
