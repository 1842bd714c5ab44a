import { encodeChunks, type FeatureSnapshot, parseChunk } from '@domain/features/feature-snapshot';
import {
  applyFeatureChanges,
  EMPTY_FEATURE_REPLICA,
  type FeatureChange,
  type FeatureCursor,
} from '@domain/features/feature-sync';
import { calculateBounds } from '@domain/geometry/coordinates';
import { convertRingToCoordinates } from '@domain/geometry/polygon';
import type { AreaBoundary, MapFeature, Polygon } from '@domain/schemas/feature';

import type { Observer } from '@/services/firestore-access';
import type { FeatureRepository } from '@/services/map/feature-repository';
import { ConnectionError } from '@/utils/connection-error';

import { FakeSubscription } from './fake-subscription';

export class FakeFeatureRepository implements FeatureRepository {
  isReachable = true;
  pageSize = 150;
  /** The number of documents that the `fetch` methods have returned. */
  readCount = 0;
  readonly boundary = new FakeSubscription<AreaBoundary | null>();
  readonly changes = new FakeSubscription<void>();
  /** Every write in order. A write's `cursor.seconds` is its index. */
  private readonly writes: FeatureChange[] = [];
  private snapshot: FeatureSnapshot | null = null;
  /** The documents of `featureChunks` by id. */
  readonly chunks = new Map<string, object>();

  fetchPage = async (cursor: FeatureCursor | null, pageSize: number) => {
    this.assertReachable();
    const startIndex = cursor ? cursor.seconds + 1 : 0;
    const page = this.writes.slice(startIndex, startIndex + pageSize);
    this.readCount += page.length;
    return page;
  };

  fetchSnapshot = async () => {
    this.assertReachable();
    if (this.snapshot) this.readCount += 1;
    return this.snapshot;
  };

  fetchChunk = async (chunkId: string) => {
    this.assertReachable();
    if (this.chunks.has(chunkId)) this.readCount += 1;
    return parseChunk(this.chunks.get(chunkId));
  };

  subscribeToChanges(observer: Observer<void>) {
    return this.changes.subscribe(observer);
  }

  subscribeToBoundary(observer: Observer<AreaBoundary | null>) {
    return this.boundary.subscribe(observer);
  }

  /** Creates or replaces `features` on the server. `deleted` writes tombstones. */
  saveFeatures(features: readonly MapFeature[], { deleted = false } = {}): void {
    for (const feature of features) {
      const cursor = { seconds: this.writes.length, nanoseconds: 0, id: feature.id };
      this.writes.push({ cursor, feature: deleted ? null : feature });
    }
    if (this.isReachable) this.changes.emit();
  }

  /** Publishes a snapshot of every write so far, as the server's scheduled function does. */
  saveSnapshot(): void {
    const { features, cursor } = applyFeatureChanges(EMPTY_FEATURE_REPLICA, this.writes);
    if (!cursor) return;
    const chunkIds = encodeChunks([...features.values()]).map((chunk, index) => {
      const chunkId = `${cursor.seconds}-${index}`;
      this.chunks.set(chunkId, chunk);
      return chunkId;
    });
    this.snapshot = { cursor, chunkIds, createdAt: 0 };
  }

  saveBoundary(polygon: Polygon): void {
    const featureBounds = calculateBounds(polygon.coordinates.flatMap(convertRingToCoordinates));
    this.boundary.emit({ polygon, featureBounds, updatedBy: 'editor', updatedAt: 0 });
  }

  private assertReachable(): void {
    if (!this.isReachable) throw new ConnectionError('safetyFeatures is unreachable');
  }
}
