import { sampleLine } from '@domain/geometry/polyline';
import type { WalkCommand } from '@domain/schemas/followed-walk';
import { MINUTE_MS } from '@domain/time';

import { buildContactLink, buildPosition, START_TIME } from '../../../../support/builders';
import type { FakeServices } from '../../../../support/fake-services';
import {
  advanceTime,
  launchApp,
  type LaunchedApp,
  relaunchApp,
} from '../../../../support/launch-app';
import {
  buildRoute,
  CORNER_LINE,
  NO_PREFERENCES,
  STATION,
} from '../../../../support/route-builders';

function arrange({ functions }: FakeServices) {
  functions.handlers.updateFollowedWalk = ({ followerLinkIds, end }) => ({
    followerLinkIds: end ? [] : followerLinkIds,
  });
}

const OPTIONS = {
  arrange,
  contacts: [buildContactLink({ shareLocation: false, canWatch: false })],
};

function startWalk({ stores }: LaunchedApp, followerLinkIds = ['link-1'], destination = STATION) {
  const offer = { planId: null, candidates: [buildRoute()], plannedFrom: null };
  stores.walk
    .getState()
    .start({ destination, isSafeSpace: false, preferences: NO_PREFERENCES }, offer, 0);
  stores.followedWalk.getState().setFollowers(followerLinkIds);
  return advanceTime();
}

async function launchWalk({ isReachable = true } = {}) {
  const app = await launchApp(OPTIONS);
  app.services.functions.isReachable = isReachable;
  await startWalk(app);
  return app;
}

async function walkToEnd({ device }: LaunchedApp) {
  for (const position of sampleLine(CORNER_LINE, 10)) {
    await advanceTime(1_000);
    await device.location.emitPosition(position);
  }
  await advanceTime();
}

const listCommands = ({ services }: LaunchedApp) =>
  services.functions.getRequests('updateFollowedWalk') as WalkCommand[];

it('sends nothing for a walk with no followers', async () => {
  const app = await launchApp(OPTIONS);

  await startWalk(app, []);
  await walkToEnd(app);

  expect(listCommands(app)).toEqual([]);
});

it('publishes the position once the server has granted access', async () => {
  const app = await launchWalk();

  expect(app.stores.sharing.getState().context).toBe('route');
});

it('publishes nothing, and reports the delay, while the server is unreachable', async () => {
  const app = await launchWalk({ isReachable: false });

  expect(app.stores.sharing.getState().context).toBeNull();
  expect(app.stores.followedWalk.getState().isCommandDelayed).toBe(true);
});

it('stops publishing at the end, before the server has acknowledged it', async () => {
  const app = await launchWalk();
  app.services.functions.isReachable = false;

  app.stores.walk.getState().cancel();

  expect(app.stores.sharing.getState().context).toBeNull();
});

it('reports the arrival from a locked phone', async () => {
  const app = await launchWalk();
  app.device.appLifecycle.setForeground(false);

  await walkToEnd(app);

  expect(listCommands(app).map(({ end }) => end?.state)).toEqual([undefined, 'arrived']);
});

it('delivers an arrival made offline after a relaunch, with its own time', async () => {
  const app = await launchWalk();
  app.services.functions.isReachable = false;
  app.stores.walk.getState().confirmArrival();
  await advanceTime(MINUTE_MS);

  const relaunchedApp = await relaunchApp(app, OPTIONS);

  expect(listCommands(relaunchedApp)).toMatchObject([
    { end: { state: 'arrived', endedAt: START_TIME } },
  ]);
});

it('continues the same walk after a relaunch', async () => {
  const app = await launchWalk();
  const relaunchedApp = await relaunchApp(app, OPTIONS);

  await walkToEnd(relaunchedApp);

  expect(listCommands(relaunchedApp)).toMatchObject([{ id: listCommands(app)[0].id, revision: 2 }]);
});

it('does not share a new walk with the followers of an abandoned one', async () => {
  const app = await launchWalk();
  await advanceTime(121 * MINUTE_MS);
  const relaunchedApp = await relaunchApp(app, OPTIONS);

  await startWalk(relaunchedApp, []);

  expect(listCommands(relaunchedApp)).toEqual([]);
});

it('extends the deadline when the expected arrival is 5 minutes later', async () => {
  const app = await launchWalk();

  await advanceTime(6 * MINUTE_MS);
  await app.device.location.emitPosition(buildPosition(0, 0));
  await advanceTime();

  const [first, second] = listCommands(app);
  expect(second.expectedArrivalAt - first.expectedArrivalAt).toBe(6 * MINUTE_MS);
});

it('keeps the walk’s id when the destination changes', async () => {
  const app = await launchWalk();
  await advanceTime(1_000);

  await startWalk(app, ['link-1'], { ...STATION, label: 'Library' });

  const [first, ...others] = listCommands(app);
  expect(others).toMatchObject([{ id: first.id, destination: { label: 'Library' }, end: null }]);
});

it('sends an unsent arrival before the next walk’s start', async () => {
  const app = await launchWalk();
  app.services.functions.isReachable = false;
  app.stores.walk.getState().confirmArrival();
  await startWalk(app);
  app.services.functions.calls.length = 0;

  app.services.functions.isReachable = true;
  await advanceTime(6_000);

  expect(listCommands(app).map(({ end }) => end?.state)).toEqual(['arrived', undefined]);
});

it('ends the walk at sign-out', async () => {
  const app = await launchWalk();

  await app.stores.session.getState().signOut();

  expect(listCommands(app).at(-1)?.end?.state).toBe('ended');
});

describe('on a locked phone with only the "While using" permission', () => {
  async function launchLockedWalk() {
    const app = await launchApp({
      ...OPTIONS,
      arrange(services) {
        arrange(services);
        services.device.location.permissions.background = 'denied';
      },
    });
    await startWalk(app);
    app.device.appLifecycle.setForeground(false);
    return app;
  }

  async function arriveOffline(durationMs: number) {
    const app = await launchLockedWalk();
    app.services.functions.isReachable = false;
    await walkToEnd(app);
    await advanceTime(durationMs);
    await app.device.location.emitPosition(STATION);
    await advanceTime(MINUTE_MS);
    return app;
  }

  it('publishes the position', async () => {
    const app = await launchLockedWalk();

    await advanceTime(30_000);
    await app.device.location.emitPosition(buildPosition(0, 40));

    expect(app.services.locations.ownLiveLocation).toMatchObject(buildPosition(0, 40));
  });

  it('keeps the location task running while the arrival is unsent', async () => {
    const app = await arriveOffline(MINUTE_MS);

    expect(app.device.location.isBackgroundRunning).toBe(true);
  });

  it('stops the task 30 minutes after an arrival that is still unsent', async () => {
    const app = await arriveOffline(30 * MINUTE_MS);

    expect(app.device.location.isBackgroundRunning).toBe(false);
  });
});
