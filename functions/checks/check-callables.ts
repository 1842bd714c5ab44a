import {
  applyExtension,
  createEndedCheck,
  createRunningCheck,
} from '@domain/check/check-transitions';
import { RefusalError } from '@domain/refusal';
import { securityCheckSchema } from '@domain/schemas/check';
import { COLLECTIONS } from '@domain/schemas/collections';

import type { CallableHandler } from '../common/define-callable';
import { parseDocuments } from '../common/documents';
import { runCheckTransaction } from './check-transaction';

export const startCheck: CallableHandler<'startCheck'> = async (
  dependencies,
  { user },
  { checkId, deadline, note, isArrivalCheck },
) => {
  const { firestore, clock } = dependencies;
  const runningChecksQuery = firestore
    .collection(COLLECTIONS.securityChecks)
    .where('userId', '==', user.id)
    .where('state', '==', 'running');
  const details = { id: checkId, userId: user.id, note: note || null, isArrivalCheck };

  const check = await runCheckTransaction(
    dependencies,
    { userId: user.id, checkId },
    async (running, transaction) => {
      if (running) return running;
      const snapshot = await transaction.get(runningChecksQuery);
      const [otherCheck] = parseDocuments(securityCheckSchema, snapshot);
      return otherCheck ?? createRunningCheck(details, deadline, clock.now());
    },
  );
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

export const getServerTime: CallableHandler<'getServerTime', unknown> = async ({ clock }) => ({
  serverTime: clock.now(),
});
