import { fireEvent, screen } from '@testing-library/react-native';

import { RefusalError } from '@domain/refusal';

import { THEMES } from '@/constants/theme';

import { buildCheck, buildPosition } from '../../../support/builders';
import { getMap, loadMap, stubNativeMap } from '../../../support/native-map';
import { openScreen, updateApp } from '../../../support/render-app';
import {
  denyLocation,
  renderRoute,
  renderTown,
  renderWalk,
  walkTo,
} from '../../../support/render-route';
import { buildPlan, buildRoute, NO_PREFERENCES, STATION } from '../../../support/route-builders';
import { pressButton, pressControl } from '../../../support/screen-actions';

let nativeMap: ReturnType<typeof stubNativeMap>;
beforeEach(() => {
  nativeMap = stubNativeMap();
});

describe('Route', () => {
  it('selects the safest route and gives its reasons', async () => {
    await renderRoute();

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      'Safest, Safety score 78 out of 100, 4 min, 300 m, By High Street, 1 turn, 92% lit, 61% CCTV, 40 m gap',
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
      routeProvider.response = new RefusalError('destination_off_street', 'Too far');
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
      { origin: buildPosition(), destination: STATION, preferences: NO_PREFERENCES },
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

  it('warns before a long gap', async () => {
    const route = buildRoute({ stretches: [{ kind: 'gap', startM: 100, endM: 180 }] });
    const app = await renderRoute(({ routeProvider }) => {
      routeProvider.response = buildPlan({ candidates: [route] });
    });
    await pressButton('Start walking');

    await walkTo(app, 40);

    expect(screen.getByText('In 60 m: no lights or cameras for 80 m')).toBeOnTheScreen();
  });

  it('arrives when the walker confirms the arrival near the end', async () => {
    const app = await renderWalk();
    await walkTo(app, 220);

    await pressButton('I’m here');

    expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();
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

  it('shows a check that is still running on arrival', async () => {
    const app = await renderRoute(({ checks }) => checks.recentChecks.emit([buildCheck()]));
    await pressButton('Start walking');

    await walkTo(app, 300);

    expect(screen.getByRole('button', { name: /^Check ends at/ })).toBeOnTheScreen();
  });

  it('keeps an SOS active and reachable during a walk to a safe space', async () => {
    const { stores } = await renderTown();
    await pressButton('SOS');
    await updateApp(undefined, 6_000);
    await openScreen('Route', { destination: STATION, isSafeSpace: true });

    await pressButton('Start walking');

    expect(screen.getByRole('button', { name: 'Open SOS' })).toBeOnTheScreen();
    expect(stores.sos.getState().isInProgress).toBe(true);
  });
});
