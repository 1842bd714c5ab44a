import { MINUTE_MS } from '@domain/time';

import {
  buildCheck,
  buildContactLink,
  buildSosSummary,
  START_TIME,
} from '../../../../support/builders';
import { getReminder, launchWithCheck, submitCheckCommand } from '../../../../support/check-app';
import {
  advanceTime,
  launchApp,
  type LaunchedApp,
  relaunchApp,
} from '../../../../support/launch-app';
import {
  arrangeSosServer,
  emitEvents,
  launchWithActiveSos,
  pressSos,
  runSosAction,
} from '../../../../support/sos-app';
import { CHECK_EVENT } from '../../../../support/sos-builders';

const listNotifications = ({ device }: LaunchedApp) => [...device.notifier.notifications.values()];

async function emitWalkerSos(app: LaunchedApp, sos = buildSosSummary()) {
  app.services.contacts.followedWalkers.emit([buildContactLink({ ownerName: 'Jo', sos })]);
  await advanceTime();
}

/** The system keeps its notifications across a relaunch. */
function relaunchWithNotifications(app: LaunchedApp, options = {}) {
  return relaunchApp(app, {
    ...options,
    arrange({ device }) {
      for (const notification of listNotifications(app))
        device.notifier.notifications.set(notification.id, notification);
    },
  });
}

describe('the notification about a followed walker', () => {
  async function launchAndEmit(...summaries) {
    const app = await launchApp();
    const schedule = jest.spyOn(app.device.notifier, 'schedule');
    for (const sos of summaries)
      app.services.contacts.followedWalkers.emit([buildContactLink({ ownerName: 'Jo', sos })]);
    await advanceTime();
    return schedule.mock.calls.map(([notification]) => notification);
  }

  it('opens the walker when their SOS starts', async () => {
    expect(await launchAndEmit(null, buildSosSummary())).toMatchObject([
      { title: 'Jo needs help', path: 'watch/link-mum' },
    ]);
  });

  it('is not repeated when the link changes for another reason', async () => {
    expect(
      await launchAndEmit(buildSosSummary(), buildSosSummary({ acknowledgedAt: START_TIME })),
    ).toHaveLength(1);
  });

  it('is repeated when the walker alerts again', async () => {
    expect(
      await launchAndEmit(buildSosSummary(), buildSosSummary({ alertedAt: START_TIME + 60_000 })),
    ).toHaveLength(2);
  });

  it('says when the SOS is resolved', async () => {
    const notifications = await launchAndEmit(
      buildSosSummary(),
      buildSosSummary({ state: 'resolved', resolvedAt: START_TIME }),
    );

    expect(notifications.at(-1).title).toBe('Jo is safe');
  });

  it('is not shown for an SOS that ended before launch', async () => {
    expect(
      await launchAndEmit(buildSosSummary({ state: 'resolved', resolvedAt: START_TIME })),
    ).toEqual([]);
  });

  it('marks a practice as a test', async () => {
    expect(await launchAndEmit(buildSosSummary({ isPractice: true }))).toMatchObject([
      { title: 'Test: Jo is practising an SOS' },
    ]);
  });
});

describe("during the walker's own SOS", () => {
  it('silences a reminder that was already scheduled', async () => {
    const app = await launchWithCheck(buildCheck(), arrangeSosServer);

    await pressSos(app);

    expect(getReminder(app)).toMatchObject({ isSilent: true, showAt: START_TIME + 28 * MINUTE_MS });
  });

  it("restores the reminder's sound once the SOS has ended", async () => {
    const app = await launchWithCheck(buildCheck(), arrangeSosServer);
    await pressSos(app);

    await runSosAction(app, 'cancel');

    expect(getReminder(app)?.isSilent).toBe(false);
  });

  it('removes a due reminder, which Android may still be deferring', async () => {
    const app = await launchWithCheck(buildCheck(), arrangeSosServer);
    await advanceTime(29 * MINUTE_MS);

    await pressSos(app);

    expect(getReminder(app)).toBeUndefined();
  });

  it("shows a followed walker's alert with no sound or vibration", async () => {
    const app = await launchWithActiveSos();

    await emitWalkerSos(app);

    expect(listNotifications(app)).toMatchObject([{ title: 'Jo needs help', isSilent: true }]);
    expect(app.device.haptics.playedKinds).toEqual([]);
  });
});

describe('an obsolete notification', () => {
  it('is removed when the contact stops following the walker', async () => {
    const app = await launchApp();
    await emitWalkerSos(app);

    app.services.contacts.followedWalkers.emit([]);
    await advanceTime();

    expect(listNotifications(app)).toEqual([]);
  });

  it('is removed when the SOS ended while the app was closed', async () => {
    const firstLaunch = await launchApp();
    await emitWalkerSos(firstLaunch);
    const app = await relaunchWithNotifications(firstLaunch);

    await emitWalkerSos(app, buildSosSummary({ state: 'resolved', resolvedAt: START_TIME }));

    expect(listNotifications(app)).toEqual([]);
  });

  it('is kept after a relaunch until the walkers have loaded', async () => {
    const firstLaunch = await launchApp();
    await emitWalkerSos(firstLaunch);

    const app = await relaunchWithNotifications(firstLaunch);

    expect(listNotifications(app)).toMatchObject([{ title: 'Jo needs help' }]);
  });

  it('is removed with the SOS that a late check command reported', async () => {
    const app = await launchWithCheck();
    app.services.functions.handlers.confirmCheck = () => ({
      check: buildCheck({ state: 'expired', sosId: CHECK_EVENT.id }),
    });
    await submitCheckCommand(app, 'confirm');

    await emitEvents(app, { ...CHECK_EVENT, state: 'resolved' });

    expect(listNotifications(app)).toEqual([]);
  });

  it('is removed at sign-out', async () => {
    const app = await launchApp();
    await emitWalkerSos(app);

    await app.stores.session.getState().signOut();
    await advanceTime();

    expect(listNotifications(app)).toEqual([]);
  });
});
