import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ConnectionError } from '@/utils/connection-error';

import {
  buildCheck,
  buildContactLink,
  buildFix,
  buildPosition,
  buildUser,
  START_TIME,
} from '../../../support/builders';
import { openScreen, renderApp, updateApp } from '../../../support/render-app';
import { renderRoute, walkTo } from '../../../support/render-route';
import { buildPlan, STATION } from '../../../support/route-builders';
import { pressButton, pressControl } from '../../../support/screen-actions';

const MINUTE_MS = 60_000;

const HOME = { label: 'Home', ...buildPosition(300, 300) };
const IN_LONDON = { arrange: ({ device }) => void (device.getTimeZone = () => 'Europe/London') };

async function renderCheckTab(options = {}) {
  const app = await renderApp({ contacts: [buildContactLink()], ...options });
  await openScreen('Tabs', { screen: 'Check' });
  return app;
}

const arrangeRunningCheck = (fields) => ({
  arrange: ({ checks }) => checks.recentChecks.emit([buildCheck(fields)]),
});

/** Only iOS puts its picker in a dialog. The hour's picker is the first. */
async function chooseHour(hour) {
  const hasDialog = Platform.OS === 'ios';
  if (hasDialog) await pressButton(/^Hour/);
  await updateApp(() => screen.UNSAFE_getAllByType(Picker)[0].props.onValueChange(hour, hour));
  if (hasDialog) await pressButton('Done');
}

describe('before a check', () => {
  it('starts with the default length', async () => {
    const { services } = await renderCheckTab({ user: buildUser({ defaultCheckMinutes: 45 }) });

    await pressButton('Start check');

    expect(services.functions.getRequests('startCheck')).toMatchObject([
      { deadline: { durationMin: 45 } },
    ]);
  });

  it('does not extend the check at a double tap on "Start check"', async () => {
    const { services } = await renderCheckTab({
      arrange({ functions }) {
        functions.handlers.startCheck = ({ checkId }) => ({ check: buildCheck({ id: checkId }) });
      },
    });

    for (const name of ['Start check', 'Extend +15 min']) {
      const button = screen.getByRole('button', { name });
      await updateApp(() => {
        fireEvent(button, 'pressIn', { nativeEvent: { pageX: 100, pageY: 700 } });
        fireEvent.press(button);
      }, 200);
    }

    expect(services.functions.getRequests('extendCheck')).toEqual([]);
  });

  it('takes a clock time in the phone’s time zone', async () => {
    const { services } = await renderCheckTab(IN_LONDON);
    await pressControl('Until a time', 'tab');
    await chooseHour(21);

    await pressButton('Start check');

    expect(services.functions.getRequests('startCheck')).toMatchObject([
      { deadline: { dueAt: Date.parse('2027-01-15T21:30Z') } },
    ]);
  });

  it('names the phone’s time zone when the town’s differs', async () => {
    await renderCheckTab(IN_LONDON);

    expect(screen.getByText(/^Ends at 20:30 GMT/)).toBeVisible();
  });

  it('warns that no one will be alerted, with the emergency number', async () => {
    const { services } = await renderCheckTab({ contacts: [] });

    expect(
      screen.getByText(new RegExp(`In an emergency, call ${services.town.config.emergencyNumber}`)),
    ).toBeVisible();
  });

  it('warns when location is denied', async () => {
    await renderCheckTab({
      arrange: ({ device }) => void (device.location.permissions.foreground = 'blocked'),
    });

    expect(screen.getByText('Location is off')).toBeVisible();
  });

  it('offers a retry when the contacts fail to load', async () => {
    const { services } = await renderCheckTab({ contacts: undefined });
    await updateApp(() => services.contacts.contacts.fail(new ConnectionError('listener ended')));
    services.contacts.contacts.emit([buildContactLink()]);

    await pressButton('Try again');

    expect(screen.getByText('Alerted even if your phone is off')).toBeVisible();
  });

  it('cannot start offline', async () => {
    await renderCheckTab({ arrange: ({ device }) => device.network.setOnline(false) });

    expect(screen.getByRole('button', { name: 'Start check' })).toBeDisabled();
  });
});

