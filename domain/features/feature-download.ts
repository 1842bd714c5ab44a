import type { MapFeature } from '../schemas/feature';
import { type FeatureSnapshot, MAX_SNAPSHOT_LAG_COUNT } from './feature-snapshot';
import {
  applyFeatureChanges,
  type FeatureChange,
  type FeatureCursor,
  type FeatureReplica,
  isLaterCursor,
} from './feature-sync';

/** The server's features, through either Firestore SDK. Each method rejects offline. */
export interface FeatureSource {
  /** The most changes to request at once. */
  pageSize: number;
  /** Returns the changes after `cursor`, in cursor order. */
  fetchPage(cursor: FeatureCursor | null, pageSize: number): Promise<FeatureChange[]>;
  /** Resolves to null when there is no readable snapshot. */
  fetchSnapshot(): Promise<FeatureSnapshot | null>;
  /** Resolves to null when the chunk is missing or malformed. */
  fetchChunk(chunkId: string): Promise<MapFeature[] | null>;
}

export interface FeatureDownloader {
  /**
   * Returns `replica` with every write that preceded the call, or `replica` itself when there is
   * none. After a rejection, a call with the same `replica` resumes at the request that failed.
   * Calls must not overlap. `onFirstChunk` receives the features of a snapshot's first chunk, with
   * the later changes applied.
   */
  updateReplica(
    replica: FeatureReplica,
    onFirstChunk?: (features: MapFeature[]) => void,
  ): Promise<FeatureReplica>;
}

/** The state of an unfinished update of `replica`. */
interface DownloadState {
  replica: FeatureReplica;
  /** When set, it replaces `replica` as the base of `changes`. */
  snapshot?: { cursor: FeatureCursor; chunkIds: string[]; features: Map<string, MapFeature> };
  chunkCount: number;
  changes: FeatureChange[];
}

const createDownload = (replica: FeatureReplica): DownloadState => ({
  replica,
  chunkCount: 0,
  changes: [],
});

const getCursor = ({ replica, snapshot, changes }: DownloadState) =>
  (changes.at(-1) ?? snapshot ?? replica).cursor;

/** Updates a replica from the changes since its cursor or, when they are many, from the snapshot. */
export function createFeatureDownloader(source: FeatureSource): FeatureDownloader {
  let unfinishedDownload: DownloadState | undefined;
  const unreadableChunkIds = new Set<string>();

  /** Resolves to whether the page was full, so that more changes may follow. */
  async function downloadPage(download: DownloadState, pageSize: number): Promise<boolean> {
    const page = await source.fetchPage(getCursor(download), pageSize);
    download.changes.push(...page);
    return page.length === pageSize;
  }

  async function skipToSnapshot(download: DownloadState): Promise<void> {
    const snapshot = await source.fetchSnapshot();
    if (!snapshot || !isLaterCursor(snapshot.cursor, getCursor(download))) return;
    if (snapshot.chunkIds.some((chunkId) => unreadableChunkIds.has(chunkId))) return;
    download.snapshot = { ...snapshot, features: new Map() };
    download.chunkCount = 0;
    download.changes = [];
  }

  async function downloadChanges(download: DownloadState): Promise<void> {
    // A replica that is nearly current needs only this query.
    if (getCursor(download) && !(await downloadPage(download, MAX_SNAPSHOT_LAG_COUNT))) return;
    do {
      await skipToSnapshot(download);
    } while (await downloadPage(download, source.pageSize));
  }

  /** Resolves to false when a chunk is unreadable, as it is some time after a rebuild. */
  async function downloadChunks(
    download: DownloadState,
    onFirstChunk?: (features: MapFeature[]) => void,
  ): Promise<boolean> {
    const { snapshot, changes } = download;
    if (!snapshot) return true;
    for (const chunkId of snapshot.chunkIds.slice(download.chunkCount)) {
      const features = await source.fetchChunk(chunkId);
      if (!features) {
        unreadableChunkIds.add(chunkId);
        return false;
      }
      features.forEach((feature) => snapshot.features.set(feature.id, feature));
      download.chunkCount += 1;
      if (download.chunkCount === 1) {
        onFirstChunk?.([...applyFeatureChanges(snapshot, changes).features.values()]);
      }
    }
    return true;
  }

  return {
    async updateReplica(replica, onFirstChunk) {
      if (unfinishedDownload?.replica !== replica) unfinishedDownload = createDownload(replica);
      // The changes come first, so that `onFirstChunk` never receives a deleted safe space.
      await downloadChanges(unfinishedDownload);
      while (!(await downloadChunks(unfinishedDownload, onFirstChunk))) {
        unfinishedDownload = createDownload(replica);
        await downloadChanges(unfinishedDownload);
      }
      const { snapshot, changes } = unfinishedDownload;
      unfinishedDownload = undefined;
      const base = snapshot ? { cursor: snapshot.cursor, features: snapshot.features } : replica;
      return applyFeatureChanges(base, changes);
    },
  };
}
