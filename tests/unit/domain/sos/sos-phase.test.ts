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
    ['unsent', 9_000, { serverState: 'pending' }],
    ['refused', 5_000, { rejection: 'press_refused' }],
    ['active', 1_000, { serverState: 'active' }],
    ['cancelling', 6_000, { intent: 'cancel', serverState: 'pending' }],
    ['cancelled', 6_000, { intent: 'cancel', serverState: 'cancelled' }],
    ['resolving', 6_000, { intent: 'resolve', serverState: 'active' }],
    ['resolved', 6_000, { intent: 'resolve', serverState: 'resolved' }],
    ['resolved', 6_000, { serverState: 'resolved' }],
  ])('is %s %i ms after the press with %j', (expected, elapsedMs, fields) => {
    expect(getSosPhase({ ...pressedSos, ...fields }, elapsedMs, ONLINE)).toBe(expected);
  });

  it('is unsent at 5 s when the phone went offline after the start arrived', () => {
    expect(
      getSosPhase({ ...pressedSos, serverState: 'pending' }, 5_000, { ...ONLINE, isOnline: false }),
    ).toBe('unsent');
  });

  it('ends the countdown when the clock is set back', () => {
    expect(getSosPhase(pressedSos, -3_600_000, ONLINE)).toBe('unsent');
  });
});
