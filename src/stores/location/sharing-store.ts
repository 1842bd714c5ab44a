import { createStore, type StoreApi } from 'zustand/vanilla';

import { isPingDue, selectPingContext } from '@domain/location/ping-policy';
import { RefusalError } from '@domain/refusal';
import type { LocationFix, PingContext } from '@domain/schemas/location';
import { MINUTE_MS, SECOND_MS } from '@domain/time';

import type { Services } from '@/services/create-services';
import { selectIsOtherPhonePublishing } from '@/stores/account/session-selectors';
import type { CheckStore } from '@/stores/check/check-store';
import type { CoreStores } from '@/stores/core-stores';
import type { WalkStore } from '@/stores/route/walk-store';
import type { SosStore } from '@/stores/sos/sos-store';
import { logFailure } from '@/utils/log-failure';

import { createBackgroundUpdates } from './background-updates';
import { createLocationDeviceClaims } from './location-device-claims';

export interface SharingState {
  /** Why this phone's position is needed, or null when it is not. */
  context: PingContext | null;
  /** The `recordedAt` of the newest position that the server has confirmed. */
  confirmedFixAt: number | null;
  /** Resolves when the latest ping has been confirmed or has timed out. */
  waitForPing(): Promise<void>;
  /** Makes this phone publish the position in place of the account's other phone. */
  switchToThisPhone(): Promise<void>;
}

export type SharingStore = StoreApi<SharingState>;

/**
 * How long nothing must need the position before tracking stops. It covers the moment between a
 * check's expiry and its SOS arriving, because Android cannot restart tracking from the background.
 */
const STOP_DELAY_MS = 15 * SECOND_MS;

export function createSharingStore(
  services: Services,
  stores: CoreStores & { check: CheckStore; sos: SosStore; walk: WalkStore },
): SharingStore {
  const { device, locations, serverClock } = services;
  const backgroundUpdates = createBackgroundUpdates(services, stores);
  const claims = createLocationDeviceClaims(services, stores);
  let lastPing: { fix: LocationFix; context: PingContext; routePolyline: string | null } | null =
    null;
  let pendingPing = Promise.resolve();
  let idleSince: number | null = null;
  let isStopped = false;

  const store = createStore<SharingState>(() => ({
    context: null,
    confirmedFixAt: null,
    waitForPing: () => pendingPing,
    switchToThisPhone: claims.replaceOtherPhone,
  }));

  async function sendPing(
    userId: string,
    fix: LocationFix,
    context: PingContext,
    routePolyline: string | null,
  ) {
    const batteryLevel = await device.battery.getLevel().catch(() => null);
    const deviceId = stores.session.getState().deviceId ?? undefined;
    await Promise.all([
      locations.addPing({ ...fix, userId, context }),
      locations.setLiveLocation(userId, { ...fix, batteryLevel, routePolyline, deviceId }),
    ]);
    if (lastPing) store.setState({ confirmedFixAt: fix.recordedAt });
  }

  function handlePingFailure(error: unknown) {
    logFailure('Sending a ping')(error);
    // The rules refuse a position that is older than the stored one, as after the clock is set back.
    if (error instanceof RefusalError)
      serverClock.synchronize(MINUTE_MS).catch(logFailure('Clock synchronisation'));
  }

  function sendPingIfDue(userId: string, context: PingContext) {
    const { fix } = stores.position.getState();
    const { routePolyline } = stores.walk.getState();
    if (!fix) return;
    const isUnchanged = lastPing?.context === context && lastPing.routePolyline === routePolyline;
    if (lastPing && isUnchanged && !isPingDue(lastPing.fix, fix, context)) return;
    lastPing = { fix, context, routePolyline };
    pendingPing = sendPing(userId, fix, context, routePolyline).catch(handlePingFailure);
  }

  function stopSharing() {
    isStopped = true;
    lastPing = null;
    backgroundUpdates.setNeeded(false);
    store.setState({ context: null, confirmedFixAt: null });
  }

  function stopSharingIfIdle(userId: string) {
    idleSince ??= device.clock.now();
    if (isStopped || device.clock.now() - idleSince < STOP_DELAY_MS) return;
    // Only a phone that was publishing deletes the position: another may be in an SOS.
    if (lastPing)
      locations.deleteLiveLocation(userId).catch(logFailure('Deleting the live location'));
    stopSharing();
  }

  function updateSharing() {
    const { session, status } = stores.session.getState();
    if (status === 'restoring') return;
    if (!session || status !== 'authenticated') {
      if (!isStopped) stopSharing();
      return;
    }
    const isPublishing = !selectIsOtherPhonePublishing(stores.session.getState());
    if (!isPublishing && lastPing) {
      lastPing = null;
      store.setState({ confirmedFixAt: null });
    }
    const hasWatchers = stores.contacts.getState().contacts?.some((link) => link.canWatch) ?? false;
    // Every phone tracks during an SOS or a check. The one that starts it is named a moment later,
    // and by then it may be in the background, where Android cannot start tracking.
    const context = selectPingContext({
      isSosInProgress: stores.sos.getState().isInProgress,
      isCheckRunning: stores.check.getState().runningCheck !== null,
      hasWatchers: hasWatchers && isPublishing,
      isFollowingRoute: stores.walk.getState().routePolyline !== null,
    });
    if (context !== store.getState().context) store.setState({ context });
    if (!isPublishing || context === 'share' || context === 'route') claims.claimIfInForeground();
    if (!context) return stopSharingIfIdle(session.user.id);

    idleSince = null;
    isStopped = false;
    backgroundUpdates.setNeeded(true);
    if (isPublishing) sendPingIfDue(session.user.id, context);
  }

  const { check, contacts, deviceStatus, position, session, sos, walk } = stores;
  for (const source of [check, contacts, deviceStatus, position, session, sos, walk])
    source.subscribe(updateSharing);
  return store;
}
