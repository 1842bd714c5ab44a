import { createStore, type StoreApi } from 'zustand/vanilla';

import { createFeatureDownloader } from '@domain/features/feature-download';
import { EMPTY_FEATURE_REPLICA, type FeatureReplica } from '@domain/features/feature-sync';
import type { MapFeature, Polygon } from '@domain/schemas/feature';
import type { StreetClosure } from '@domain/schemas/street-closure';
import { serializeCalls } from '@domain/serialize-calls';

import type { Services } from '@/services/create-services';
import type { Unsubscribe } from '@/services/device';
import { createFeaturesCache } from '@/storage/map/features-cache';

import { runWhileAuthenticated } from '@/stores/account/session-scope';
import { selectAuthenticatedUserId } from '@/stores/account/session-selectors';
import type { CoreStores } from '@/stores/core-stores';
import { subscribeToResume } from '@/stores/device-status-store';
import { logFailure } from '@/utils/log-failure';

export interface FeaturesState {
  /** Every feature that is not deleted, inactive ones included. */
  features: readonly MapFeature[];
  /** The active safe spaces. They load before `features`. */
  safeSpaces: readonly MapFeature[];
  boundary: Polygon | null;
  /** Expired ones included. `selectCurrentClosures` leaves them out. */
  closures: readonly StreetClosure[];
  /** False while `boundary` is the cached copy. */
  hasServerBoundary: boolean;
  /** False until the cache or the server has responded. */
  isLoaded: boolean;
  /** When the server last confirmed the data. */
  syncedAt: number | null;
  /** True when the latest synchronisation failed. The data is then the cached copy. */
  hasFailed: boolean;
  /** Fetches what has changed since the last call. A failure sets `hasFailed` and does not reject. */
  synchronize(): Promise<void>;
  /** For a user who is not signed in. It keeps the closures of a later synchronisation. */
  setPublicClosures(closures: StreetClosure[], fetchedAt: number): void;
}

export type FeaturesStore = StoreApi<FeaturesState>;

/** Until this is true, an existing boundary can look like a missing one. */
export function selectIsTownLoaded({ isLoaded, boundary, hasServerBoundary }: FeaturesState) {
  return isLoaded && (boundary !== null || hasServerBoundary);
}

function selectSafeSpaces(features: readonly MapFeature[]): MapFeature[] {
  return features.filter(({ type, active }) => type === 'safe_space' && active);
}

export function createFeaturesStore(
  services: Services,
  stores: Pick<CoreStores, 'deviceStatus' | 'session'>,
): FeaturesStore {
  const cache = createFeaturesCache(services.device.storage);
  const downloader = createFeatureDownloader(services.features);
  let replica = EMPTY_FEATURE_REPLICA;
  let subscriptions: Unsubscribe[] = [];
  let hasServerClosures = false;
  let restoration: Promise<void> | undefined;

  const store = createStore<FeaturesState>(() => ({
    features: [],
    safeSpaces: [],
    boundary: null,
    closures: [],
    hasServerBoundary: false,
    isLoaded: false,
    syncedAt: null,
    hasFailed: false,
    synchronize,
    setPublicClosures(closures, fetchedAt) {
      if (fetchedAt > (store.getState().syncedAt ?? 0)) store.setState({ closures });
    },
  }));

  const isAuthenticated = () => selectAuthenticatedUserId(stores.session.getState()) !== undefined;

  function publishReplica(nextReplica: FeatureReplica) {
    replica = nextReplica;
    const features = [...replica.features.values()];
    store.setState({ features, safeSpaces: selectSafeSpaces(features) });
  }

  async function restoreCache() {
    const [safeSpaces, boundary, closures, syncedAt] = await Promise.all([
      cache.loadSafeSpaces(),
      cache.boundary.load(),
      cache.closures.load(),
      cache.syncedAt.load(),
    ]);
    if (!store.getState().hasServerBoundary) store.setState({ boundary });
    if (closures && !hasServerClosures) store.setState({ closures });
    if (!safeSpaces) return;
    store.setState({ safeSpaces: selectSafeSpaces(safeSpaces), syncedAt, isLoaded: true });
    publishReplica(await cache.loadReplica());
  }

  /** A new user can look for a safe space while thousands of lights are still downloading. */
  function publishFirstChunk(features: readonly MapFeature[]) {
    if (!store.getState().isLoaded) store.setState({ safeSpaces: selectSafeSpaces(features) });
  }

  const saveCache = serializeCalls(async () => {
    const { syncedAt } = store.getState();
    await cache.saveReplica(replica);
    await cache.syncedAt.save(syncedAt);
  });

  const updateFeatures = serializeCalls(async () => {
    const nextReplica = await downloader.updateReplica(replica, publishFirstChunk);
    if (nextReplica !== replica) publishReplica(nextReplica);
    store.setState({ syncedAt: services.serverClock.now(), isLoaded: true, hasFailed: false });
    // Not awaited: a large save yields through timers, which Android stops in the background.
    saveCache().catch(logFailure('cacheFeatures'));
  });

  function handleFailure(error: unknown) {
    // The rules refuse a request that was in flight when the sign-in ended.
    if (!isAuthenticated()) return;
    logFailure('synchronizeFeatures')(error);
    store.setState({ hasFailed: true });
  }

  async function synchronize(): Promise<void> {
    if (subscriptions.length === 0) subscribeToServer();
    await (restoration ??= restoreCache());
    await updateFeatures().catch(handleFailure);
  }

  function unsubscribeFromServer() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
  }

  function subscribeToServer() {
    subscriptions.push(
      services.features.subscribeToBoundary({
        onValue(areaBoundary) {
          const boundary = areaBoundary?.polygon ?? null;
          store.setState({ boundary, hasServerBoundary: true });
          cache.boundary.save(boundary).catch(logFailure('cacheBoundary'));
        },
        onError: handleFailure,
      }),
    );
    subscriptions.push(
      services.closures.subscribeToClosures({
        onValue(closures) {
          hasServerClosures = true;
          store.setState({ closures });
          cache.closures.save(closures).catch(logFailure('cacheStreetClosures'));
        },
        onError: handleFailure,
      }),
    );
    subscriptions.push(
      services.features.subscribeToChanges({
        onValue: () => void synchronize(),
        onError: handleFailure,
      }),
    );
  }

  runWhileAuthenticated(stores.session, () => {
    void synchronize();
    return unsubscribeFromServer;
  });
  subscribeToResume(stores.deviceStatus, () => {
    if (isAuthenticated() && store.getState().hasFailed) void synchronize();
  });
  return store;
}
