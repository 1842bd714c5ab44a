import type { AlertDelivery } from '@domain/schemas/sos';
import {
  countReached,
  type DeliveryStatus,
  getAlertProgress,
  getResolutionProgress,
  isAlertUnseen,
  selectRecipients,
} from '@domain/sos/delivery-progress';

import { START_TIME } from '../../../support/builders';
import { buildDelivery, buildSosEvent, MUM, PRIYA } from '../../../support/sos-builders';

const event = buildSosEvent();
const buildProgress = (...statuses: DeliveryStatus[]) =>
  statuses.map((status) => ({ contact: MUM, status }));

describe('getAlertProgress', () => {
  it.each<[DeliveryStatus, Partial<AlertDelivery>]>([
    ['sending', { state: 'queued', attempts: 1 }],
    ['retrying', { state: 'queued', attempts: 2 }],
    ['retrying', { state: 'queued', attempts: 1, failureCount: 1 }],
    ['seen', { state: 'queued', alertRound: 2, seenAt: START_TIME }],
    ['failed', { state: 'failed', nextAttemptAt: START_TIME }],
    ['undelivered', { state: 'failed' }],
    ['unconfirmed', { state: 'failed', timedOutCount: 3 }],
    ['push_sent', { state: 'sent', channel: 'push' }],
    ['email_sent', { state: 'sent', channel: 'email' }],
    ['seen', { state: 'viewed' }],
    ['on_the_way', { state: 'viewed', acknowledgedAt: START_TIME }],
    ['on_the_way', { state: 'queued', alertRound: 2, acknowledgedAt: START_TIME }],
  ])('gives %s for %j', (status, delivery) => {
    expect(getAlertProgress('active', [MUM], [buildDelivery(delivery)], event)).toEqual([
      { contact: MUM, status },
    ]);
  });

  it('gives waiting while the SOS is unsent', () => {
    expect(getAlertProgress('unsent', [MUM], [], null)[0]?.status).toBe('waiting');
  });

  it('gives sending until the deliveries have loaded', () => {
    expect(getAlertProgress('active', [MUM], [], event)[0]?.status).toBe('sending');
  });

  it('gives not_alerted for a contact who has no delivery when others do', () => {
    expect(getAlertProgress('active', [PRIYA], [buildDelivery()], event)[0]?.status).toBe(
      'not_alerted',
    );
  });

  it('gives not_alerted for a first contact who was added after the alert', () => {
    const contact = { ...MUM, createdAt: START_TIME + 1 };
    expect(getAlertProgress('active', [contact], [], event)[0]?.status).toBe('not_alerted');
  });
});

describe('the next reminder', () => {
  const remindingEvent = buildSosEvent({ nextReminderAt: START_TIME + 120_000 });
  const priyaOnTheWay = buildDelivery({ contactLinkId: PRIYA.id, acknowledgedAt: START_TIME });

  it('is given for a sent alert that is unseen', () => {
    expect(getAlertProgress('active', [MUM], [buildDelivery()], remindingEvent)).toEqual([
      { contact: MUM, status: 'email_sent', nextEmailAt: START_TIME + 120_000 },
    ]);
  });

  it.each([
    ['the contact has seen it', MUM, [buildDelivery({ seenAt: START_TIME })]],
    ['the contact has declined', { ...MUM, status: 'declined' as const }, [buildDelivery()]],
    ['another contact is on the way', MUM, [buildDelivery(), priyaOnTheWay]],
    ['the SOS is past the daily limit', MUM, [buildDelivery({ hasReminders: false })]],
  ])('is not given when %s', (_description, contact, deliveries) => {
    const [progress] = getAlertProgress('active', [contact], deliveries, remindingEvent);

    expect(progress.nextEmailAt).toBeUndefined();
  });
});

describe('getResolutionProgress', () => {
  it('does not count a sent alert as a sent resolution', () => {
    const deliveries = [buildDelivery(), buildDelivery({ kind: 'resolved', state: 'queued' })];
    expect(getResolutionProgress([MUM], deliveries)).toEqual([{ contact: MUM, status: 'sending' }]);
  });

  it('excludes a contact who gets no resolution message', () => {
    expect(getResolutionProgress([MUM], [buildDelivery()])).toEqual([]);
  });
});

describe('countReached', () => {
  it('counts accepted and seen messages', () => {
    expect(countReached(buildProgress('push_sent', 'email_sent', 'seen', 'on_the_way'))).toBe(4);
  });

  it('counts nothing that a channel has not accepted', () => {
    expect(
      countReached(buildProgress('waiting', 'sending', 'retrying', 'failed', 'not_alerted')),
    ).toBe(0);
  });
});

describe('isAlertUnseen', () => {
  it.each<[boolean, number, DeliveryStatus[]]>([
    [false, 59_999, ['email_sent']],
    [true, 60_000, ['email_sent', 'failed']],
    [false, 60_000, ['email_sent', 'seen']],
    [false, 60_000, ['on_the_way']],
    [false, 60_000, []],
  ])('is %s after %i ms with %j', (expected, elapsedMs, statuses) => {
    expect(isAlertUnseen(buildProgress(...statuses), event, START_TIME + elapsedMs)).toBe(expected);
  });
});

it('selects only the picked contacts for a practice', () => {
  expect(selectRecipients({ practiceContactLinkIds: [PRIYA.id] }, [MUM, PRIYA])).toEqual([PRIYA]);
});
