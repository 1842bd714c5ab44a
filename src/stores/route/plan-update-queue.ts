import type { PlanUpdate } from '@domain/navigation/walk-events';

import type { Services } from '@/services/create-services';
import { createStoredPlanUpdates } from '@/storage/route/stored-walk';
import { runWhileAuthenticated, runWhileSignedIn } from '@/stores/account/session-scope';
import type { CoreStores } from '@/stores/core-stores';
import { subscribeToResume } from '@/stores/device-status-store';
import { isConnectionFailure } from '@/utils/connection-error';
import { logFailure } from '@/utils/log-failure';

/** Stores each change to a route plan until it is acknowledged, because Firestore's queue is in memory. */
export function createPlanUpdateQueue(
  { device, routeProvider }: Services,
  stores: Pick<CoreStores, 'deviceStatus' | 'session'>,
) {
  const stored = createStoredPlanUpdates(device.storage);
  const updateByPlanId = new Map<string, PlanUpdate>();
  let restoration = Promise.resolve();

  async function restoreUpdates() {
    for (const [planId, update] of Object.entries((await stored.load()) ?? {}))
      updateByPlanId.set(planId, { ...update, ...updateByPlanId.get(planId) });
  }

  async function saveUpdates() {
    await restoration;
    if (updateByPlanId.size === 0) return stored.remove();
    return stored.save(Object.fromEntries(updateByPlanId));
  }

  async function sendUpdate(planId: string, update: PlanUpdate) {
    try {
      await routeProvider.updatePlan(planId, update);
    } catch (error) {
      if (isConnectionFailure(error)) return;
      // A refusal is final: the plan has been deleted.
      logFailure('updatePlan')(error);
    }
    if (updateByPlanId.get(planId) !== update) return;
    updateByPlanId.delete(planId);
    await saveUpdates().catch(logFailure('storePlanUpdates'));
  }

  async function sendUpdates() {
    await restoration;
    for (const [planId, update] of updateByPlanId) void sendUpdate(planId, update);
  }

  runWhileSignedIn(stores.session, () => {
    restoration = restoreUpdates();
    return () => updateByPlanId.clear();
  });
  runWhileAuthenticated(stores.session, () => {
    void sendUpdates();
    return subscribeToResume(stores.deviceStatus, sendUpdates);
  });

  return {
    enqueueUpdate(planId: string, change: PlanUpdate) {
      const update = { ...updateByPlanId.get(planId), ...change };
      updateByPlanId.set(planId, update);
      saveUpdates().catch(logFailure('storePlanUpdates'));
      void sendUpdate(planId, update);
    },
  };
}
