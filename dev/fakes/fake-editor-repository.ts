import { RefusalError } from '@domain/refusal';
import type { FeatureImport, FeatureImportRecord } from '@domain/schemas/editor';
import type { FeatureFields, MapFeature, Polygon, SafetyFeature } from '@domain/schemas/feature';

import type { EditorRepository } from '@/services/editor/editor-repository';
import { ConnectionError } from '@/utils/connection-error';

const STAMP = { updatedBy: 'editor', updatedAt: 0 };

export class FakeEditorRepository implements EditorRepository {
  readonly features = new Map<string, SafetyFeature>();
  readonly imports = new Map<string, FeatureImport>();
  boundary: Polygon | null = null;
  isRefusing = false;
  /** Writes after this many attempts fail as if the connection were lost. */
  maxWriteCount = Infinity;
  writeAttemptCount = 0;

  listLiveFeatures(): SafetyFeature[] {
    return [...this.features.values()].filter(({ deleted }) => !deleted);
  }

  async createFeature(id: string, fields: FeatureFields) {
    this.beginWrite();
    this.features.set(id, { ...fields, id, deleted: false, importId: null, ...STAMP });
  }

  async updateFeature(id: string, fields: FeatureFields) {
    this.beginWrite();
    this.mergeFeature(id, fields);
  }

  async deleteFeature(id: string) {
    this.beginWrite();
    this.mergeFeature(id, { deleted: true });
  }

  async saveBoundary(polygon: Polygon) {
    this.beginWrite();
    this.boundary = polygon;
  }

  async listFeatureDocuments() {
    return [...this.features.values()];
  }

  async listImports() {
    return [...this.imports.values()].reverse();
  }

  async listImportedFeatureIds(importId: string) {
    return this.listLiveFeatures()
      .filter((feature) => feature.importId === importId)
      .map(({ id }) => id);
  }

  async addImportedFeatures(record: FeatureImportRecord, additions: readonly MapFeature[]) {
    this.beginWrite();
    this.imports.set(record.id, { ...record, updatedAt: STAMP.updatedAt });
    for (const feature of additions) {
      this.features.set(feature.id, { ...feature, deleted: false, importId: record.id, ...STAMP });
    }
  }

  async removeImportedFeatures(record: FeatureImportRecord, featureIds: readonly string[]) {
    this.beginWrite();
    this.imports.set(record.id, { ...record, updatedAt: STAMP.updatedAt });
    for (const id of featureIds) this.mergeFeature(id, { deleted: true, importId: null });
  }

  private beginWrite() {
    this.writeAttemptCount += 1;
    if (this.isRefusing) throw new RefusalError('permission_denied', 'isRefusing is set');
    if (this.writeAttemptCount > this.maxWriteCount) {
      throw new ConnectionError(`maxWriteCount ${this.maxWriteCount} is exceeded`);
    }
  }

  private mergeFeature(id: string, changes: Partial<SafetyFeature>) {
    const feature = this.features.get(id);
    if (!feature)
      throw new RefusalError('permission_denied', `safetyFeatures/${id} does not exist`);
    this.features.set(id, { ...feature, ...changes });
  }
}
