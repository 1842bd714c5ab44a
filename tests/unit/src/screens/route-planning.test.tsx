import { screen } from '@testing-library/react-native';

import { RefusalError } from '@domain/refusal';

import { THEMES } from '@/constants/theme';

import { buildFeature, buildFix, buildPosition } from '../../../support/builders';
import { getMap, loadMap, stubNativeMap } from '../../../support/native-map';
import { openScreen, updateApp } from '../../../support/render-app';
import { renderRoute, renderTown } from '../../../support/render-route';
import { buildHoursUntil, buildPlan, buildRoute, STATION } from '../../../support/route-builders';
import { pressButton, pressControl } from '../../../support/screen-actions';

beforeEach(() => void stubNativeMap());

const renderCandidate = (overrides) =>
  renderRoute(({ routeProvider }) => {
    routeProvider.response = buildPlan({ candidates: [buildRoute(overrides)] });
  });

async function switchStepFreeOn() {
  await pressButton('Route options');
  await pressControl('Step-free routes', 'switch');
  await pressButton('Done');
}

describe('a route', () => {
  it('shows its warnings on its card', async () => {
    const warnings = ['park', 'underpass', 'steps'].map((kind) => ({ kind, startM: 0, endM: 9 }));

    await renderCandidate({ warnings });

    expect(screen.getByRole('radio')).toHaveAccessibleName(/Park, Underpass, Steps$/);
  });

  it('is dotted in its gap', async () => {
    await renderCandidate({ stretches: [{ kind: 'gap', startM: 50, endM: 130 }] });
    await loadMap();

    const dots = getMap().find(
      ({ props }) => props.lineDashPattern && props.strokeColor === THEMES.light.map.route,
    );

    expect(dots.props.coordinates.map(({ latitude }) => latitude)).toEqual(
      [50, 130].map((northM) => expect.closeTo(buildPosition(0, northM).lat, 5)),
    );
  });

  it('explains its score by feature type', async () => {
    await renderRoute();

    await pressButton('How this score is made');

    expect(screen.getByText('18 of 20')).toBeOnTheScreen();
  });

  it('includes a long way to and from the line in the distance on its card', async () => {
    await renderCandidate({ approachM: 100, shortfallM: 200 });

    expect(screen.getByRole('radio')).toHaveAccessibleName(/8 min, 600.m/);
  });

  it('shows its shortfall before the walk starts', async () => {
    await renderCandidate({ shortfallM: 228 });

    expect(screen.getByText('This route stops 230 m short')).toBeOnTheScreen();
  });
});

describe('the start', () => {
  const startCoarsely = ({ device }) => {
    device.location.lastKnownFix = buildFix({ accuracyM: 1_500 });
  };

  it('has a warning when the fix is inaccurate', async () => {
    await renderRoute(startCoarsely);

    expect(screen.getByText('The start could be 1.5 km out.')).toBeOnTheScreen();
  });

  it('moves to the first accurate fix', async () => {
    const { device, services } = await renderRoute(startCoarsely);

    await updateApp(undefined, 1_000);
    await updateApp(() => device.location.emitPosition(buildPosition(30, 0)));

    expect(services.routeProvider.requests.at(-1).origin).toEqual(buildPosition(30, 0));
  });

  it.each([
    [90, 1],
    [110, 2],
  ])('after a move of %d m has been planned from %d times', async (eastM, requestCount) => {
    const { device, services } = await renderRoute();

    await updateApp(undefined, 90_000);
    await updateApp(() => device.location.emitPosition(buildPosition(eastM, 0)));

    expect(services.routeProvider.requests).toHaveLength(requestCount);
  });

  it('gives no route to the walker’s own position', async () => {
    await renderTown();

    await openScreen('Route', { destination: { label: 'Here', ...buildPosition(5, 5) } });

    expect(screen.getByText('You’re already there')).toBeOnTheScreen();
  });

  it('gives a route once the walker is no longer at the destination', async () => {
    const { device } = await renderTown();
    await openScreen('Route', { destination: { label: 'Here', ...buildPosition(5, 5) } });

    await updateApp(undefined, 90_000);
    await updateApp(() => device.location.emitPosition(buildPosition(60, 0)));

    expect(screen.getByRole('button', { name: 'Start walking' })).toBeOnTheScreen();
  });

  it('gives no route when no street is closer to the destination', async () => {
    await renderCandidate({ distanceM: 0 });

    expect(screen.getByText('It’s 220 m away')).toBeOnTheScreen();
  });
});

describe('the step-free option', () => {
  it('applies to the next trip', async () => {
    const { services } = await renderRoute();
    await switchStepFreeOn();

    await openScreen('Route', { destination: { label: 'Library', ...buildPosition(-200, 0) } });

    expect(services.routeProvider.requests.at(-1)).toMatchObject({
      destination: { label: 'Library' },
      preferences: { isStepFree: true },
    });
  });

  it('is overridden for one trip when no route is step-free', async () => {
    const { services, stores } = await renderRoute();
    services.routeProvider.response = new RefusalError('no_step_free_route', 'Steps');
    await switchStepFreeOn();

    await pressButton('Show routes with steps');

    expect(services.routeProvider.requests.at(-1).preferences.isStepFree).toBe(false);
    expect(stores.routeSettings.getState().isStepFree).toBe(true);
  });
});

it('plans the safest way through the centre to a destination outside it', async () => {
  const { services } = await renderRoute(({ routeProvider }) => {
    routeProvider.response = buildPlan({
      unscoredReason: 'outside_area',
      canPlanThroughCentre: true,
    });
  });

  await pressButton('Safest way through the centre');

  expect(services.routeProvider.requests.at(-1).preferences.isThroughCentre).toBe(true);
});

describe('a safe space', () => {
  const buildVenue = (overrides) =>
    buildFeature({
      id: 'station',
      name: STATION.label,
      lat: STATION.lat,
      lon: STATION.lon,
      ...overrides,
    });

  async function renderRouteTo(venue) {
    const app = await renderTown(({ features }) => features.saveFeatures([venue]));
    await openScreen('Route', { destination: STATION, isSafeSpace: true });
    await updateApp(undefined, 1_000);
    return app;
  }

  it.each([
    [-1, 'Central Station is closed'],
    [3, 'Central Station will be closed when you arrive'],
  ])('that closes in %d min has the warning "%s"', async (minuteCount, warning) => {
    await renderRouteTo(buildVenue({ openingHours: buildHoursUntil(minuteCount) }));

    expect(screen.getByText(warning)).toBeOnTheScreen();
  });

  it('that is deactivated during the walk is replaced by the next one', async () => {
    const { services } = await renderRouteTo(buildVenue());
    await pressButton('Start walking');
    await updateApp(() => services.features.saveFeatures([buildVenue({ active: false })]), 1_000);

    await pressButton('Switch');

    expect(services.routeProvider.requests.at(-1).destination).toMatchObject(buildPosition(80, 0));
  });

  it('shows the arrival on the SOS screen, in place of the same walk', async () => {
    const { stores } = await renderTown(({ features }) => features.saveFeatures([buildVenue()]));
    await pressButton('SOS');
    await updateApp(undefined, 6_000);
    await openScreen('Route', { destination: STATION, isSafeSpace: true });
    await pressButton('Start walking');

    await updateApp(() => stores.walk.getState().confirmArrival(), 1_000);

    expect(screen.getByText('You’ve reached Central Station')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Walk there' })).toBeNull();
  });
});