describe('a start that got no response', () => {
  it('warns that the check may be running until its withdrawal is acknowledged', async () => {
    await renderCheckTab();

    await pressButton('Start check');

    expect(screen.getByText('We couldn’t confirm your check')).toBeVisible();
  });

  it('blocks sign-out, which would drop its withdrawal', async () => {
    await renderCheckTab();
    await pressButton('Start check');
    await openScreen('Tabs', { screen: 'Settings' });

    await pressButton('Sign out');

    expect(screen.getByText('Find a connection first')).toBeOnTheScreen();
  });
});

describe('the arrival check', () => {
  async function startWalkWithCheck() {
    const app = await renderRoute(({ functions }) => {
      functions.handlers.startCheck = ({ checkId, note }) => ({
        check: buildCheck({
          id: checkId,
          note,
          isArrivalCheck: true,
          dueAt: START_TIME + 14 * MINUTE_MS,
        }),
      });
    });
    await pressControl('Alert my contacts if I don’t arrive', 'switch');
    await pressButton('Start walking');
    return app;
  }

  async function startSecondWalk({ stores }) {
    await updateApp(stores.walk.getState().dismissArrival);
    await openScreen('Route', { destination: HOME });
    await pressButton('Start walking');
  }

  it('starts with the walk, for the walking time plus a margin', async () => {
    const { services } = await startWalkWithCheck();

    expect(services.functions.getRequests('startCheck')).toMatchObject([
      { deadline: { durationMin: 14 }, note: 'Walking to Central Station', isArrivalCheck: true },
    ]);
  });

  it('asks for an answer on arrival', async () => {
    const app = await startWalkWithCheck();

    await walkTo(app, 300);

    expect(screen.getByRole('heading', { name: 'Are you safely there?' })).toBeOnTheScreen();
  });

  it('is confirmed from its prompt', async () => {
    const app = await startWalkWithCheck();
    await walkTo(app, 300);

    await pressButton('I’m OK');

    expect(app.services.functions.getRequests('confirmCheck')).toHaveLength(1);
  });

  it('asks again at the next arrival after "Not yet"', async () => {
    const app = await startWalkWithCheck();
    await walkTo(app, 300);
    await pressButton('Not yet');
    await startSecondWalk(app);

    await updateApp(app.stores.walk.getState().confirmArrival);

    expect(screen.getByRole('heading', { name: 'Are you safely there?' })).toBeOnTheScreen();
  });

  it('moves to a second walk, with its destination', async () => {
    const app = await startWalkWithCheck();

    await startSecondWalk(app);

    expect(app.services.functions.getRequests('moveCheckDeadline')).toMatchObject([
      { move: { note: 'Walking to Home' } },
    ]);
  });

  it('is cancelled by a second walk with the switch off', async () => {
    const app = await startWalkWithCheck();
    await openScreen('Route', { destination: HOME });
    await pressControl('Alert my contacts if I don’t arrive', 'switch');

    await pressButton('Start walking');

    expect(app.services.functions.getRequests('cancelCheck')).toHaveLength(1);
  });

  it('is offered while "I’m OK" is queued for the running check', async () => {
    const { stores } = await renderApp({
      arrange({ checks, device, routeProvider }) {
        checks.recentChecks.emit([buildCheck()]);
        device.location.lastKnownFix = buildFix();
        routeProvider.response = buildPlan();
      },
    });
    await openScreen('Route', { destination: STATION });

    await updateApp(() => stores.check.getState().submitCommand('confirm'));

    expect(
      screen.getByRole('switch', { name: 'Alert my contacts if I don’t arrive' }),
    ).toBeOnTheScreen();
  });
});

