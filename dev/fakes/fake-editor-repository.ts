import { calculateFeatureBounds } from '@domain/editor/boundary';
import { pickFields } from '@domain/editor/feature-fields';
import {
  type BoundaryEdit,
  type Edit,
  planBoundaryEdit,
  planFeatureEdit,
} from '@domain/editor/plan-edit';
import type { ImportBatch } from '@domain/import/run-import';
import { RefusalError } from '@domain/refusal';
import {
  type FeatureImport,
  featureImportSchema,
  type UndoLogEntry,
  undoLogSchema,
} from '@domain/schemas/editor';
import {
  type AreaBoundary,
  type FeatureFields,
  type SafetyFeature,
  safetyFeatureSchema,
} from '@domain/schemas/feature';

import type { EditorRepository } from '@/services/editor/editor-repository';
import { ConnectionError } from '@/utils/connection-error';

export class FakeEditorRepository implements EditorRepository {
  readonly features = new Map<string, SafetyFeature>();
  readonly imports = new Map<string, FeatureImport>();
  boundary: AreaBoundary | null = null;
  /** The `updatedBy` of the next write. */
  editorId = 'editor';
  isRefusing = false;
  /** Writes after this many attempts fail as if the connection were lost. */
  maxWriteCount = Infinity;
  writeAttemptCount = 0;
  private readonly undoLogs = new Map<string, UndoLogEntry[]>();
  private writeTime = 0;

  listLiveFeatures(): SafetyFeature[] {
    return [...this.features.values()].filter(({ deleted }) => !deleted);
  }

  async createFeature(id: string, fields: FeatureFields) {
    const stamp = this.beginWrite();
    const state = { deleted: false, importId: null, revision: 1 };
    this.features.set(id, { ...pickFields(fields), id, ...state, ...stamp });
  }

  async updateFeature(id: string, edit: Edit<FeatureFields>) {
    const { conflict, fields } = planFeatureEdit(edit, this.getFeature(id));
    if (fields) this.mergeFeature(id, fields);
    return conflict;
  }

  async deleteFeature(id: string) {
    this.mergeFeature(id, { deleted: true });
  }

  async readBoundary() {
    return this.boundary;
  }

  async saveBoundary(edit: BoundaryEdit) {
    const outcome = planBoundaryEdit(edit, this.boundary);
    if (outcome === 'save') {
      this.boundary = {
        polygon: edit.edited,
        previousPolygon: this.boundary?.polygon,
        featureBounds: calculateFeatureBounds(edit.edited),
        ...this.beginWrite(),
      };
    }
    return outcome === 'conflict' ? this.boundary : null;
  }

  async listImports() {
    return [...this.imports.values()].sort((first, second) => second.updatedAt - first.updatedAt);
  }

  async readImportHistory() {
    return { features: [...this.features.values()], imports: await this.listImports() };
  }

  async readUndoLog(importId: string) {
    return this.undoLogs.get(importId) ?? [];
  }

  async writeImportBatch({ importId, record, undoLog, features }: ImportBatch) {
    const stamp = this.beginWrite();
    for (const { id, document } of features) {
      if (document.revision !== (this.features.get(id)?.revision ?? 0) + 1) {
        throw new RefusalError('permission_denied', `safetyFeatures/${id} has another revision`);
      }
    }
    this.imports.set(importId, featureImportSchema.parse({ ...record, id: importId, ...stamp }));
    const entries = undoLog ? undoLogSchema.parse(undoLog.document).entries : [];
    this.undoLogs.set(importId, [...(this.undoLogs.get(importId) ?? []), ...entries]);
    for (const { id, document } of features) {
      this.features.set(id, safetyFeatureSchema.parse({ ...document, id, ...stamp }));
    }
  }

  /** Returns the write's `updatedBy` and `updatedAt`. */
  private beginWrite() {
    this.writeAttemptCount += 1;
    if (this.isRefusing) throw new RefusalError('permission_denied', 'isRefusing is set');
    if (this.writeAttemptCount > this.maxWriteCount) {
      throw new ConnectionError(`maxWriteCount ${this.maxWriteCount} is exceeded`);
    }
    this.writeTime += 1;
    return { updatedBy: this.editorId, updatedAt: this.writeTime };
  }

  private getFeature(id: string): SafetyFeature {
    const feature = this.features.get(id);
    if (feature) return feature;
    throw new RefusalError('permission_denied', `safetyFeatures/${id} does not exist`);
  }

  private mergeFeature(id: string, changes: Partial<SafetyFeature>) {
    const stamp = this.beginWrite();
    const feature = this.getFeature(id);
    const revision = (feature.revision ?? 0) + 1;
    this.features.set(id, { ...feature, ...changes, revision, ...stamp });
  }
}
