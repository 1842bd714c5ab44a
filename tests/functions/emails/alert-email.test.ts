import { createPendingSos, requestAlert } from '@domain/sos/event-transitions';

import { buildAlertEmail } from '../../../functions/emails/alert-email';
import { buildContactLink, buildUser, START_TIME } from '../../support/builders';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

/** START_TIME is 22:00 in the town's time zone. */
function buildEmail(eventFields = {}, linkFields = {}, isReminder = false) {
  const pendingEvent = createPendingSos({
    id: 'sos-1',
    userId: 'walker',
    trigger: 'button',
    startedAt: START_TIME,
  });
  const position = {
    lastLat: 60.168,
    lastLon: 24.945,
    lastAccuracyM: 8.2,
    lastFixAt: START_TIME - 60_000,
  };
  const event = { ...requestAlert(pendingEvent, START_TIME), ...position, ...eventFields };
  const place = { precision: 'place', preposition: 'near', name: '12 Bridge Street' } as const;
  const describePosition = () => ({ ...place, townName: 'Millford' });
  const town = { ...server.dependencies.town, describePosition };
  return buildAlertEmail(
    { ...server.dependencies, town },
    buildUser(),
    buildContactLink(linkFields),
    event,
    isReminder,
  );
}

it('says who, why, when, where and what to do', async () => {
  const { text } = await buildEmail({ lastTrigger: 'check', note: 'Green coat.' });

  expect(text.replace(/#\w{40}/, '#TOKEN').split('\n\n')).toEqual([
    'Alex needs help\nMissed a security check at 22:00',
    'Near 12 Bridge Street\nPosition from 21:59, accurate to 8 m (60.16800, 24.94500)',
    '“Green coat.”',
    'See where Alex is:\nhttps://pages.example.test/pages/contact/#TOKEN',
    'Or open the Waylight app:\nwaylight://watch/link-mum',
    'What to do\n1. Call Alex on 07700 900456.\n2. No answer? Call 112 and read them the words below.',
    'Read this to 112\nAlex missed a safety check-in at 22:00. At 21:59 they were near 12 Bridge Street, Millford. Their number is 07700 900456.',
    'Waylight has not called the police. You’re getting this because Alex named you as a contact.',
  ]);
});

it('carries no link from the note', async () => {
  const { text, html } = await buildEmail({ note: 'Claim at https://prize.example' });

  expect(text).toContain('“Claim at [link removed]”');
  expect(html).not.toContain('prize.example');
});

it.each([
  [15 * 60_000, 'Position from 21:45 (15 minutes old)'],
  [23 * 3_600_000, 'Position from 23:00 on 14 January (23 hours old)'],
])('gives the age of a position that is %i ms old', async (ageMs, expectedText) => {
  expect((await buildEmail({ lastFixAt: START_TIME - ageMs })).text).toContain(expectedText);
});

it('tells the contact to pass on the time of a stale position', async () => {
  expect((await buildEmail({ lastFixAt: START_TIME - 15 * 60_000 })).text).toContain(
    'At 21:45 they were near 12 Bridge Street',
  );
});

it('says when the location is unavailable', async () => {
  const { text } = await buildEmail({
    lastLat: null,
    lastLon: null,
    lastAccuracyM: null,
    lastFixAt: null,
  });

  expect(text).toContain('Location unavailable');
});

it.each([
  ['invited', true],
  ['accepted', false],
  ['declined', false],
])('for a contact who is %s, repeats the invitation: %s', async (status, isExpected) => {
  expect((await buildEmail({}, { status })).text.includes('Accept Alex’s invitation')).toBe(
    isExpected,
  );
});

it('has a different subject for a repeated alert', async () => {
  expect((await buildEmail({ alertRound: 2 })).subject).toBe('SOS: Alex still needs help');
});

it('says in a reminder that no one is on the way', async () => {
  const { subject, text } = await buildEmail({}, {}, true);

  expect(subject).toBe('SOS: Alex still needs help');
  expect(text).toContain('No one has said they’re on the way.');
});

it('has no link to the app for a contact without it', async () => {
  expect((await buildEmail({}, { contactUserId: null })).text).not.toContain('waylight://');
});

it('marks a practice as a test and gives no position', async () => {
  const { subject, text } = await buildEmail({ practiceContactLinkIds: ['link-mum'] });

  expect(subject).toBe('Test: Alex is practising an SOS');
  expect(text).not.toMatch(/needs help|Bridge Street|60\.168/);
});