describe('the time-left pill', () => {
  it('counts down on the Map', async () => {
    const { device } = await renderApp(arrangeRunningCheck({}));

    await updateApp(() => device.clock.advance(12 * MINUTE_MS), 1_000);

    expect(screen.getByRole('button', { name: 'Check ends at 22:30 · 18 min left' })).toBeVisible();
  });

  it('opens the Check tab', async () => {
    await renderApp(arrangeRunningCheck({}));

    await pressButton(/^Check ends at/);

    expect(screen.getByRole('heading', { name: 'Check running' })).toBeVisible();
  });
});

describe('"Still OK?"', () => {
  const promptDueAt = START_TIME + 5 * MINUTE_MS;
  const PROMPTED = arrangeRunningCheck({
    isArrivalCheck: true,
    dueAt: promptDueAt,
    walkDeadline: { sequence: 1, plannedDueAt: START_TIME + 30 * MINUTE_MS, promptDueAt },
  });

  it('restores the deadline at an answer', async () => {
    const { services } = await renderApp(PROMPTED);

    await pressButton('I’m still OK');

    expect(services.functions.getRequests('moveCheckDeadline')).toMatchObject([
      { move: { promptDueAt: null, plannedDueAt: START_TIME + 30 * MINUTE_MS } },
    ]);
  });

  it('asks for the PIN before it sends the answer', async () => {
    const { services, stores } = await renderApp({
      ...PROMPTED,
      user: buildUser({ pinId: 'pin-1' }),
    });

    await pressButton('I’m still OK');

    expect(stores.pin.getState().purpose).toBe('resume');
    expect(services.functions.getRequests('moveCheckDeadline')).toEqual([]);
  });
});

describe('the exact-alarm request', () => {
  const ON_ANDROID = {
    arrange({ checks, device }) {
      device.notifier.hasExactAlarmSetting = true;
      checks.recentChecks.emit([buildCheck()]);
    },
  };

  it('opens the system’s setting at the first check', async () => {
    const { device } = await renderApp(ON_ANDROID);
    const openSettings = jest.spyOn(device.systemLinks, 'openExactAlarmSettings');

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('is not repeated after a relaunch', async () => {
    const { device } = await renderApp(ON_ANDROID);
    await pressButton('Not now');
    screen.unmount();

    await renderApp({ ...ON_ANDROID, storedItems: device.storage.items });

    expect(screen.queryByText('Get your reminder on time')).toBeNull();
  });
});

describe('during a check', () => {
  it('cannot be extended past 240 minutes', async () => {
    await renderCheckTab(
      arrangeRunningCheck({ durationMin: 240, dueAt: START_TIME + 240 * MINUTE_MS }),
    );

    expect(screen.getByRole('button', { name: 'Extend +15 min' })).toBeDisabled();
  });

  it('offers a text to contacts when "I’m OK" cannot be sent', async () => {
    const { device } = await renderCheckTab(arrangeRunningCheck({}));
    await updateApp(() => device.network.setOnline(false));
    await pressButton('I’m OK');

    await pressButton('Text Mum');

    expect(device.messaging.composedTexts).toEqual([
      { phones: ['07700 900123'], body: expect.stringContaining('I’m OK') },
    ]);
  });

  it('asks on another tab 2 minutes before the due time, with no notification', async () => {
    const { device } = await renderApp(arrangeRunningCheck({}));

    await updateApp(() => device.clock.advance(28 * MINUTE_MS), 1_000);

    expect(screen.getByRole('heading', { name: 'Are you OK?' })).toBeOnTheScreen();
  });

  it('opens the Check tab from its reminder', async () => {
    const { device } = await renderApp(arrangeRunningCheck({}));

    await updateApp(() => device.notifier.tapNotification('check-reminder'));

    expect(screen.getByRole('heading', { name: 'Check running' })).toBeVisible();
  });
});
