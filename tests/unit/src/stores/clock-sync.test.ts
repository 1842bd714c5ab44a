import { RefusalError } from '@domain/refusal';
import { HOUR_MS } from '@domain/time';

import {
  buildCheck,
  buildContactLink,
  buildPosition,
  buildSosSummary,
} from '../../../support/builders';
import type { FakeServices } from '../../../support/fake-services';
import {
  advanceTime,
  launchApp,
  type LaunchedApp,
  relaunchApp,
  resumeApp,
} from '../../../support/launch-app';
import { pressSos } from '../../../support/sos-app';

function arrangeServerTime({ functions }: FakeServices) {
  functions.handlers.getServerTime = () => ({ serverTime: Date.now() });
}

const countCalls = ({ services }: LaunchedApp) =>
  services.functions.getRequests('getServerTime').length;

/** Launches an hour after a synchronisation, with no call recorded. */
async function launchSynchronized() {
  const app = await launchApp({ arrange: arrangeServerTime });
  await advanceTime(HOUR_MS);
  app.services.functions.calls.length = 0;
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe('getServerTime is not called', () => {
  it('at a resume within a day', async () => {
    const app = await launchSynchronized();

    await resumeApp(app);

    expect(countCalls(app)).toBe(0);
  });

  it('at a relaunch within a day', async () => {
    const app = await relaunchApp(await launchSynchronized(), { arrange: arrangeServerTime });

    expect(countCalls(app)).toBe(0);
  });
});

describe('getServerTime is called', () => {
  it.each([
    ['a day has passed', 23 * HOUR_MS],
    ['the clock was set back', -2 * HOUR_MS],
  ])('at a resume when %s', async (_description, clockChangeMs) => {
    const app = await launchSynchronized();
    app.device.clock.advance(clockChangeMs);

    await resumeApp(app);

    expect(countCalls(app)).toBe(1);
  });

  it('at a resume when the last call failed', async () => {
    const app = await launchApp();

    await resumeApp(app);

    expect(countCalls(app)).toBe(2);
  });

  it("at each resume while the phone's clock is wrong", async () => {
    const app = await launchSynchronized();
    app.device.clock.advance(-2 * HOUR_MS);
    await resumeApp(app);

    await resumeApp(app);

    expect(countCalls(app)).toBe(2);
  });

  it('when a check starts, and at each resume while it runs', async () => {
    const app = await launchSynchronized();
    app.services.checks.recentChecks.emit([buildCheck()]);
    await advanceTime();

    await resumeApp(app);

    expect(countCalls(app)).toBe(2);
  });

  it('when an SOS starts', async () => {
    const app = await launchSynchronized();

    await pressSos(app);

    expect(countCalls(app)).toBe(1);
  });

  it("when a followed walker's SOS starts", async () => {
    const app = await launchSynchronized();

    app.services.contacts.followedWalkers.emit([buildContactLink({ sos: buildSosSummary() })]);
    await advanceTime();

    expect(countCalls(app)).toBe(1);
  });

  it('when the server refuses a position, as it does one that is dated too early', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await launchSynchronized();
    app.services.contacts.contacts.emit([buildContactLink({ canWatch: true })]);
    app.services.locations.setLiveLocation = () =>
      Promise.reject(new RefusalError('permission_denied', 'recordedAt decreased'));

    await app.device.location.emitPosition(buildPosition());
    await advanceTime();

    expect(countCalls(app)).toBe(1);
  });
});
