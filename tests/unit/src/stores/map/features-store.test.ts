import { createPolygon } from '@domain/editor/boundary';
import { RefusalError } from '@domain/refusal';

import { buildFeature, START_TIME } from '../../../../support/builders';
import type { FakeServices } from '../../../../support/fake-services';
import {
  advanceTime,
  launchApp,
  type LaunchedApp,
  neverSettle,
  relaunchApp,
} from '../../../../support/launch-app';
import { CORNER_LINE } from '../../../../support/route-builders';

const hall = buildFeature({ id: 'hall' });
const lamp = buildFeature({ id: 'lamp', type: 'light' });
const boundary = createPolygon(CORNER_LINE);

function seedTown({ features }: FakeServices) {
  features.saveFeatures([hall, lamp]);
  features.saveBoundary(boundary);
}

function disconnect({ features, device }: FakeServices) {
  features.isReachable = false;
  device.network.setOnline(false);
}

const listIds = ({ stores }: LaunchedApp) =>
  stores.features.getState().features.map(({ id }) => id);

it('loads the features and the boundary after sign-in', async () => {
  const app = await launchApp({ arrange: seedTown });

  expect(app.stores.features.getState()).toMatchObject({
    features: [hall, lamp],
    safeSpaces: [hall],
    boundary,
    isLoaded: true,
  });
});

describe('while a snapshot is downloading', () => {
  /** Responds only to the request for the first chunk. */
  const launchWithStalledDownload = (editTown = (_features) => {}) =>
    launchApp({
      arrange({ features }) {
        features.saveFeatures([lamp, hall]);
        features.saveSnapshot();
        editTown(features);
        features.fetchChunk = jest.fn(neverSettle).mockImplementationOnce(features.fetchChunk);
      },
    });

  it('has the safe spaces', async () => {
    const app = await launchWithStalledDownload();

    expect(app.stores.features.getState()).toMatchObject({ safeSpaces: [hall], isLoaded: false });
  });

  it('excludes a safe space that was deleted after the snapshot', async () => {
    const cafe = buildFeature({ id: 'cafe' });

    const app = await launchWithStalledDownload((features) => {
      features.saveFeatures([hall], { deleted: true });
      features.saveFeatures([cafe]);
    });

    expect(app.stores.features.getState().safeSpaces).toEqual([cafe]);
  });
});

it('shows an edit while the cache is still being written', async () => {
  const app = await launchApp();
  jest.spyOn(app.device.storage, 'setItem').mockImplementation(neverSettle);
  app.services.features.saveFeatures([hall]);
  await advanceTime();

  app.services.features.saveFeatures([lamp]);
  await advanceTime();

  expect(listIds(app)).toEqual(['hall', 'lamp']);
});

it('reads nothing while signed out', async () => {
  const app = await launchApp({ isSignedIn: false, arrange: seedTown });

  expect(app.services.features.readCount).toBe(0);
});

it('shows an edit without a relaunch', async () => {
  const app = await launchApp({ arrange: seedTown });

  app.services.features.saveFeatures([buildFeature({ id: 'camera', type: 'cctv' })]);
  await advanceTime();

  expect(listIds(app)).toEqual(['hall', 'lamp', 'camera']);
});

it('removes a deleted feature', async () => {
  const app = await launchApp({ arrange: seedTown });

  app.services.features.saveFeatures([lamp], { deleted: true });
  await advanceTime();

  expect(listIds(app)).toEqual(['hall']);
});

it('leaves an inactive safe space out of safeSpaces', async () => {
  const app = await launchApp({ arrange: seedTown });

  app.services.features.saveFeatures([{ ...hall, active: false }]);
  await advanceTime();

  expect(app.stores.features.getState().safeSpaces).toEqual([]);
});

it('reads no feature again after a relaunch', async () => {
  const app = await relaunchApp(await launchApp({ arrange: seedTown }), { arrange: seedTown });

  expect(app.services.features.readCount).toBe(0);
});

it('keeps the cache and its age through offline launches', async () => {
  const onlineApp = await launchApp({ arrange: seedTown });
  await advanceTime(3_600_000);
  const offlineApp = await relaunchApp(onlineApp, { arrange: disconnect });

  const app = await relaunchApp(offlineApp, { arrange: disconnect });

  expect(app.stores.features.getState()).toMatchObject({
    features: [{ id: 'hall' }, { id: 'lamp' }],
    boundary,
    syncedAt: START_TIME,
    hasFailed: true,
  });
});

it('synchronises when the connection returns', async () => {
  const app = await launchApp({ arrange: disconnect });
  app.services.features.saveFeatures([hall]);

  app.services.features.isReachable = true;
  app.device.network.setOnline(true);
  await advanceTime();

  expect(app.stores.features.getState()).toMatchObject({ features: [hall], hasFailed: false });
});

it('subscribes again 5 s after the server ends a subscription', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const app = await launchApp({ arrange: seedTown });
  app.services.features.changes.fail(new Error('Subscription ended'));

  await advanceTime(5_000);

  expect(app.services.features.changes.observerCount).toBe(1);
});

it('reports no failure for a request that settles after sign-out', async () => {
  const app = await launchApp({ arrange: seedTown });
  app.services.features.fetchPage = async () => {
    await app.services.auth.signOut();
    throw new RefusalError('permission_denied', 'safetyFeatures needs a signed-in user');
  };

  await app.stores.features.getState().synchronize();

  expect(app.stores.features.getState().hasFailed).toBe(false);
});

it('keeps showing features when the cache cannot be written', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const app = await launchApp();
  jest.spyOn(app.device.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  app.services.features.saveFeatures([hall]);
  await advanceTime();

  expect(app.stores.features.getState()).toMatchObject({ features: [hall], hasFailed: false });
});
