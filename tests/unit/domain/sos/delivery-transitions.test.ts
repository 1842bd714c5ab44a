import type { DeliveryRecord } from '@domain/schemas/sos-record';
import {
  applyOutcome,
  applySeen,
  createDelivery,
  createResolvedDelivery,
  renewDelivery,
} from '@domain/sos/delivery-transitions';

function buildDelivery(overrides: Partial<DeliveryRecord> = {}): DeliveryRecord {
  const ids = { id: 'delivery-1', userId: 'walker', sosId: 'sos-1', contactLinkId: 'mum' };
  return {
    ...createDelivery({ ...ids, kind: 'alert', alertRound: 1, channel: 'email' }, 0),
    ...overrides,
  };
}

describe('the "resolved" delivery', () => {
  it.each([
    ['a rejection', 1, 'rejected', false],
    ['a timeout', 1, 'timed_out', true],
    ['a crash and then a rejection', 2, 'rejected', true],
  ] as const)(
    'after %s (%i attempts, %s) is created: %s',
    (_description, attempts, outcome, expected) => {
      const alert = applyOutcome(buildDelivery({ attempts }), 'email', outcome, 0);

      expect(createResolvedDelivery(alert, 'delivery-2', 0) !== null).toBe(expected);
    },
  );

  it('is created when only an earlier round arrived', () => {
    const sentAlert = applyOutcome(buildDelivery({ attempts: 1 }), 'email', 'sent', 0);
    const renewedAlert = renewDelivery(sentAlert, buildDelivery({ alertRound: 2 }));

    expect(createResolvedDelivery(renewedAlert, 'delivery-2', 0)).toMatchObject({
      kind: 'resolved',
      state: 'queued',
    });
  });

  it.each([
    ['resolved', null],
    ['alert', 60_000],
  ] as const)('after a day of failures, kind %s has nextAttemptAt %s', (kind, expected) => {
    const delivery = buildDelivery({ kind, attempts: 1, failureCount: 1_439 });

    expect(applyOutcome(delivery, 'email', 'rejected', 0).nextAttemptAt).toBe(expected);
  });
});

describe('a delivery that the contact has seen', () => {
  const seenDelivery = applySeen(buildDelivery({ attempts: 1 }), true, 5);

  it.each(['sent', 'rejected', 'dropped'] as const)(
    'stays viewed after the outcome %s',
    (outcome) => {
      expect(applyOutcome(seenDelivery, 'email', outcome, 10).state).toBe('viewed');
    },
  );

  it('keeps "I\'m on my way" when it is seen again', () => {
    expect(applySeen(seenDelivery, false, 10).acknowledgedAt).toBe(5);
  });

  it('is queued again in a new round, and keeps "I\'m on my way"', () => {
    const sentDelivery = applyOutcome(seenDelivery, 'email', 'sent', 10);

    expect(renewDelivery(sentDelivery, buildDelivery({ alertRound: 2 }))).toMatchObject({
      state: 'queued',
      alertRound: 2,
      acknowledgedAt: 5,
    });
  });
});

it.each([null, 30_000])('keeps seenAt in a new round when nextAttemptAt is %s', (nextAttemptAt) => {
  const seenAlert = applySeen(buildDelivery({ nextAttemptAt }), false, 1_000);

  expect(renewDelivery(seenAlert, buildDelivery({ alertRound: 2 })).seenAt).toBe(1_000);
});
