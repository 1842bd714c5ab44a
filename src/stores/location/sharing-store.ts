import { createStore, type StoreApi } from 'zustand/vanilla';

import { isFollowingWalk } from '@domain/followed-walk/walk-transitions';
import { calculateSharingPlan, type SharingInputs } from '@domain/location/sharing-plan';
import type { PingContext } from '@domain/schemas/location';

import type { Services } from '@/services/create-services';
import {
  selectAuthenticatedUserId,
  selectIsOtherPhonePublishing,
} from '@/stores/account/session-selectors';
import type { CheckStore } from '@/stores/check/check-store';
import type { CoreStores } from '@/stores/core-stores';
import { canLocate, canLocateInBackground } from '@/stores/permissions-store';
import type { PinStore } from '@/stores/pin/pin-store';
import {
  type FollowedWalkStore,
  selectHasConfirmedFollower,
  selectIsEndUnsent,
} from '@/stores/route/followed-walk-store';
import type { WalkStore } from '@/stores/route/walk-store';
import type { SosStore } from '@/stores/sos/sos-store';

import { createBackgroundUpdates } from './background-updates';
import { createIdleDelay } from './idle-delay';
import { createLocationDeviceClaims } from './location-device-claims';
import { createLocationPublisher, type PublishingDevice } from './location-publisher';

interface SharingState {
  /** Why the server needs this phone's position, or null when it does not. It omits a concealed SOS. */
  context: PingContext | null;
  /** The `recordedAt` of the newest position that the server has confirmed. */
  confirmedFixAt: number | null;
  /** Resolves when the latest ping has been confirmed or has timed out. */
  waitForPing(): Promise<void>;
  /** Makes this phone publish the position in place of the account's other phone. */
  switchToThisPhone(): Promise<void>;
}

export type SharingStore = StoreApi<SharingState>;

/** Applies `calculateSharingPlan` whenever one of its inputs, or the position, changes. */
export function createSharingStore(
  services: Services,
  stores: CoreStores & {
    check: CheckStore;
    followedWalk: FollowedWalkStore;
    pin: PinStore;
    sos: SosStore;
    walk: WalkStore;
  },
): SharingStore {
  const { check, contacts, deviceStatus, permissions, position, session, sos, walk } = stores;
  const setFixInterval = createBackgroundUpdates(services, deviceStatus);
  const claims = createLocationDeviceClaims(services, stores);
  const publisher = createLocationPublisher(services, deviceStatus, (confirmedFixAt) =>
    store.setState({ confirmedFixAt }),
  );
  const stopDelay = createIdleDelay(services.device.clock, updateSharing);
  const deletionDelay = createIdleDelay(services.device.clock, updateSharing);

  const store: SharingStore = createStore<SharingState>(() => ({
    context: null,
    confirmedFixAt: null,
    waitForPing: publisher.waitForWrites,
    async switchToThisPhone() {
      if (await stores.pin.getState().authorize('sharing')) await claims.replaceOtherPhone();
    },
  }));

  function readInputs(): SharingInputs {
    const followedWalk = stores.followedWalk.getState();
    // A follower's link keeps `canWatch` until the server learns that the walk has ended.
    const hasOtherWatcher = (contacts.getState().contacts ?? []).some(
      (link) => link.canWatch && (link.shareLocation || !isFollowingWalk(link)),
    );
    return {
      isSosInProgress: sos.getState().requiresTracking,
      isCheckInProgress: check.getState().isInProgress,
      isFollowingRoute: walk.getState().routePolyline !== null,
      hasWatchers: hasOtherWatcher || selectHasConfirmedFollower(followedWalk),
      isWalkEndUnsent: selectIsEndUnsent(followedWalk, services.serverClock.now()),
      isPublishingDevice: !selectIsOtherPhonePublishing(session.getState()),
      canLocate: canLocate(permissions.getState()),
      canLocateInBackground: canLocateInBackground(permissions.getState()),
    };
  }

  function setContext(context: PingContext | null) {
    if (context !== store.getState().context) store.setState({ context });
  }

  function applyPlan(phone: PublishingDevice) {
    const inputs = readInputs();
    const { context, fixIntervalMs, liveLocation } = calculateSharingPlan(inputs);
    const shownInputs = { ...inputs, isSosInProgress: sos.getState().isInProgress };
    setContext(calculateSharingPlan(shownInputs).context);

    const shouldStop = stopDelay.update(fixIntervalMs === null);
    if (fixIntervalMs !== null || shouldStop) setFixInterval(fixIntervalMs);

    const shouldClaim = !inputs.isPublishingDevice || context === 'share' || context === 'route';
    if (shouldClaim && inputs.canLocate) claims.claimIfInForeground();

    const { fix } = position.getState();
    const { routePolyline } = walk.getState();
    if (!context || !inputs.isPublishingDevice || liveLocation === 'delete') publisher.pause();
    else if (liveLocation === 'publish' && fix)
      publisher.publish(phone, { fix, context, routePolyline });

    // With a context, contacts are watching a position that can no longer be updated.
    const isDeletionDue = deletionDelay.update(context === null) && publisher.hasWritten();
    if (liveLocation === 'delete' && (context || isDeletionDue))
      publisher.deleteLiveLocation(phone);
  }

  function updateSharing() {
    const { deviceId } = session.getState();
    if (!deviceId || !permissions.getState().isLoaded) return;
    const userId = selectAuthenticatedUserId(session.getState());
    if (userId) return applyPlan({ userId, deviceId });
    setContext(null);
    setFixInterval(null);
    publisher.pause();
  }

  for (const source of [check, contacts, deviceStatus, permissions, position, session, sos, walk])
    source.subscribe(updateSharing);
  stores.followedWalk.subscribe(updateSharing);
  return store;
}
