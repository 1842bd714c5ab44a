import { z } from 'zod';

import { coordinatesSchema } from '../geometry/coordinates';
import { isNearTown } from '../navigation/town-proximity';
import type { FeatureType } from '../schemas/feature';
import { noteSchema } from '../schemas/fields';
import { REPORT_KINDS, type ReportKind } from '../schemas/report';
import type { TownConfig } from '../schemas/town';

export const REPORT_KIND_BY_FEATURE_TYPE: Partial<Record<FeatureType, ReportKind>> = {
  light: 'light_out',
  safe_space: 'safe_space_shut',
};

/** The form shows these messages beside the field, so they are written for users. */
export function createReportFormSchema(town: Pick<TownConfig, 'bounds' | 'name'>) {
  return z.object({
    kind: z.enum(REPORT_KINDS).nullable().pipe(z.enum(REPORT_KINDS, 'Choose what’s wrong.')),
    position: coordinatesSchema.refine(
      (position) => isNearTown(position, town),
      `Put the pin within ${town.name}.`,
    ),
    note: noteSchema,
  });
}
