import { applyRefusal, isCommandBlocked } from '@domain/sos/sos-commands';
import { addPress, applyEvents, trackPress } from '@domain/sos/tracked-sos';

import { buildSosEvent } from '../../../support/sos-builders';

const PRESS = {
  id: 'press-1',
  trigger: 'button',
  pressedAt: 0,
  practiceContactLinkIds: null,
} as const;
const REAL_EVENT = buildSosEvent({ id: 'real' });

describe('applyEvents', () => {
  it('tracks a real SOS in preference to a practice', () => {
    const practice = buildSosEvent({ id: 'practice', practiceContactLinkIds: ['link-mum'] });

    expect(applyEvents(null, [practice, REAL_EVENT])?.sosId).toBe('real');
  });

  it('discards an unsent practice press when a real SOS is active', () => {
    const practice = trackPress({ ...PRESS, practiceContactLinkIds: ['link-mum'] });

    expect(applyEvents(practice, [REAL_EVENT])).toMatchObject({
      sosId: 'real',
      unconfirmedPress: null,
    });
  });
});

it('discards a refused repeat alert without marking the active SOS as refused', () => {
  const sos = addPress(applyEvents(null, [REAL_EVENT])!, PRESS);

  expect(applyRefusal(sos, { ...PRESS, kind: 'activate' }, 'not_found')).toMatchObject({
    serverState: 'active',
    unconfirmedPress: null,
    rejection: null,
  });
});

it('blocks a resolve while a duress report is queued', () => {
  const resolve = { id: 'real', kind: 'resolve', lastTriggerId: 'real' } as const;

  expect(isCommandBlocked(resolve, [{ id: 'duress-1', kind: 'duress', ending: null }])).toBe(true);
});
