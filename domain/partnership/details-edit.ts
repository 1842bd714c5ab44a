import { type Edit, mergeEdit } from '../editor/plan-edit';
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
export function mergeDetails(edit: Edit<PartnershipDetails>, current: PartnershipDetails) {
  const { versions, ...merge } = mergeEdit(edit, current, FIELDS);
  return { ...merge, details: partnershipDetailsSchema.parse(versions.mine) };
}

/** Returns an edit of `current` in which the conflicting fields take the chosen version. */
export function resolveDetailsConflict(
  edit: Edit<PartnershipDetails>,
  current: PartnershipDetails,
  choice: 'mine' | 'theirs',
): Edit<PartnershipDetails> {
  return { base: current, edited: mergeEdit(edit, current, FIELDS).versions[choice] };
}
