import { INITIAL_SOS_STATE, type PhoneSosEvent, type SosContext } from '@domain/sos/phone-sos';
import { reduceSos } from '@domain/sos/reduce-sos';
import { getSosStatus } from '@domain/sos/sos-status';
import { trackPress } from '@domain/sos/tracked-sos';

import { buildDelivery, buildSosEvent, CHECK_EVENT, MUM } from '../../../support/sos-builders';

const CONTEXT: SosContext = {
  deviceNow: 0,
  isOnline: true,
  isForeground: true,
  isSessionExpired: false,
  contacts: [MUM],
  queuedCommands: [],
};

function buildPress(id: string, overrides = {}) {
  return {
    id,
    trigger: 'button',
    pressedAt: 0,
    practiceContactLinkIds: null,
    ...overrides,
  } as const;
}

const PRESS = { type: 'pressed', press: buildPress('sos-1') } as const;
const ACTIVATION = { type: 'events_received', events: [buildSosEvent()] } as const;
const CANCEL = { type: 'end_requested', intent: 'cancel' } as const;
const RESOLVE = { type: 'end_requested', intent: 'resolve' } as const;
const TICK = { type: 'context_changed' } as const;

/** Applies each step from a restored, empty state. A context change lasts for the later steps. */
function applySteps(...steps: (PhoneSosEvent | Partial<SosContext>)[]) {
  let context = CONTEXT;
  let transition = { state: { ...INITIAL_SOS_STATE, isRestored: true }, effects: [] };
  for (const step of steps) {
    if ('type' in step) transition = reduceSos(transition.state, step, context);
    else context = { ...context, ...step };
  }
  const commands = transition.effects.flatMap(({ command }) =>
    command ? `${command.kind} ${command.id}` : [],
  );
  return { ...transition, commands, status: getSosStatus(transition.state, context) };
}

describe('a press', () => {
  it('is stored before its start is queued', () => {
    const effectTypes = applySteps(PRESS).effects.map(({ type }) => type);

    expect(effectTypes.slice(-3)).toEqual(['store_sos', 'store_report', 'enqueue_command']);
  });

  it('opens the screen with the countdown', () => {
    expect(applySteps(PRESS)).toMatchObject({
      state: { screenRequestCount: 1 },
      status: { phase: 'countdown', isInProgress: true },
    });
  });

  it('queues its activation after 5 s', () => {
    expect(applySteps(PRESS, { deviceNow: 5_000 }, TICK).commands).toEqual(['activate sos-1']);
  });

  it('does not queue a command that is already queued', () => {
    const queuedCommands = [{ ...PRESS.press, kind: 'start' as const }];

    expect(applySteps(PRESS, { queuedCommands }, TICK).effects).toEqual([]);
  });

  it('does not return to the countdown when the clock is set back', () => {
    const queuedCommands = [{ ...PRESS.press, kind: 'activate' as const }];

    const { status } = applySteps(
      { isOnline: false },
      PRESS,
      { deviceNow: 2_000, queuedCommands },
      TICK,
    );

    expect(status.phase).toBe('unsent');
  });

  it('cancels the unsent practice that it replaces', () => {
    const press = buildPress('practice', { practiceContactLinkIds: [MUM.id] });

    const { commands } = applySteps({ type: 'practice_started', press }, PRESS);

    expect(commands).toEqual(['cancel practice', 'start sos-1']);
  });

  it.each([
    ['voice', ['activate sos-2']],
    ['button', []],
  ])('by %s during an active SOS queues %j', (trigger, expected) => {
    const press = buildPress('sos-2', { trigger });

    expect(applySteps(PRESS, ACTIVATION, { type: 'pressed', press }).commands).toEqual(expected);
  });
});

