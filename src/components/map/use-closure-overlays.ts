import { useMemo } from 'react';

import { calculateLineLengthM, decodePolyline, getPointAtOffset } from '@domain/geometry/polyline';

import { CLOSURE_STRINGS } from '@/constants/strings/closures';
import { useCurrentClosures } from '@/hooks/map/use-current-closures';
import type { MapLine, MapMarker } from '@/types/map';

/** Returns a line and a marker for each street closure, both with the closure's id. */
export function useClosureOverlays(hiddenClosureId?: string) {
  const closures = useCurrentClosures();
  return useMemo(() => {
    const lines: MapLine[] = [];
    const markers: MapMarker[] = [];
    for (const closure of closures.filter(({ id }) => id !== hiddenClosureId)) {
      const points = decodePolyline(closure.polyline);
      lines.push({ id: closure.id, kind: 'closure', points });
      markers.push({
        ...getPointAtOffset(points, calculateLineLengthM(points) / 2),
        id: closure.id,
        icon: 'closure',
        accessibilityLabel: CLOSURE_STRINGS.describeTitle(closure),
      });
    }
    return { closures, lines, markers };
  }, [closures, hiddenClosureId]);
}
