import type { Destination } from '@domain/schemas/route';

import { ROUTE_STRINGS } from '@/constants/strings/route';
import type { MapMarker } from '@/types/map';

export function buildDestinationMarker({ label, lat, lon }: Destination): MapMarker {
  const accessibilityLabel = ROUTE_STRINGS.describeDestinationMarker(label);
  return { id: 'destination', icon: 'destination', lat, lon, accessibilityLabel };
}

export function buildOriginMarker({ label, lat, lon }: Destination): MapMarker {
  const accessibilityLabel = ROUTE_STRINGS.describeOriginMarker(label);
  return { id: 'origin', icon: 'origin', lat, lon, accessibilityLabel };
}
