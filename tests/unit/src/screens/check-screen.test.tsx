import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MINUTE_MS } from '@domain/time';

import { ConnectionError } from '@/utils/connection-error';

import { buildCheck, buildContactLink, buildUser, START_TIME } from '../../../support/builders';
import { buildCheckOptions } from '../../../support/check-app';
import { openScreen, renderApp, updateApp } from '../../../support/render-app';
import { pressButton, pressControl } from '../../../support/screen-actions';

const IN_LONDON = { arrange: ({ device }) => void (device.getTimeZone = () => 'Europe/London') };

async function renderCheckTab(options = {}) {
  const app = await renderApp({ contacts: [buildContactLink()], ...options });
  await openScreen('Tabs', { screen: 'Check' });
  return app;
}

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
  it('warns that the check may be running until its cancellation is acknowledged', async () => {
    await renderCheckTab();

    await pressButton('Start check');

    expect(screen.getByText('We couldn’t confirm your check')).toBeVisible();
  });

  it('blocks sign-out, which would drop its cancellation', async () => {
    await renderCheckTab();
    await pressButton('Start check');
    await openScreen('Tabs', { screen: 'Settings' });

    await pressButton('Sign out');

    expect(screen.getByText('Find a connection first')).toBeOnTheScreen();
  });
});

describe('the time-left pill', () => {
  it('counts down on the Map', async () => {
    const { device } = await renderApp(buildCheckOptions({}));

    await updateApp(() => device.clock.advance(12 * MINUTE_MS), 1_000);

    expect(screen.getByRole('button', { name: 'Check ends at 22:30 · 18 min left' })).toBeVisible();
  });

  it('opens the Check tab', async () => {
    await renderApp(buildCheckOptions({}));

    await pressButton(/^Check ends at/);

    expect(screen.getByRole('heading', { name: 'Check running' })).toBeVisible();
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
      buildCheckOptions({ durationMin: 240, dueAt: START_TIME + 240 * MINUTE_MS }),
    );

    expect(screen.getByRole('button', { name: 'Extend +15 min' })).toBeDisabled();
  });

  it('offers a text to contacts when "I’m OK" cannot be sent', async () => {
    const { device } = await renderCheckTab(buildCheckOptions({}));
    await updateApp(() => device.network.setOnline(false));
    await pressButton('I’m OK');

    await pressButton('Text Mum');

    expect(device.messaging.composedTexts).toEqual([
      { phones: ['07700 900123'], body: expect.stringContaining('I’m OK') },
    ]);
  });

  it('prompts on another tab 2 minutes before the due time, with no notification', async () => {
    const { device } = await renderApp(buildCheckOptions({}));

    await updateApp(() => device.clock.advance(28 * MINUTE_MS), 1_000);

    expect(screen.getByRole('heading', { name: 'Are you OK?' })).toBeOnTheScreen();
  });

  it('opens the Check tab from its reminder', async () => {
    const { device } = await renderApp(buildCheckOptions({}));

    await updateApp(() => device.notifier.tapNotification('check-reminder'));

    expect(screen.getByRole('heading', { name: 'Check running' })).toBeVisible();
  });
});
