import {
  applyExtension,
  applyMove,
  createEndedCheck,
  createRunningCheck,
} from '@domain/check/check-transitions';
import { RefusalError } from '@domain/refusal';

import { readRunningCheck } from '../common/check-documents';
import type { CallableHandler } from '../common/define-callable';
import { switchLocationDevice } from '../location/location-device';
import { runCheckTransaction } from './check-transaction';

export const startCheck: CallableHandler<'startCheck'> = async (
  dependencies,
  { user },
  { checkId, deadline, note, isArrivalCheck, deviceId },
) => {
  const { firestore, clock } = dependencies;
  const details = { id: checkId, userId: user.id, note: note || null, isArrivalCheck };

  const check = await runCheckTransaction(
    dependencies,
    { userId: user.id, checkId },
    async (running, transaction) =>
      running ??
      (await readRunningCheck(firestore, transaction, user.id)) ??
      createRunningCheck(details, deadline, clock.now()),
  );
  if (check.id === checkId && check.state === 'running')
    await switchLocationDevice(firestore, user, deviceId, { reason: 'check_started' });
  return { check };
};

function createEndHandler(
  state: 'confirmed' | 'cancelled',
): CallableHandler<'confirmCheck' | 'cancelCheck'> {
  return async (dependencies, { user }, { checkId }) => {
    const check = await runCheckTransaction(
      dependencies,
      { userId: user.id, checkId },
      (running) =>
        running
          ? { ...running, state }
          : createEndedCheck({ id: checkId, userId: user.id, state }, dependencies.clock.now()),
    );
    return { check };
  };
}

export const confirmCheck = createEndHandler('confirmed');
export const cancelCheck = createEndHandler('cancelled');

export const extendCheck: CallableHandler<'extendCheck'> = async (
  dependencies,
  { user },
  { checkId, extensionId },
) => {
  const check = await runCheckTransaction(dependencies, { userId: user.id, checkId }, (running) => {
    if (!running) throw new RefusalError('not_found', `checkId ${checkId} does not exist`);
    return applyExtension(running, extensionId);
  });
  return { check };
};

export const moveCheckDeadline: CallableHandler<'moveCheckDeadline'> = async (
  dependencies,
  { user },
  { checkId, move },
) => {
  const check = await runCheckTransaction(dependencies, { userId: user.id, checkId }, (running) => {
    if (!running) throw new RefusalError('not_found', `checkId ${checkId} does not exist`);
    return applyMove(running, move, dependencies.clock.now());
  });
  return { check };
};

export const getServerTime: CallableHandler<'getServerTime', unknown> = async ({ clock }) => ({
  serverTime: clock.now(),
});
