import type { Edit } from '../editor/plan-edit';
import { type PartnershipDetails, partnershipDetailsSchema } from '../schemas/partnership';

export type DetailsField = keyof PartnershipDetails;

export const EMPTY_DETAILS: PartnershipDetails = {
  name: '',
  email: null,
  phone: null,
  privacyEmail: null,
};

const FIELDS = partnershipDetailsSchema.keyof().options;

/** Applies the edit to `current`, and lists the fields that someone else has also changed. */
export function mergeDetails(
  { base, edited }: Edit<PartnershipDetails>,
  current: PartnershipDetails,
) {
  const changedFields = FIELDS.filter((field) => edited[field] !== base[field]);
  const changes = Object.fromEntries(changedFields.map((field) => [field, edited[field]]));
  return {
    details: partnershipDetailsSchema.parse({ ...current, ...changes }),
    hasChanges: changedFields.some((field) => current[field] !== edited[field]),
    conflictingFields: changedFields.filter(
      (field) => current[field] !== base[field] && current[field] !== edited[field],
    ),
  };
}

/** Returns an edit of `current` in which the conflicting fields take the chosen version. */
export function resolveDetailsConflict(
  edit: Edit<PartnershipDetails>,
  current: PartnershipDetails,
  choice: 'mine' | 'theirs',
): Edit<PartnershipDetails> {
  const { details, conflictingFields } = mergeDetails(edit, current);
  const keptFields = choice === 'theirs' ? conflictingFields : [];
  const keptValues = Object.fromEntries(keptFields.map((field) => [field, current[field]]));
  return { base: current, edited: { ...details, ...keptValues } };
}
