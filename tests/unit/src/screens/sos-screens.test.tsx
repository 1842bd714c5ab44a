import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { navigationRef } from '@/navigation/stack';

import { buildFix, START_TIME } from '../../../support/builders';
import { updateApp } from '../../../support/render-app';
import {
  endWithScreenReader,
  renderActiveSos,
  renderSosApp,
  renderUnsentSos,
} from '../../../support/render-sos';
import { getHeading, pressButton } from '../../../support/screen-actions';
import { respondWith, setConnected } from '../../../support/sos-app';
import { buildDelivery, buildSosEvent, PRIYA, TOM } from '../../../support/sos-builders';

/** Moves the clock without rendering each frame in between. */
function skipTime(durationMs: number) {
  return updateApp(() => jest.setSystemTime(Date.now() + durationMs - 1_000), 1_000);
}

describe('the countdown', () => {
  it('names who will be alerted', async () => {
    const { device } = await renderSosApp();
    await updateApp(() => device.location.emitFixes([buildFix()]));

    await pressButton('SOS');

    expect(
      screen.getByText('Mum, Priya and Tom will be alerted and shown where you are.'),
    ).toBeVisible();
  });

  it('does not claim that an alert will be sent while offline', async () => {
    const { services } = await renderSosApp();
    await updateApp(() => setConnected(services, false));

    await pressButton('SOS');

    expect(screen.getByText(/^No signal\. Your contacts can’t be alerted/)).toBeVisible();
  });

  it('may have been sent when the connection is lost after 2 s', async () => {
    const { services } = await renderSosApp();
    await pressButton('SOS');
    await updateApp(undefined, 2_000);

    await updateApp(() => setConnected(services, false), 3_000);

    expect(getHeading('May have been sent')).toBeVisible();
    expect(screen.queryByText('No one alerted yet')).toBeNull();
  });

  it('plays a haptic each second', async () => {
    const { device } = await renderSosApp();

    await pressButton('SOS');
    for (let second = 0; second < 4; second += 1) await updateApp(undefined, 1_000);

    expect(device.haptics.playedKinds).toEqual(['tick', 'tick', 'tick', 'tick', 'tick']);
  });

  it('returns to the map after a cancel', async () => {
    await renderSosApp();
    await pressButton('SOS');
    await pressButton('Cancel SOS');

    await pressButton('Done');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Map');
  });

  it('says that a cancel was delivered after the activation', async () => {
    const { services } = await renderSosApp();
    services.functions.handlers.cancelSos = respondWith('active');
    await pressButton('SOS');

    await pressButton('Cancel SOS');

    expect(screen.getByText('Your cancel didn’t get through in time')).toBeVisible();
  });
});

