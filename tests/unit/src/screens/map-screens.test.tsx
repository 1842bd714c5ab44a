import { fireEvent, screen } from '@testing-library/react-native';
import { Polyline } from 'react-native-maps';

import { createPolygon } from '@domain/editor/boundary';

import { convertToLatLng } from '@/adapters/map/lat-lng';
import { THEMES } from '@/constants/theme';

import { buildFeature, buildFix, buildPosition } from '../../../support/builders';
import type { FakeServices } from '../../../support/fake-services';
import {
  getMap,
  listMarkerLabels,
  listMarkers,
  loadMap,
  stubNativeMap,
} from '../../../support/native-map';
import { openScreen, updateApp } from '../../../support/render-app';
import { denyLocation, renderTown, walkTo } from '../../../support/render-route';
import { CORNER_LINE } from '../../../support/route-builders';
import { fillField, pressButton, pressControl } from '../../../support/screen-actions';

let nativeMap: ReturnType<typeof stubNativeMap>;
beforeEach(() => {
  nativeMap = stubNativeMap();
});

function listLineColors() {
  return getMap()
    .findAllByType(Polyline)
    .map(({ props }) => props.strokeColor);
}

describe('Map', () => {
  it('draws the features and the dashed boundary without tiles', async () => {
    await renderTown(({ features }) => features.saveBoundary(createPolygon(CORNER_LINE)));

    await loadMap();

    expect(listMarkerLabels()).toEqual(['Camera 4, CCTV camera', 'The Corn Exchange, safe space']);
    expect(getMap().findByType(Polyline).props.lineDashPattern).toEqual([18, 12]);
  });

  it('draws the streets that 2,000 lights in view cover', async () => {
    const lights = Array.from({ length: 2_000 }, (_, index) =>
      buildFeature({
        id: `light-${index}`,
        type: 'light',
        ...buildPosition((index % 50) * 6, index / 7),
      }),
    );
    await renderTown(({ features }) => features.saveFeatures(lights));

    await loadMap();
    await updateApp(undefined, 1_000);

    expect(listLineColors()).toContain(THEMES.light.map.litStreet);
  });

  it('marks a safe space that is closed now', async () => {
    const library = buildFeature({
      id: 'library',
      name: 'Library',
      openingHours: Array(7).fill([]),
    });
    await renderTown(({ features }) => features.saveFeatures([library]));

    await loadMap();

    expect(listMarkerLabels()).toContain('Library, closed safe space');
  });

  it('follows the walker', async () => {
    const app = await renderTown();
    await loadMap();

    await updateApp(undefined, 5_000);
    await updateApp(() => app.device.location.emitPosition(buildPosition(15, 0)));

    const [camera] = nativeMap.animateCamera.mock.lastCall!;
    expect(camera.center).toEqual(convertToLatLng(buildPosition(15, 0)));
  });

  it('stops following the walker after a pan', async () => {
    const app = await renderTown();
    await loadMap();
    await updateApp(() => getMap().props.onRegionChangeStart({}, { isGesture: true }));
    nativeMap.animateCamera.mockClear();

    await walkTo(app, 20);

    expect(nativeMap.animateCamera).not.toHaveBeenCalled();
  });

  it('does not render a marker again for a fix or a timer tick', async () => {
    const app = await renderTown();
    await loadMap();
    const markerProps = listMarkers()[0].props;

    await walkTo(app, 20);
    await updateApp(undefined, 60_000);

    expect(listMarkers()[0].props).toBe(markerProps);
  });

  it('hides a layer that is switched off', async () => {
    await renderTown();
    await loadMap();

    await pressButton('Map layers');
    await pressControl('CCTV', 'switch');

    expect(listMarkerLabels()).toEqual(['The Corn Exchange, safe space']);
  });

  it('keeps a layer switched off after a relaunch', async () => {
    const { device } = await renderTown();
    await pressButton('Map layers');
    await pressControl('CCTV', 'switch');
    screen.unmount();

    await renderTown((services) => void (services.device.storage = device.storage));
    await loadMap();

    expect(listMarkerLabels()).toEqual(['The Corn Exchange, safe space']);
  });

  it('centres on the feature that is pressed', async () => {
    await renderTown();
    await loadMap();

    await updateApp(() => fireEvent.press(listMarkers()[1]));

    const [camera] = nativeMap.animateCamera.mock.lastCall!;
    expect(camera.center).toEqual(convertToLatLng(buildPosition(80, 0)));
  });

  it('plans a route from a safe space’s details', async () => {
    await renderTown();
    await loadMap();
    await updateApp(() => fireEvent.press(listMarkers()[1]));

    await pressButton('Walk there');

    expect(screen.getByText('To The Corn Exchange')).toBeOnTheScreen();
  });

  it('gives the age of the cached map when offline', async () => {
    const { device } = await renderTown();

    await updateApp(() => device.network.setOnline(false), 3 * 60_000);

    expect(screen.getByText('Showing the map as saved 3 min ago.')).toBeOnTheScreen();
  });

  it('says that sharing pauses without background location', async () => {
    await renderTown(({ device }) => void (device.location.permissions.background = 'denied'));

    expect(screen.getByText('Sharing pauses when the app is closed')).toBeOnTheScreen();
  });
});

describe('Search', () => {
  async function searchFor(text: string) {
    await openScreen('Search');
    await fillField('Destination', text);
  }

  it('finds a safe space despite a typo', async () => {
    await renderTown();

    await searchFor('corn exchnge');

    expect(screen.getByRole('button', { name: /The Corn Exchange/ })).toBeOnTheScreen();
  });

  it('lists a chosen place as recent', async () => {
    await renderTown();
    await searchFor('central');
    await pressButton(/Central Station/);

    await pressButton('Back');

    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  it('does not offer the destination as a start point', async () => {
    await renderTown(denyLocation);
    await searchFor('central');
    await pressButton(/Central Station/);

    await pressButton('Choose a start point');

    expect(screen.getByText('Where are you starting from?')).toBeOnTheScreen();
  });
});

describe('Safe spaces', () => {
  function moveFarFromTown({ device }: FakeServices) {
    device.location.lastKnownFix = buildFix(buildPosition(0, 40_000));
  }

  async function renderFailedDownload() {
    const app = await renderTown(({ features }) => void (features.isReachable = false));
    await openScreen('SafeSpaces');
    return app;
  }

  it('offers none on the Map far from town', async () => {
    await renderTown(moveFarFromTown);

    expect(screen.getByRole('button', { name: /None near you/ })).toBeOnTheScreen();
  });

  it('says that the list is too far to walk to', async () => {
    await renderTown(moveFarFromTown);

    await openScreen('SafeSpaces');

    expect(screen.getByText(/too far to walk$/)).toBeOnTheScreen();
  });

  it('loads the list on a retry after the first download failed', async () => {
    const { services } = await renderFailedDownload();
    services.features.isReachable = true;

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Walk there' })).toBeOnTheScreen();
  });
});