describe('a press with no response', () => {
  it('is unsent when the phone has been offline since the press', () => {
    const { status } = applySteps({ isOnline: false }, PRESS, { deviceNow: 5_000 }, TICK);

    expect(status).toMatchObject({ phase: 'unsent', progress: [{ status: 'waiting' }] });
  });

  it('is unconfirmed when the phone was online at any time since the press', () => {
    const { status } = applySteps(PRESS, { isOnline: false, deviceNow: 5_000 }, TICK);

    expect(status).toMatchObject({ phase: 'unconfirmed', progress: [{ status: 'unconfirmed' }] });
  });

  it('opens the composer', () => {
    const { effects } = applySteps(PRESS, { deviceNow: 5_000 }, TICK);

    expect(effects).toContainEqual({ type: 'open_composer', phones: ['07700 900123'] });
  });

  it('opens the composer only once', () => {
    const { effects } = applySteps(PRESS, { deviceNow: 5_000 }, TICK, TICK);

    expect(effects.map(({ type }) => type)).not.toContain('open_composer');
  });
});

describe('an end', () => {
  it('revokes the stored press', () => {
    expect(applySteps(PRESS, CANCEL).effects[0]).toMatchObject({
      type: 'store_sos',
      isRevocation: true,
    });
  });

  it('does not revoke the record of an active SOS, which queues nothing', () => {
    expect(applySteps(PRESS, ACTIVATION, RESOLVE).effects[0]).toMatchObject({
      type: 'store_sos',
      isRevocation: false,
    });
  });

  it('revokes a stored resolve when the duress PIN follows it', () => {
    const duress = { type: 'duress_entered', duressId: 'duress-1', isEndRequested: false } as const;

    expect(applySteps(PRESS, ACTIVATION, RESOLVE, duress).effects[0]).toMatchObject({
      type: 'store_sos',
      isRevocation: true,
    });
  });

  it('cancels an unsent repeat alert', () => {
    const repeat = { type: 'alert_repeated', press: buildPress('sos-2') } as const;

    expect(applySteps(PRESS, ACTIVATION, repeat, RESOLVE).commands).toEqual([
      'cancel sos-2',
      'resolve sos-1',
    ]);
  });

  it('is undone when the server activated the SOS first', () => {
    expect(applySteps(PRESS, CANCEL, ACTIVATION).status).toMatchObject({
      phase: 'active',
      cause: 'cancel_too_late',
    });
  });

  it('can be shown again after its screen was dismissed', () => {
    const { status } = applySteps(
      PRESS,
      CANCEL,
      { type: 'screen_dismissed' },
      { type: 'screen_opened' },
    );

    expect(status).toMatchObject({ phase: 'cancelling', isVisible: true });
  });

  it('removes the stored record and report once it is confirmed', () => {
    const events = [buildSosEvent({ state: 'resolved' })];

    expect(
      applySteps(PRESS, ACTIVATION, RESOLVE, { type: 'events_received', events }).effects,
    ).toEqual([
      { type: 'store_sos', sos: null, isRevocation: false },
      { type: 'store_report', report: null },
    ]);
  });
});

describe('a restore', () => {
  it('applies a snapshot that arrived before it', () => {
    const snapshot = { type: 'events_received', events: [buildSosEvent(CHECK_EVENT)] } as const;
    const { state } = reduceSos(INITIAL_SOS_STATE, snapshot, CONTEXT);

    const restored = reduceSos(state, { type: 'restored', sos: null, report: null }, CONTEXT);

    expect(getSosStatus(restored.state, CONTEXT)).toMatchObject({
      phase: 'active',
      cause: 'missed_check',
    });
  });

  it('keeps a press that was made before it', () => {
    const sos = trackPress(buildPress('stored'));

    expect(applySteps(PRESS, { type: 'restored', sos, report: null }).state.sos?.sosId).toBe(
      'sos-1',
    );
  });
});

it('does not show an attempt as under way while offline', () => {
  const deliveries = [buildDelivery({ state: 'queued' })];

  const { status } = applySteps(
    PRESS,
    ACTIVATION,
    { type: 'deliveries_received', deliveries },
    { isOnline: false },
  );

  expect(status.progress).toEqual([{ contact: MUM, status: 'unconfirmed' }]);
});

it('clears the queue and the SOS at sign-out', () => {
  const { state, effects } = applySteps(PRESS, { type: 'signed_out' });

  expect(state.sos).toBeNull();
  expect(effects).toContainEqual({ type: 'clear_queue' });
});
