import type { FeatureFields } from '@domain/schemas/feature';

export type EditorScreenParams = {
  Partnership: undefined;
  Editor: undefined;
  EditorSearch: undefined;
  /** `featureId` is null for a feature that has not been saved yet. */
  EditorFeature: { featureId: string | null; fields: FeatureFields };
  EditorBoundary: undefined;
  EditorImport: undefined;
  EditorAccounts: undefined;
};
