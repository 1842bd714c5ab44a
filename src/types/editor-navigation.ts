import type { Coordinates } from '@domain/geometry/coordinates';
import type { FeatureFields } from '@domain/schemas/feature';
import type { StreetClosure } from '@domain/schemas/street-closure';

export type EditorScreenParams = {
  Partnership: undefined;
  PartnershipChanges: undefined;
  PartnershipDetails: undefined;
  LightingGaps: undefined;
  Editor: undefined;
  EditorSearch: undefined;
  /** `featureId` is null for a feature that has not been saved yet. */
  EditorFeature: { featureId: string | null; fields: FeatureFields };
  EditorClosures: undefined;
  /** Edits `closure`, or starts one with the map at `centre`, where `reportIds` say that it is blocked. */
  EditorClosure: { closure?: StreetClosure; centre?: Coordinates; reportIds?: string[] };
  EditorReports: undefined;
  EditorBoundary: undefined;
  EditorImport: undefined;
  EditorAccounts: undefined;
};
