import { fireEvent, screen } from '@testing-library/react-native';
import { Polyline } from 'react-native-maps';

import { createPolygon } from '@domain/editor/boundary';
import { RefusalError } from '@domain/refusal';

import { THEMES } from '@/constants/theme';

import { buildFeature, buildPosition } from '../../../support/builders';
import {
  getMap,
  listMarkerLabels,
  listMarkers,
  loadMap,
  stubNativeMap,
} from '../../../support/native-map';
import { openScreen, updateApp } from '../../../support/render-app';
import {
  denyLocation,
  renderRoute,
  renderTown,
  renderWalk,
  walkTo,
} from '../../../support/render-route';
import { CORNER_LINE, STATION } from '../../../support/route-builders';
import { fillField, pressButton, pressControl } from '../../../support/screen-actions';

let nativeMap: ReturnType<typeof stubNativeMap>;
beforeEach(() => {
  nativeMap = stubNativeMap();
});

describe('Map', () => {
  it('draws the features and the dashed boundary without tiles', async () => {
    await renderTown(({ features }) => features.saveBoundary(createPolygon(CORNER_LINE)));

    await loadMap();

    expect(listMarkerLabels()).toEqual(['Camera 4, CCTV camera', 'The Corn Exchange, safe space']);
    expect(getMap().findByType(Polyline).props.lineDashPattern).toEqual([18, 12]);
  });

  it('mounts at most 200 markers with 2,000 lights in view', async () => {
    const lights = Array.from({ length: 2_000 }, (_, index) =>
      buildFeature({
        id: `light-${index}`,
        type: 'light',
        ...buildPosition((index % 50) * 6, index / 7),
      }),
    );
    await renderTown(({ features }) => features.saveFeatures(lights));

    await loadMap();

    expect(listMarkers().length).toBeGreaterThan(50);
    expect(listMarkers().length).toBeLessThanOrEqual(200);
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

    await pressControl('CCTV', 'checkbox');

    expect(listMarkerLabels()).toEqual(['The Corn Exchange, safe space']);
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
});

describe('Route', () => {
  it('selects the safest route and gives its reasons', async () => {
    await renderRoute();

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      'Safest, Safety score 78 out of 100, 4 min, 300 m, Passes 2 open safe spaces, 92% lit, 61% CCTV, Longest gap 40 m',
    );
  });

  it('chooses the grey line that is pressed', async () => {
    await renderRoute();
    await loadMap();
    const greyLine = getMap().findByProps({ strokeColor: THEMES.light.map.routeAlternative });

    await updateApp(() => fireEvent.press(greyLine));

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Fastest/);
  });

  it('fits the routes once the map is ready', async () => {
    await renderRoute();
    expect(nativeMap.fitToCoordinates).not.toHaveBeenCalled();

    await loadMap();

    expect(nativeMap.fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  it('explains a refusal', async () => {
    await renderRoute(({ routeProvider }) => {
      routeProvider.answer = new RefusalError('destination_off_street', 'Too far');
    });

    expect(screen.getByText(/^That place is more than 300 m from a street/)).toBeOnTheScreen();
  });

  it('plans when the connection returns', async () => {
    const { device } = await renderRoute((services) => services.device.network.setOnline(false));

    await updateApp(() => device.network.setOnline(true));

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  it('plans from a start chosen on the map when location is denied', async () => {
    const { services } = await renderRoute(denyLocation);
    await pressButton('Choose a start point');
    await pressButton('Choose on the map');
    await loadMap();

    await pressButton('Start here');

    expect(services.routeProvider.requests).toEqual([
      { origin: buildPosition(), destination: STATION },
    ]);
  });

  it('stays open when the arrival check cannot start', async () => {
    const { stores } = await renderRoute();
    await pressControl('Alert my contacts if I don’t arrive', 'switch');

    await pressButton('Start walking');

    expect(stores.walk.getState().walk).toBeNull();
  });
});

describe('Following', () => {
  it('names the street of the next turn', async () => {
    const app = await renderWalk();

    await walkTo(app, 80);

    expect(screen.getByLabelText('120 m. Turn right onto Bridge Street')).toBeOnTheScreen();
  });

  it('plays one haptic as a turn becomes imminent', async () => {
    const app = await renderWalk();

    await walkTo(app, 200);

    expect(app.device.haptics.playedKinds.filter((kind) => kind === 'success')).toHaveLength(1);
  });

  it('speaks the turns once speech is switched on', async () => {
    const app = await renderWalk();

    await pressButton('Speak the turns');
    await walkTo(app, 180);

    expect(app.device.speechSynthesizer.spokenTexts).toEqual([
      'In 200 metres. Turn right onto Bridge Street',
      'Turn right onto Bridge Street',
    ]);
  });

  it('speaks nothing during an SOS', async () => {
    const app = await renderWalk();
    await pressButton('Speak the turns');

    await pressButton('SOS');
    await walkTo(app, 180);

    expect(app.device.speechSynthesizer.spokenTexts).toHaveLength(1);
  });

  it('warns when no fix has arrived for 25 s', async () => {
    await renderWalk();

    await updateApp(undefined, 25_000);

    expect(screen.getByText('Weak GPS signal')).toBeOnTheScreen();
  });

  it('keeps the screen awake until the walk is ended', async () => {
    const { device } = await renderWalk();
    expect(device.wakeLock.holderCount).toBe(1);

    await pressButton('End walk');
    await updateApp(() =>
      fireEvent.press(screen.getAllByRole('button', { name: 'End walk' }).at(-1)),
    );

    expect(device.wakeLock.holderCount).toBe(0);
  });

  it('returns to the Map on arrival', async () => {
    const app = await renderWalk();

    await walkTo(app, 300);

    expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Where are you walking to?' })).toBeOnTheScreen();
  });

  it('keeps an SOS active and one tap away on the way to a safe space', async () => {
    const { stores } = await renderTown();
    await pressButton('SOS');
    await updateApp(undefined, 6_000);
    await openScreen('Route', { destination: STATION, isSafeSpace: true });

    await pressButton('Start walking');

    expect(screen.getByRole('button', { name: 'Open SOS' })).toBeOnTheScreen();
    expect(stores.sos.getState().isInProgress).toBe(true);
  });
});
