import { DAY_MS } from '@domain/time';

import { buildCheck } from '../../../../support/builders';
import { launchWithCheck } from '../../../../support/check-app';
import { advanceTime, type LaunchedApp, relaunchApp } from '../../../../support/launch-app';
import {
  arrangeSosServer,
  getSosState,
  launchOffline,
  launchSosApp,
  listSosCalls,
  pressSos,
} from '../../../../support/sos-app';

const getSessionState = ({ stores }: LaunchedApp) => stores.session.getState();
const listPersonalKeys = ({ device }: LaunchedApp) =>
  [...device.storage.items.keys()].filter((key) => key.includes('.personal.'));

async function revokeSignIn(app: LaunchedApp) {
  app.services.auth.emitAccount(null);
  await advanceTime();
  return app;
}

function relaunchAfter(app: LaunchedApp, durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
  return relaunchApp(app, { arrange: arrangeSosServer });
}

async function launchWithUnsentSos() {
  const app = await launchOffline();
  await pressSos(app, 6_000);
  return app;
}

describe('a relaunch with an expired session', () => {
  it('does not attempt a queued SOS', async () => {
    const firstLaunch = await revokeSignIn(await launchWithUnsentSos());

    const app = await relaunchAfter(firstLaunch, 0);

    expect(listSosCalls(app)).toEqual([]);
    expect(getSosState(app).phase).toBe('refused');
  });

  it('does not attempt a queued SOS while the session is still being read', async () => {
    const firstLaunch = await revokeSignIn(await launchWithUnsentSos());

    const app = await relaunchApp(firstLaunch, {
      arrange({ device: { storage } }) {
        const getItem = storage.getItem.bind(storage);
        storage.getItem = async (key) => {
          if (key.endsWith('.session')) await new Promise((resolve) => setTimeout(resolve, 100));
          return getItem(key);
        };
      },
    });
    await advanceTime(100);

    expect(listSosCalls(app)).toEqual([]);
  });

  it('does not attempt a queued check command', async () => {
    const firstLaunch = await revokeSignIn(await launchWithCheck());
    firstLaunch.stores.check.getState().submitCommand('confirm');
    await advanceTime();

    const app = await relaunchAfter(firstLaunch, 0);

    expect(app.services.functions.getRequests('confirmCheck')).toEqual([]);
  });

  it('renews the session when Auth reports the same user', async () => {
    const app = await relaunchAfter(await revokeSignIn(await launchSosApp()), 0);

    app.services.auth.emitAccount(app.services.auth.account);

    expect(getSessionState(app).status).toBe('authenticated');
  });

  it('signs out of Auth when it reports another user', async () => {
    const app = await relaunchAfter(await revokeSignIn(await launchSosApp()), 0);
    const signOutOfAuth = jest.spyOn(app.services.auth, 'signOut');

    app.services.auth.emitAccount({ ...app.services.auth.account, id: 'other' });

    expect(signOutOfAuth).toHaveBeenCalledTimes(1);
    expect(getSessionState(app).status).toBe('expired');
  });

  it('does not repeat the notification', async () => {
    const firstLaunch = await revokeSignIn(await launchSosApp());

    const app = await relaunchApp(firstLaunch, {
      arrange: ({ device }) => device.appLifecycle.setForeground(false),
    });

    expect(app.device.notifier.notifications.size).toBe(0);
  });
});

it('sends a queued SOS before Auth reports when the session was renewed', async () => {
  const firstLaunch = await revokeSignIn(await launchWithUnsentSos());
  await getSessionState(firstLaunch).signInAgain('password');

  const app = await relaunchAfter(firstLaunch, 0);

  expect(listSosCalls(app)).toEqual(['activateSos sos-1']);
});

describe('the personal data of an expired session', () => {
  it('is erased at a launch 7 days later', async () => {
    const firstLaunch = await revokeSignIn(await launchSosApp());

    const app = await relaunchAfter(firstLaunch, 7 * DAY_MS);

    expect(getSessionState(app)).toMatchObject({ session: null, status: 'signed_out' });
    expect(listPersonalKeys(app)).toEqual([]);
  });

  it('is kept until then', async () => {
    const firstLaunch = await revokeSignIn(await launchSosApp());

    const app = await relaunchAfter(firstLaunch, 7 * DAY_MS - 1);

    expect(app.stores.contacts.getState().contacts).toHaveLength(3);
  });

  it('is erased 7 days after the first report, although Auth repeats it at each launch', async () => {
    const firstLaunch = await revokeSignIn(await launchSosApp());
    const secondLaunch = await revokeSignIn(await relaunchAfter(firstLaunch, 6 * DAY_MS));

    const app = await relaunchAfter(secondLaunch, DAY_MS);

    expect(listPersonalKeys(app)).toEqual([]);
  });

  it('is erased when the last check has ended', async () => {
    const firstLaunch = await launchWithCheck();
    firstLaunch.services.checks.recentChecks.emit([buildCheck({ state: 'confirmed' })]);

    const app = await relaunchAfter(await revokeSignIn(firstLaunch), 7 * DAY_MS);

    expect(listPersonalKeys(app)).toEqual([]);
  });

  it('is kept with an unsent SOS', async () => {
    const firstLaunch = await revokeSignIn(await launchWithUnsentSos());

    const app = await relaunchAfter(firstLaunch, 7 * DAY_MS);

    expect(getSessionState(app).session?.user.id).toBe('walker');
  });

  it('is kept with a running check', async () => {
    const firstLaunch = await revokeSignIn(await launchWithCheck());

    const app = await relaunchAfter(firstLaunch, 7 * DAY_MS);

    expect(app.stores.check.getState().runningCheck?.id).toBe('check-1');
  });
});
