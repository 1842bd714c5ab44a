import { WriteBatch } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@domain/schemas/collections';

import { buildFix, START_TIME } from '../../support/builders';
import { runBeforeNextCommit, setUpSosScenario } from '../support/sos-scenario';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const scenario = setUpSosScenario(server);

function claimLocationDevice(deviceId: string, reason = 'app_opened') {
  return server.callFunction(scenario.walker, 'claimLocationDevice', { deviceId, reason });
}

async function readLocationDeviceId() {
  return (await server.firestore.doc(`${COLLECTIONS.users}/walker`).get()).get('locationDeviceId');
}

beforeEach(async () => {
  await claimLocationDevice('tablet');
  await scenario.setLiveLocation(buildFix({ lat: 51.1 }));
});

describe('the phone that publishes the position', () => {
  it('stays when another is opened while its position is live', async () => {
    await claimLocationDevice('phone');

    expect(await readLocationDeviceId()).toBe('tablet');
  });

  it('changes when the walker chooses another while its position is live', async () => {
    await claimLocationDevice('phone', 'chosen_by_walker');

    expect(await readLocationDeviceId()).toBe('phone');
  });

  it('becomes the one on which the app is opened, once its position is stale', async () => {
    await server.advanceTime(2 * 60_000 + 1_000);

    await claimLocationDevice('phone');

    expect(await readLocationDeviceId()).toBe('phone');
  });

  it('stays when its SOS activates concurrently with the claim of another', async () => {
    await server.advanceTime(2 * 60_000 + 1_000);
    runBeforeNextCommit(() => scenario.activateSos({ deviceId: 'tablet' }));

    await claimLocationDevice('phone');

    expect(await readLocationDeviceId()).toBe('tablet');
  });

  it.each([
    ['activateSos', { sosId: 'sos-1', trigger: 'button', elapsedMs: 5_000 }],
    ['reportDuress', { duressId: 'duress-1', ending: null }],
  ])(
    'stays when another is opened straight after the first commit of %s',
    async (name, request) => {
      const commitSpy = jest.spyOn(WriteBatch.prototype, 'commit');
      commitSpy.mockImplementationOnce(async function (this: WriteBatch) {
        commitSpy.mockRestore();
        const results = await this.commit();
        await claimLocationDevice('tablet');
        return results;
      });

      await server.callFunction(scenario.walker, name, {
        ...request,
        practiceContactLinkIds: null,
        deviceId: 'phone',
        fix: null,
      });

      expect(await readLocationDeviceId()).toBe('phone');
    },
  );

  it('stays when the claim of another commits during the activation of its SOS', async () => {
    runBeforeNextCommit(() => claimLocationDevice('phone', 'chosen_by_walker'));

    await scenario.activateSos({ deviceId: 'tablet' });

    expect(await readLocationDeviceId()).toBe('tablet');
  });

  it('stays when another is opened during the countdown of its SOS', async () => {
    await scenario.startSos({ deviceId: 'phone' });

    await claimLocationDevice('tablet');

    expect(await readLocationDeviceId()).toBe('phone');
  });

  it('stays when another is opened during a check', async () => {
    await scenario.startCheck({ deviceId: 'phone' });

    await claimLocationDevice('tablet');

    expect(await readLocationDeviceId()).toBe('phone');
  });

  it('stays when SOS is pressed on another during a check', async () => {
    await scenario.startCheck({ deviceId: 'phone' });

    await scenario.startSos({ deviceId: 'tablet' });

    expect(await readLocationDeviceId()).toBe('phone');
  });

  it('changes when an SOS is activated on another during a check', async () => {
    await scenario.startCheck({ deviceId: 'tablet' });

    await scenario.activateSos({ deviceId: 'phone' });

    expect(await readLocationDeviceId()).toBe('phone');
  });

  it('stays when another alerts again during an SOS', async () => {
    await scenario.activateSos({ deviceId: 'phone' });

    await scenario.activateSos({ sosId: 'sos-2', deviceId: 'tablet' });

    expect(await readLocationDeviceId()).toBe('phone');
  });

  it('stays when the start of a cancelled SOS arrives late', async () => {
    await server.callFunction(scenario.walker, 'cancelSos', { sosId: 'sos-2' });

    await scenario.startSos({ sosId: 'sos-2', deviceId: 'phone' });

    expect(await readLocationDeviceId()).toBe('tablet');
  });

  it('changes when the walker chooses another during an SOS', async () => {
    await scenario.activateSos({ deviceId: 'tablet' });

    await claimLocationDevice('phone', 'chosen_by_walker');

    expect(await readLocationDeviceId()).toBe('phone');
  });

  it('becomes the one on which SOS is pressed', async () => {
    await scenario.startSos({ deviceId: 'phone' });

    expect(await readLocationDeviceId()).toBe('phone');
  });

  it('becomes the one that starts a check', async () => {
    await scenario.startCheck({ deviceId: 'phone' });

    expect(await readLocationDeviceId()).toBe('phone');
  });

  it('does not change for a practice', async () => {
    await scenario.startSos({ deviceId: 'phone', practiceContactLinkIds: ['mum'] });

    expect(await readLocationDeviceId()).toBe('tablet');
  });

  it('does not change for a start that finds another check running', async () => {
    await scenario.startCheck({ deviceId: 'tablet' });

    await scenario.startCheck({ checkId: 'check-2', deviceId: 'phone' });

    expect(await readLocationDeviceId()).toBe('tablet');
  });
});

describe("another phone's position", () => {
  it('is not used by an SOS, even when it is newer', async () => {
    const fix = buildFix({ lat: 51.2, recordedAt: START_TIME - 5_000 });

    await scenario.activateSos({ deviceId: 'phone', fix });

    expect(await scenario.readEvents()).toMatchObject([{ lastLat: 51.2 }]);
  });

  it('is not used when that phone alerts everyone again', async () => {
    await scenario.activateSos({ deviceId: 'phone', fix: buildFix({ lat: 51.2 }) });
    await server.advanceTime(60_000);
    const fix = buildFix({ lat: 51.3, recordedAt: START_TIME + 60_000 });

    await scenario.activateSos({ sosId: 'sos-2', deviceId: 'tablet', fix });

    expect((await scenario.readEvents()).find(({ id }) => id === 'sos-1')).toMatchObject({
      lastLat: 51.2,
    });
  });

  it('is not used by an expired check', async () => {
    await scenario.startCheck({ deviceId: 'phone' });

    await server.advanceTime(5 * 60_000);

    expect(await scenario.readEvents()).toMatchObject([{ state: 'active', lastLat: null }]);
  });
});

it("uses the same phone's live position for an SOS with no fix", async () => {
  await scenario.activateSos({ deviceId: 'tablet', fix: null });

  expect(await scenario.readEvents()).toMatchObject([{ lastLat: 51.1 }]);
});

it('alerts when the press has an invalid deviceId', async () => {
  expect((await scenario.activateSos({ deviceId: '../' })).state).toBe('active');
});