describe('an active SOS', () => {
  it('counts only the contacts whose alert was accepted', async () => {
    const { services } = await renderActiveSos();

    await updateApp(() =>
      services.sos.deliveries.emit([
        buildDelivery(),
        buildDelivery({ contactLinkId: PRIYA.id, state: 'queued' }),
        buildDelivery({ contactLinkId: TOM.id, state: 'failed' }),
      ]),
    );

    expect(getHeading('1 of 3 contacts alerted')).toBeVisible();
  });

  it('shows a viewed delivery as "Seen"', async () => {
    const { services } = await renderActiveSos();

    await updateApp(() =>
      services.sos.deliveries.emit([buildDelivery({ state: 'viewed', seenAt: START_TIME })]),
    );

    expect(screen.getByText('Seen')).toBeVisible();
  });

  it('announces a change of delivery state', async () => {
    const { services } = await renderActiveSos();

    await updateApp(() =>
      services.sos.deliveries.emit([buildDelivery({ acknowledgedAt: START_TIME })]),
    );

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Mum: On the way');
  });

  it('offers a phone call when nobody has seen it after 60 s', async () => {
    const { device } = await renderActiveSos();
    await skipTime(60_000);

    await pressButton('Phone Mum');

    expect(device.messaging.dialledPhones).toEqual(['07700 900123']);
  });

  it('alerts everyone again after a minute', async () => {
    const { services } = await renderActiveSos();
    await skipTime(60_000);

    await pressButton('Alert everyone again');

    expect(services.functions.getRequests('activateSos')).toHaveLength(1);
  });

  it('stops claiming a live location when no ping is confirmed', async () => {
    const { device } = await renderActiveSos();
    await updateApp(() => device.location.emitFixes([buildFix()]));
    expect(screen.getByText(/^Sharing your live location/)).toBeVisible();

    await skipTime(31_000);

    expect(screen.getByText(/^Your location isn’t updating/)).toBeVisible();
  });

  it('stops claiming a live location as soon as the phone is offline', async () => {
    const { device, services } = await renderActiveSos();
    await updateApp(() => device.location.emitFixes([buildFix()]));

    await updateApp(() => setConnected(services, false));

    expect(screen.getByText('No signal. Your location isn’t updating.')).toBeVisible();
  });

  it('says that the location is unavailable', async () => {
    await renderActiveSos();

    expect(screen.getByText(/^Location unavailable/)).toBeVisible();
  });

  it('offers the emergency call when there are no contacts', async () => {
    const { device, services } = await renderActiveSos({ contacts: [] });

    await pressButton(`Call ${services.town.config.emergencyNumber}`);

    expect(screen.getByText('No one has been alerted.')).toBeVisible();
    expect(device.messaging.dialledPhones).toEqual([services.town.config.emergencyNumber]);
  });

  it('explains that a missed check started it', async () => {
    await renderActiveSos({}, buildSosEvent({ trigger: 'check' }));

    expect(screen.getByText('You missed your security check')).toBeVisible();
  });

  it("stays open after Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderActiveSos();
    const handleBackPress = addEventListener.mock.lastCall?.[1] as () => boolean;

    let isHandled = false;
    await updateApp(() => (isHandled = handleBackPress()));

    expect(isHandled).toBe(true);
    expect(getHeading('SOS is active')).toBeVisible();
  });

  it('opens again when navigation removes it', async () => {
    await renderActiveSos();

    await updateApp(() => navigationRef.goBack());

    expect(navigationRef.getCurrentRoute()?.name).toBe('Sos');
  });

  it('can be ended with a screen reader', async () => {
    await renderActiveSos();

    await endWithScreenReader();

    expect(getHeading('SOS ended')).toBeVisible();
  });

  it('says that contacts may not have been told when it is ended offline', async () => {
    const { services } = await renderActiveSos();
    await updateApp(() => setConnected(services, false));

    await endWithScreenReader();

    expect(screen.getByText('Your contacts may not have been told yet.')).toBeVisible();
  });
});

describe('an unsent SOS', () => {
  it('reopens the composer for everyone with a phone number', async () => {
    const { device } = await renderUnsentSos();

    await pressButton('Text Mum and Priya');

    expect(getHeading('Not sent, retrying')).toBeVisible();
    expect(device.messaging.composedTexts[1]?.phones).toEqual(['07700 900123', '07700 900789']);
  });

  it('asks the walker to keep the app open when it cannot retry in the background', async () => {
    const { device, stores } = await renderUnsentSos();
    device.location.permissions.foreground = 'blocked';

    await updateApp(() => stores.permissions.getState().refresh());

    expect(screen.getByText('Keep Waylight open, so that it can keep trying.')).toBeVisible();
  });

  it('has a text button for each contact, in case the composer keeps only the first', async () => {
    const { device } = await renderUnsentSos();

    await pressButton('Text Priya');

    expect(device.messaging.composedTexts[1]).toEqual({
      phones: ['07700 900789'],
      body: 'SOS from Alex. I need help. Location unavailable (22:00).',
    });
  });
});
