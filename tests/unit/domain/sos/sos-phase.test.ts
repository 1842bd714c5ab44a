import { getSosPhase, type SosPhase } from '@domain/sos/sos-phase';
import { type TrackedSos, trackPress } from '@domain/sos/tracked-sos';

const pressedSos = trackPress({
  id: 'a',
  trigger: 'button',
  pressedAt: 0,
  practiceContactLinkIds: null,
});

const ONLINE = { isOnline: true, isSessionExpired: false };

describe('getSosPhase', () => {
  it.each<[SosPhase, number, Partial<TrackedSos>]>([
    ['countdown', 0, {}],
    ['countdown', 4_999, { serverState: 'pending' }],
    ['countdown', 4_999, { rejection: 'press_refused' }],
    ['unsent', 5_000, {}],
    ['sending', 5_000, { serverState: 'pending' }],
    ['unconfirmed', 9_000, { serverState: 'pending' }],
    ['unconfirmed', 5_000, { firstSentAt: 0 }],
    ['sending', 63_999, { firstSentAt: 60_000 }],
    ['unconfirmed', 64_000, { firstSentAt: 60_000 }],
    ['refused', 5_000, { rejection: 'press_refused' }],
    ['unconfirmed', 5_000, { serverState: 'pending', rejection: 'press_refused' }],
    ['active', 1_000, { serverState: 'active' }],
    ['cancelling', 6_000, { intent: 'cancel', serverState: 'pending' }],
    ['cancelled', 6_000, { intent: 'cancel', serverState: 'cancelled' }],
    ['resolving', 6_000, { intent: 'resolve', serverState: 'active' }],
    ['resolved', 6_000, { intent: 'resolve', serverState: 'resolved' }],
    ['resolved', 6_000, { serverState: 'resolved' }],
  ])('is %s %i ms after the press with %j', (expected, elapsedMs, fields) => {
    expect(getSosPhase({ ...pressedSos, ...fields }, { ...ONLINE, deviceNow: elapsedMs })).toBe(
      expected,
    );
  });

  it('is unconfirmed at 5 s when the phone went offline after the start arrived', () => {
    expect(
      getSosPhase(
        { ...pressedSos, serverState: 'pending' },
        { ...ONLINE, deviceNow: 5_000, isOnline: false },
      ),
    ).toBe('unconfirmed');
  });

  it('ends the countdown when the clock is set back', () => {
    expect(getSosPhase(pressedSos, { ...ONLINE, deviceNow: -3_600_000 })).toBe('unsent');
  });
});
