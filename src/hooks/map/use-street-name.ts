import type { Coordinates } from '@domain/geometry/coordinates';
import { findNearestStreetName } from '@domain/streets/street-graph';

import { useStreetGraph } from './use-street-graph';

/** Returns null while the street graph loads, and when no named street is near `position`. */
export function useStreetName(position: Coordinates): string | null {
  const graph = useStreetGraph();
  return graph && findNearestStreetName(graph, position);
}
