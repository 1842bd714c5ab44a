import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/stack';
import { ConnectionError } from '@/utils/connection-error';

import { buildContactLink, buildFix, buildSosSummary, START_TIME } from '../../../support/builders';
import { openScreen, renderApp, updateApp } from '../../../support/render-app';
import { fillField, pressButton } from '../../../support/screen-actions';

const JO = buildContactLink({
  id: 'link-jo',
  ownerId: 'jo',
  ownerName: 'Jo',
  contactUserId: 'walker',
  canWatch: true,
});
const JO_IN_SOS = { ...JO, sos: buildSosSummary({ fix: buildFix() }) };
const RESOLVED_SOS = buildSosSummary({ state: 'resolved', resolvedAt: START_TIME - 60_000 });
const PROFILE = { fullName: 'Jo Reed', birthYear: null, description: null, medicalNote: 'Asthma' };
const SOS_DETAILS = {
  details: { profile: PROFILE, trail: [], bearingDeg: 0, destinationLabel: null },
  isOtherContactOnTheWay: true,
};

const getRouteName = () => navigationRef.getCurrentRoute()?.name;

function renderFollowing(link) {
  return renderApp({
    contacts: [],
    arrange({ contacts, functions }) {
      contacts.followedWalkers.emit([link]);
      functions.handlers.getSosDetails = () => SOS_DETAILS;
      functions.handlers.markAlertSeen = () => ({});
    },
  });
}

describe('opening the app', () => {
  it('during an alert shows Watch Walker', async () => {
    await renderFollowing(JO_IN_SOS);

    expect(getRouteName()).toBe('WatchWalker');
  });

  it('shows Watch Walker when the listener reports the alert late', async () => {
    const { device, services } = await renderFollowing(JO);
    await updateApp(() => device.appLifecycle.setForeground(false), 60_000);
    await updateApp(() => device.appLifecycle.setForeground(true), 3_000);

    await updateApp(() =>
      services.contacts.followedWalkers.emit([
        { ...JO, sos: buildSosSummary({ alertedAt: START_TIME + 30_000 }) },
      ]),
    );

    expect(getRouteName()).toBe('WatchWalker');
  });

  it('during a practice shows the Map', async () => {
    await renderFollowing({ ...JO, sos: buildSosSummary({ isPractice: true }) });

    expect(getRouteName()).toBe('Map');
  });

  it('does not return to Watch Walker after Back', async () => {
    const { services } = await renderFollowing(JO_IN_SOS);
    await pressButton('Back');

    await updateApp(() => services.contacts.followedWalkers.emit([{ ...JO_IN_SOS }]));

    expect(getRouteName()).toBe('Map');
  });
});

describe('Watch Walker in an SOS', () => {
  it('shows the police card with the profile', async () => {
    await renderFollowing(JO_IN_SOS);

    expect(
      screen.getByText(/^Jo Reed raised an alarm .* moving north\. Asthma\./),
    ).toBeOnTheScreen();
  });

  it('says that another contact is on the way', async () => {
    await renderFollowing(JO_IN_SOS);

    expect(screen.getByText('Another contact is on the way')).toBeOnTheScreen();
  });

  it('keeps the profile, and drops the direction, when the server is unreachable', async () => {
    const { services } = await renderFollowing(JO_IN_SOS);

    await updateApp(() => (services.functions.isReachable = false), 10_000);

    expect(screen.getByText(/^Jo Reed raised an alarm .* Helsinki\. Asthma\./)).toBeOnTheScreen();
  });

  it('removes the card when the SOS is resolved', async () => {
    const { services } = await renderFollowing(JO_IN_SOS);

    await updateApp(() => services.contacts.followedWalkers.emit([{ ...JO, sos: RESOLVED_SOS }]));

    expect(screen.queryByText(/Asthma/)).toBeNull();
  });
});

describe('Watch Walker after an SOS', () => {
  async function renderWithPosition(recordedAt) {
    const { services } = await renderFollowing({ ...JO, sos: RESOLVED_SOS });
    await openScreen('WatchWalker', { contactLinkId: JO.id });
    const location = { ...buildFix({ recordedAt }), batteryLevel: null, routePolyline: null };
    await updateApp(() => services.locations.watchedLiveLocation.emit(location));
  }

  it('says "safe" while the position is from the SOS', async () => {
    await renderWithPosition(START_TIME - 70_000);

    expect(screen.getByText('Jo is safe')).toBeOnTheScreen();
  });

  it('stops saying "safe" at a newer position', async () => {
    await renderWithPosition(START_TIME);

    expect(screen.queryByText('Jo is safe')).toBeNull();
    expect(screen.getByText('Jo ended an SOS at 21:59.')).toBeOnTheScreen();
  });
});

it('sends a contact their own test', async () => {
  const { services } = await renderFollowing(JO);
  services.functions.handlers.sendTestAlert = () => ({});
  await openScreen('AlertSetup', { contactLinkId: JO.id, walkerName: 'Jo' });

  await pressButton('Send me a test');

  expect(services.functions.getRequests('sendTestAlert')).toEqual([{ contactLinkId: 'link-jo' }]);
});

describe('the emergency profile', () => {
  async function renderProfile() {
    const app = await renderApp({ contacts: [] });
    await openScreen('EmergencyProfile');
    return app;
  }

  it('saves blank fields as null', async () => {
    const { services } = await renderProfile();
    await fillField('Full name (optional)', ' Alex Reed ');
    await fillField('Year of birth (optional)', '2002');

    await pressButton('Save');

    expect(services.users.emergencyProfile).toEqual({
      fullName: 'Alex Reed',
      birthYear: 2002,
      description: null,
      medicalNote: null,
    });
  });

  it('keeps a field that another phone changed while the form was open', async () => {
    const { users } = (await renderProfile()).services;
    users.emergencyProfile = { ...users.emergencyProfile, medicalNote: 'Has asthma' };
    await fillField('Full name (optional)', 'Alex Reed');

    await pressButton('Save');

    expect(users.emergencyProfile).toMatchObject({
      fullName: 'Alex Reed',
      medicalNote: 'Has asthma',
    });
  });

  it.each(['02', '1899', '2999', 'last'])('refuses the year %s', async (year) => {
    await renderProfile();
    await fillField('Year of birth (optional)', year);

    await pressButton('Save');

    expect(screen.getByText('Enter a year like 1998.')).toBeOnTheScreen();
  });

  it('keeps the text when saving fails', async () => {
    const { services } = await renderProfile();
    await fillField('Medical note (optional)', 'Has asthma');
    services.users.error = new ConnectionError('setDoc timed out');

    await pressButton('Save');

    expect(screen.getByDisplayValue('Has asthma')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
