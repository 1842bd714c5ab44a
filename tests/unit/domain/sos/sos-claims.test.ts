import { selectAlertClaim, selectSharingClaim } from '@domain/sos/sos-claims';
import { MINUTE_MS } from '@domain/time';

import { START_TIME } from '../../../support/builders';
import { buildSosEvent, MUM } from '../../../support/sos-builders';

const FACTS = {
  isOnline: true,
  isSessionExpired: false,
  isOtherPhonePublishing: false,
  hasFix: true,
  confirmedFixAt: START_TIME,
};

it.each([
  ['live', [MUM], {}],
  ['no_contacts', [], {}],
  ['session_expired', [MUM], { isSessionExpired: true }],
  ['other_phone', [MUM], { isOtherPhonePublishing: true }],
  ['offline', [MUM], { isOnline: false }],
  ['not_shared', [{ ...MUM, status: 'invited' }], {}],
  ['connecting', [MUM], { confirmedFixAt: null }],
])('claims that sharing is %s', (state, recipients, inputs) => {
  expect(selectSharingClaim({ recipients }, { ...FACTS, ...inputs }, START_TIME).state).toBe(state);
});

it.each([
  ['unseen', true],
  ['unknown', false],
])('claims that a minute-old alert is %s when isOnline is %s', (state, isOnline) => {
  const status = { progress: [{ contact: MUM, status: 'email_sent' }], event: buildSosEvent() };
  expect(selectAlertClaim(status, isOnline, START_TIME + MINUTE_MS)).toEqual({ state });
});
