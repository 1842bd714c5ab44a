import { assessReadiness } from '@domain/account/readiness';

import { buildContactLink } from '../../../support/builders';

const LOCATION = {
  foreground: 'granted',
  background: 'granted',
  isPrecise: true,
  isServiceEnabled: true,
};
const READY_INPUT = {
  location: LOCATION,
  hasNotificationPermission: true,
  contacts: [buildContactLink()],
  isEmailVerified: true,
  voice: null,
};

it('finds no problem when everything is set up', () => {
  expect(assessReadiness(READY_INPUT)).toMatchObject({ readyCount: 5, firstFailure: null });
});

it.each([
  ['location_switched_off', { location: { ...LOCATION, isServiceEnabled: false } }],
  ['location_approximate', { location: { ...LOCATION, isPrecise: false } }],
  ['background_denied', { location: { ...LOCATION, background: 'blocked' } }],
  ['notifications_denied', { hasNotificationPermission: false }],
  ['no_contacts', { contacts: [] }],
  [
    'no_accepted_contact',
    {
      contacts: [buildContactLink({ status: 'invited' }), buildContactLink({ status: 'declined' })],
    },
  ],
  ['no_reachable_contact', { contacts: [buildContactLink({ emailProblem: 'unknown_address' })] }],
  ['email_unverified', { isEmailVerified: false }],
])('finds %s', (firstFailure, changes) => {
  expect(assessReadiness({ ...READY_INPUT, ...changes })).toMatchObject({
    readyCount: 4,
    firstFailure,
  });
});

it('does not count background location without foreground location', () => {
  const location = { ...LOCATION, foreground: 'denied' };

  expect(assessReadiness({ ...READY_INPUT, location })).toMatchObject({
    readyCount: 3,
    firstFailure: 'location_denied',
  });
});

it.each([
  [null, 6, { hasPermission: true, isAvailable: true }],
  ['microphone_denied', 5, { hasPermission: false, isAvailable: true }],
  ['voice_unavailable', 5, { hasPermission: true, isAvailable: false }],
])(
  'with Voice SOS on, finds %s and counts %i items as ready',
  (firstFailure, readyCount, voice) => {
    expect(assessReadiness({ ...READY_INPUT, voice })).toMatchObject({ firstFailure, readyCount });
  },
);
