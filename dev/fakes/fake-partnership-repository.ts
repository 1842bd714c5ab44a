import type { Edit } from '@domain/editor/plan-edit';
import { EMPTY_DETAILS, mergeDetails } from '@domain/partnership/details-edit';
import type { DailyCounts, EditorChange, PartnershipDetails } from '@domain/schemas/partnership';

import type { PartnershipRepository } from '@/services/partnership/partnership-repository';

export class FakePartnershipRepository implements PartnershipRepository {
  details: PartnershipDetails | null = null;
  days: DailyCounts[] = [];
  changes: EditorChange[] = [];

  async fetchPublicDetails() {
    return this.details;
  }

  async readDetails() {
    return this.details;
  }

  async saveDetails(edit: Edit<PartnershipDetails>) {
    const current = { ...(this.details ?? EMPTY_DETAILS), updatedBy: 'other-editor' };
    const { details, conflictingFields } = mergeDetails(edit, current);
    if (conflictingFields.length > 0) return { current, fields: conflictingFields };
    this.details = details;
    return null;
  }

  async listDailyCounts(firstDate = '') {
    return this.days.filter(({ date }) => date >= firstDate);
  }

  async listChanges(maxCount: number) {
    return this.changes.slice(0, maxCount);
  }
}
