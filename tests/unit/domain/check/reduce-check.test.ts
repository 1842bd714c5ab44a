import { type CheckContext, getCheckStatus } from '@domain/check/check-status';
import { INITIAL_CHECK_STATE } from '@domain/check/phone-check';
import { reduceCheck } from '@domain/check/reduce-check';

import { buildCheck, START_TIME } from '../../../support/builders';

const check = buildCheck();
const RUNNING_STATE = { ...INITIAL_CHECK_STATE, isRestored: true, latestCheck: check };
const SUBMISSION = { type: 'command_submitted', commandId: 'command-1', deviceNow: 0 } as const;

describe('reduceCheck', () => {
  it('stores a new check', () => {
    const { effects } = reduceCheck(INITIAL_CHECK_STATE, { type: 'check_received', check });

    expect(effects).toEqual([{ type: 'store_check', check }]);
  });

  it('ignores a running report of a check that has ended', () => {
    const state = { ...RUNNING_STATE, latestCheck: buildCheck({ state: 'confirmed' }) };

    expect(reduceCheck(state, { type: 'check_received', check })).toEqual({ state, effects: [] });
  });

  it('gives an outcome for the check that was running', () => {
    const event = { type: 'check_received', check: buildCheck({ state: 'expired' }) } as const;

    expect(reduceCheck(RUNNING_STATE, event).state.outcome).toBe('expired');
  });

  it('gives no outcome for a check that ended before the launch', () => {
    const event = {
      type: 'restored',
      check: buildCheck({ state: 'confirmed' }),
      monitor: null,
    } as const;

    expect(reduceCheck(INITIAL_CHECK_STATE, event).state.outcome).toBeNull();
  });

  it('queues an extension under the id of the command', () => {
    expect(reduceCheck(RUNNING_STATE, { ...SUBMISSION, action: 'extend' }).effects).toEqual([
      {
        type: 'enqueue_command',
        command: { id: 'check-1', action: 'extend', extensionId: 'command-1' },
      },
    ]);
  });

  it('queues nothing when no check is running', () => {
    expect(reduceCheck(INITIAL_CHECK_STATE, { ...SUBMISSION, action: 'confirm' }).effects).toEqual(
      [],
    );
  });

  it('cancels a start that got no response', () => {
    const event = { type: 'start_unconfirmed', checkId: 'check-2' } as const;

    expect(reduceCheck(INITIAL_CHECK_STATE, event).effects).toEqual([
      { type: 'enqueue_command', command: { id: 'check-2', action: 'cancel' } },
    ]);
  });

  it('records the SOS that a late command could not prevent', () => {
    const expiredCheck = buildCheck({ state: 'expired', sosId: 'sos-1' });

    const { state } = reduceCheck(RUNNING_STATE, {
      type: 'response_received',
      check: expiredCheck,
    });

    expect(state.lateCommandSosId).toBe('sos-1');
  });

  it('clears the queue and the check at sign-out', () => {
    expect(reduceCheck(RUNNING_STATE, { type: 'signed_out' })).toEqual({
      state: INITIAL_CHECK_STATE,
      effects: [{ type: 'clear_queue' }],
    });
  });
});

describe('getCheckStatus', () => {
  const context: CheckContext = {
    deviceNow: 0,
    serverNow: START_TIME,
    isOnline: true,
    isSessionExpired: false,
    isAccountDeleted: false,
    queuedCommands: [{ id: 'check-1', action: 'confirm' }],
  };

  it.each<[boolean, Partial<CheckContext>]>([
    [false, { deviceNow: 3_999 }],
    [true, { deviceNow: 4_000 }],
    [true, { deviceNow: -3_600_000 }],
    [true, { isOnline: false }],
    [true, { isSessionExpired: true }],
  ])('gives isCommandUnsent %s for %j', (expected, changes) => {
    const state = { ...RUNNING_STATE, submittedAt: 0 };

    expect(getCheckStatus(state, { ...context, ...changes }).isCommandUnsent).toBe(expected);
  });

  it('is in progress while the cancel of an unconfirmed start is queued', () => {
    expect(getCheckStatus(INITIAL_CHECK_STATE, context)).toMatchObject({
      runningCheck: null,
      isStartCancellationPending: true,
      isInProgress: true,
    });
  });
});
