import { useMemo } from 'react';

import type { LocationFix } from '@domain/schemas/location';

import { useServices } from '@/hooks/use-app-context';

/** The description is recalculated only when the position or the accuracy of `fix` changes. */
export function usePositionDescription({ lat, lon, accuracyM }: LocationFix) {
  const { town } = useServices();
  return useMemo(() => town.describePosition({ lat, lon, accuracyM }), [accuracyM, lat, lon, town]);
}
