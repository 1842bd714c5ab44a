import { fireEvent, screen } from '@testing-library/react-native';

import { RefusalError } from '@domain/refusal';

import {
  buildContactLink,
  buildFeature,
  buildFix,
  buildPosition,
  buildSosSummary,
  START_TIME,
} from '../../../support/builders';
import { openScreen, renderApp, updateApp } from '../../../support/render-app';
import { fillField, pressButton } from '../../../support/screen-actions';

describe('the sharing indicator', () => {
  it('names only the contacts who can watch', async () => {
    await renderApp({
      contacts: [
        buildContactLink({ canWatch: true }),
        buildContactLink({ id: 'link-tom', name: 'Tom', contactUserId: null, shareLocation: true }),
      ],
    });

    expect(screen.getByRole('button', { name: 'Mum can see you' })).toBeVisible();
  });

  it('does not say that anyone can see the walker while offline', async () => {
    await renderApp({
      contacts: [buildContactLink({ canWatch: true })],
      arrange: ({ device }) => device.network.setOnline(false),
    });

    expect(
      screen.getByRole('button', { name: 'Offline: your position isn’t reaching Mum' }),
    ).toBeVisible();
  });
});

describe('Contacts', () => {
  it('saves only the field that was changed', async () => {
    const mum = buildContactLink({ shareLocation: true });
    const { services } = await renderApp({ contacts: [mum] });
    const updateContact = (services.functions.handlers.updateContact = jest.fn(() => ({})));
    await openScreen('ContactForm', { contactLinkId: mum.id });
    await fillField('Name', 'Mother');

    await pressButton('Save changes');

    expect(updateContact).toHaveBeenCalledWith({ contactLinkId: mum.id, name: 'Mother' });
  });

  it('does not offer all-the-time sharing to a contact without the app', async () => {
    await renderApp({
      contacts: [buildContactLink({ contactUserId: null, shareLocation: false })],
    });

    await openScreen('Tabs', { screen: 'Contacts' });

    expect(screen.getByRole('switch')).toBeDisabled();
  });

  it('does not show a contact as invited when the invitation failed', async () => {
    await renderApp({
      contacts: [buildContactLink({ status: 'invited', invitationState: 'failed' })],
    });

    await openScreen('Tabs', { screen: 'Contacts' });

    expect(screen.getByText('Not sent')).toBeVisible();
  });

  it('shows a duplicate address beside its field', async () => {
    const { services } = await renderApp({ contacts: [buildContactLink()] });
    services.functions.handlers.addContact = () =>
      Promise.reject(new RefusalError('contact_duplicate', 'email exists'));
    await openScreen('ContactForm');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Mother');
    fireEvent.changeText(screen.getByLabelText('E-mail'), 'MUM@example.test');

    await pressButton('Send invitation');

    expect(
      screen.getByText('You already have a contact with that e-mail address.'),
    ).toBeOnTheScreen();
  });
});

describe('Watch Walker', () => {
  const jo = buildContactLink({ id: 'link-jo', ownerId: 'jo', ownerName: 'Jo', canWatch: true });

  function renderFollowing(link) {
    return renderApp({
      contacts: [],
      arrange({ contacts, locations }) {
        contacts.followedWalkers.emit([link]);
        locations.watchedLiveLocation.emit({
          ...buildFix(),
          batteryLevel: 0.34,
          routePolyline: null,
        });
      },
    });
  }

  it('warns 2 minutes after a listener has disconnected silently', async () => {
    const { device } = await renderFollowing(jo);
    await openScreen('WatchWalker', { contactLinkId: jo.id });

    await updateApp(() => device.clock.advance(120_000), 1_000);

    expect(screen.getByText('This position is out of date')).toBeOnTheScreen();
  });

  it('warns 2 minutes after the last ping of a phone whose clock is ahead', async () => {
    const { device, services } = await renderFollowing(jo);
    await openScreen('WatchWalker', { contactLinkId: jo.id });
    const fix = buildFix({ recordedAt: START_TIME + 3_600_000 });
    const location = { ...fix, receivedAt: START_TIME, batteryLevel: null, routePolyline: null };
    await updateApp(() => services.locations.watchedLiveLocation.emit(location));

    await updateApp(() => device.clock.advance(120_000), 1_000);

    expect(screen.getByText('This position is out of date')).toBeOnTheScreen();
  });

  it("shows the alert's position when no ping has arrived", async () => {
    const { services } = await renderFollowing({
      ...jo,
      sos: buildSosSummary({ fix: buildFix() }),
    });
    await openScreen('WatchWalker', { contactLinkId: jo.id });

    await updateApp(() => services.locations.watchedLiveLocation.emit(null));

    expect(screen.getByText(/^Near /)).toBeOnTheScreen();
  });

  it("shows the alert's position with a retry when the listener has failed", async () => {
    const { services } = await renderFollowing({
      ...jo,
      sos: buildSosSummary({ fix: buildFix() }),
    });
    await openScreen('WatchWalker', { contactLinkId: jo.id });

    await updateApp(() => services.locations.watchedLiveLocation.fail(new Error('denied')));

    expect(screen.getByText(/^Near /)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('closes at once when the contact is removed', async () => {
    const { services } = await renderFollowing(jo);
    await openScreen('WatchWalker', { contactLinkId: jo.id });

    await updateApp(() => services.contacts.followedWalkers.emit([]));

    expect(screen.getByText('Access has ended')).toBeVisible();
  });

  it('does not mark an alert seen for a banner alone', async () => {
    const { services } = await renderFollowing({
      ...jo,
      sos: buildSosSummary({ alertedAt: START_TIME + 1 }),
    });

    expect(services.functions.getRequests('markAlertSeen')).toEqual([]);
  });

  it('marks an alert seen when its banner is opened', async () => {
    const { services } = await renderFollowing({
      ...jo,
      sos: buildSosSummary({ alertedAt: START_TIME + 1 }),
    });

    await pressButton(/^Jo needs help\. /);

    expect(services.functions.getRequests('markAlertSeen')).toEqual([
      { contactLinkId: 'link-jo', sosId: 'sos-1', isOnMyWay: false },
    ]);
  });
});

describe('safe spaces', () => {
  const library = buildFeature({ id: 'library', name: 'Library', openingHours: Array(7).fill([]) });
  const hotel = buildFeature({
    ...buildPosition(200),
    id: 'hotel',
    name: 'Hotel',
    phone: '020 7946 0103',
    openingHours: Array(7).fill([['00:00', '24:00']]),
  });

  function renderWithSafeSpaces(safeSpaces) {
    return renderApp({
      contacts: [],
      arrange({ device, features }) {
        device.location.lastKnownFix = buildFix();
        features.saveFeatures(safeSpaces);
      },
    });
  }

  it('offers an open one on the Map before a nearer closed one', async () => {
    await renderWithSafeSpaces([library, hotel]);

    expect(screen.getByRole('button', { name: 'Nearest safe space' })).toHaveTextContent(/Hotel/);
  });

  it('offers none on the Map when all are closed', async () => {
    await renderWithSafeSpaces([library]);

    expect(screen.getByText('None open now')).toBeVisible();
  });

  it('calls the venue', async () => {
    const { device } = await renderWithSafeSpaces([library, hotel]);
    await openScreen('SafeSpaces');

    await pressButton('Call venue');

    expect(device.messaging.dialledPhones).toEqual(['020 7946 0103']);
  });
});
