import { hasRealActiveSos } from '@domain/location/watch-status';
import { DAY_MS } from '@domain/time';

import type { Services } from '@/services/create-services';
import { runWhileAuthenticated } from '@/stores/account/session-scope';
import type { CheckStore } from '@/stores/check/check-store';
import type { SosStore } from '@/stores/sos/sos-store';
import { logFailure } from '@/utils/log-failure';

import type { CoreStores } from './core-stores';
import { subscribeToResume } from './device-status-store';

/** Measures the clock offset once a day, and at each resume while a check or an SOS depends on it. */
export function startClockSync(
  { serverClock }: Services,
  stores: CoreStores & { check: CheckStore; sos: SosStore },
): void {
  const { check, contacts, deviceStatus, session, sos } = stores;

  function isTimeCritical(): boolean {
    return (
      check.getState().runningCheck !== null ||
      sos.getState().requiresTracking ||
      (contacts.getState().followedWalkers?.some(hasRealActiveSos) ?? false)
    );
  }

  function synchronizeClock() {
    serverClock.synchronize(isTimeCritical() ? 0 : DAY_MS).catch(logFailure('synchronizeClock'));
  }

  runWhileAuthenticated(session, () => {
    let wasTimeCritical = isTimeCritical();
    function handleChange() {
      if (isTimeCritical() && !wasTimeCritical) synchronizeClock();
      wasTimeCritical = isTimeCritical();
    }

    synchronizeClock();
    const subscriptions = [
      subscribeToResume(deviceStatus, synchronizeClock),
      ...[check, contacts, sos].map((source) => source.subscribe(handleChange)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  });
}
