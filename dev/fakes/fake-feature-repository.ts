import type { FeatureCursor } from '@domain/features/feature-sync';
import { calculateBounds } from '@domain/geometry/coordinates';
import { convertRingToCoordinates } from '@domain/geometry/polygon';
import {
  type AreaBoundary,
  type MapFeature,
  type Polygon,
  safetyFeatureSchema,
} from '@domain/schemas/feature';

import type { FeatureRepository } from '@/services/feature-repository';
import type { Observer } from '@/services/firestore-access';
import { ConnectionError } from '@/utils/connection-error';

import { FakeSubscription } from './fake-subscription';

export class FakeFeatureRepository implements FeatureRepository {
  isReachable = true;
  /** The number of documents that `fetchPage` has returned. */
  readCount = 0;
  readonly boundary = new FakeSubscription<AreaBoundary | null>();
  readonly changes = new FakeSubscription<void>();
  /** Every write in order. A write's `updatedAt.seconds` is its index. */
  private readonly writes: { id: string; data(): object }[] = [];

  fetchPage = async (cursor: FeatureCursor | null, pageSize: number) => {
    if (!this.isReachable) throw new ConnectionError('safetyFeatures is unreachable');
    const startIndex = cursor ? cursor.seconds + 1 : 0;
    const page = this.writes.slice(startIndex, startIndex + pageSize);
    this.readCount += page.length;
    return page;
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
      const fields = { ...feature, deleted, importId: null, updatedBy: 'editor', updatedAt: 0 };
      const seconds = this.writes.length;
      const updatedAt = { seconds, nanoseconds: 0, toMillis: () => seconds * 1_000 };
      const data = { ...safetyFeatureSchema.encode(fields), updatedAt };
      this.writes.push({ id: feature.id, data: () => data });
    }
    if (this.isReachable) this.changes.emit();
  }

  saveBoundary(polygon: Polygon): void {
    const featureBounds = calculateBounds(polygon.coordinates.flatMap(convertRingToCoordinates));
    this.boundary.emit({ polygon, featureBounds, updatedBy: 'editor', updatedAt: 0 });
  }
}
