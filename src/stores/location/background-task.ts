import type { LocationFix } from '@domain/schemas/location';

import type { Stores } from '@/stores/create-stores';

/**
 * Handles fixes from the background location task. The system may suspend the app once this
 * resolves, so it waits for the ping and for queued SOS, check and walk commands.
 */
export async function handleBackgroundFixes(stores: Stores, fixes: LocationFix[]): Promise<void> {
  await stores.session.getState().waitForRestore();
  const permissions = stores.permissions.getState();
  if (!permissions.isLoaded) await permissions.refresh();

  stores.position.getState().receiveFixes(fixes);
  await Promise.all(
    [stores.sos, stores.check, stores.followedWalk].map((store) => store.getState().flush()),
  );
  await stores.sharing.getState().waitForPing();
}
