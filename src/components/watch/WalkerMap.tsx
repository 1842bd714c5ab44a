import { useEffect, useMemo, useRef } from 'react';

import { calculateBounds, type Coordinates, expandBounds } from '@domain/geometry/coordinates';
import { decodePolyline } from '@domain/geometry/polyline';
import { hasRealActiveSos } from '@domain/location/watch-status';
import type { ContactLink } from '@domain/schemas/contact';
import type { LiveLocation } from '@domain/schemas/location';

import { FeatureMap } from '@/components/map/FeatureMap';
import { buildDestinationMarker } from '@/components/route/route-markers';
import { getAvatarColor } from '@/components/ui/Avatar';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { useIsLocationStale } from '@/hooks/watch/use-is-location-stale';
import type { MapHandle, MapLine, MapPosition, MapViewProps } from '@/types/map';
import { formatInitial } from '@/utils/format-names';

const WALKER_ZOOM = 16.5;
const ROUTE_MARGIN_M = 40;
const VISIBLE_FEATURE_TYPES = ['light', 'guardian', 'safe_space'] as const;
/** Pins would cover the route at the zoom that shows all of it. */
const ROUTE_FEATURE_TYPES = ['light'] as const;

interface WalkerMapProps extends Pick<MapViewProps, 'padding' | 'isInteractive' | 'onUserPan'> {
  link: ContactLink;
  location: LiveLocation;
  /** The positions since the SOS began. */
  trail?: readonly Coordinates[];
  /** Keeps the camera on the walker, and on the whole route of a followed walk. */
  isFollowing?: boolean;
}

export function WalkerMap({
  link,
  location,
  trail,
  isFollowing = true,
  ...mapProps
}: WalkerMapProps) {
  const mapRef = useRef<MapHandle>(null);
  const { lat, lon, accuracyM, routePolyline } = location;
  const liveTone = hasRealActiveSos(link) ? 'sos' : 'normal';
  const tone = useIsLocationStale(location) ? 'stale' : liveTone;

  const position = useMemo<MapPosition>(
    () => ({
      lat,
      lon,
      accuracyM,
      tone,
      initial: formatInitial(link.ownerName),
      color: getAvatarColor(link.ownerName),
    }),
    [accuracyM, lat, link.ownerName, lon, tone],
  );
  const routeLines = useMemo<MapLine[]>(
    () =>
      routePolyline ? [{ id: 'route', kind: 'route', points: decodePolyline(routePolyline) }] : [],
    [routePolyline],
  );
  const lines = useMemo<MapLine[]>(
    () =>
      trail?.length
        ? [...routeLines, { id: 'trail', kind: 'trail', points: [...trail, { lat, lon }] }]
        : routeLines,
    [lat, lon, routeLines, trail],
  );

  const { destination, destinationLabel } = link.walk ?? {};
  const markers = useMemo(
    () =>
      destination && destinationLabel
        ? [buildDestinationMarker({ ...destination, label: destinationLabel })]
        : [],
    [destination, destinationLabel],
  );

  // An SOS needs the street, and a card is too small for a route.
  const showsWholeRoute = liveTone !== 'sos' && mapProps.isInteractive !== false;

  useEffect(() => {
    if (!isFollowing) return;
    const centre = { lat, lon };
    if (!destination || !showsWholeRoute)
      return mapRef.current?.moveCamera({ centre, zoom: WALKER_ZOOM });
    const routePoints = routeLines.flatMap(({ points }) => points);
    const bounds = calculateBounds([centre, destination, ...routePoints]);
    mapRef.current?.fitBounds(expandBounds(bounds, ROUTE_MARGIN_M));
  }, [destination, isFollowing, lat, lon, mapProps.padding, routeLines, showsWholeRoute]);

  return (
    <FeatureMap
      ref={mapRef}
      accessibilityLabel={WATCH_STRINGS.describeMap(link.ownerName)}
      initialCamera={{ centre: location, zoom: WALKER_ZOOM }}
      showsLitStreets
      featureTypes={destination && showsWholeRoute ? ROUTE_FEATURE_TYPES : VISIBLE_FEATURE_TYPES}
      position={position}
      lines={lines}
      extraMarkers={markers}
      {...mapProps}
    />
  );
}
