import { Asset } from 'expo-asset';
import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { memo, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import type { Coordinates } from '@domain/geometry/coordinates';

import {
  getMarkerImage,
  getPositionImage,
  getPulseImage,
  type MarkerImage,
  Z_INDEX,
} from '@/adapters/map/marker-images';
import { getRankZIndex, RankBadge } from '@/adapters/map/RankBadge';
import { WalkerBadge } from '@/adapters/map/WalkerBadge';
import type { ColorScheme } from '@/constants/theme';
import type { MapMarker, MapPosition, MapViewProps } from '@/types/map';

interface MapAnchorProps extends Coordinates {
  map: MapLibreMap;
  zIndex: number;
  rotationDeg?: number;
  onDragEnd?(coordinates: Coordinates): void;
  children: ReactNode;
}

function createMarker(): Marker {
  const element = document.createElement('div');
  element.className = 'preview-map-anchor';
  // MapLibre makes a marker without a role a button.
  element.setAttribute('role', 'presentation');
  return new Marker({ element, subpixelPositioning: true });
}

/** Keeps a point of zero size at a position on the map, and renders `children` from that point. */
function MapAnchor({ map, lat, lon, zIndex, rotationDeg, onDragEnd, children }: MapAnchorProps) {
  const [marker] = useState(createMarker);
  const isDraggable = onDragEnd !== undefined;
  const reportDragEnd = useEffectEvent(() => {
    const { lat, lng } = marker.getLngLat();
    onDragEnd?.({ lat, lon: lng });
  });

  useEffect(() => {
    marker.setLngLat([lon, lat]).setRotation(rotationDeg);
    marker.setRotationAlignment(rotationDeg === undefined ? 'viewport' : 'map');
    marker.getElement().style.setProperty('z-index', String(zIndex));
  }, [marker, lat, lon, rotationDeg, zIndex]);

  useEffect(() => {
    marker.addTo(map).setDraggable(isDraggable);
    marker.getElement().removeAttribute('aria-label');
    const subscription = marker.on('dragend', () => reportDragEnd());
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [map, marker, isDraggable]);

  return createPortal(children, marker.getElement());
}

function getImageProps({ source, width, anchor }: MarkerImage) {
  return {
    // Metro gives a web page only the 1× file of an image, and serves the other densities beside it.
    src: Asset.fromModule(source).uri.replace(/\.png$/, '@3x.png'),
    draggable: false,
    style: { width, translate: `${-100 * anchor.x}% ${-100 * anchor.y}%` },
  };
}

type PreviewMarkerProps = MapMarker &
  Pick<MapViewProps, 'onMarkerPress' | 'onMarkerDragEnd'> & {
    map: MapLibreMap;
    scheme: ColorScheme;
  };

export const PreviewMarker = memo(function PreviewMarker(props: PreviewMarkerProps) {
  const { id, map, lat, lon, isDraggable, onMarkerPress, onMarkerDragEnd } = props;
  const image = getMarkerImage(props, props.scheme);
  const zIndex = props.rank ? getRankZIndex(props.rank) : image.zIndex;
  const buttonProps = { role: 'button', onClick: () => onMarkerPress?.(id) };
  return (
    <MapAnchor
      map={map}
      lat={lat}
      lon={lon}
      zIndex={isDraggable ? Z_INDEX.position : zIndex}
      onDragEnd={isDraggable ? (coordinates) => onMarkerDragEnd?.(id, coordinates) : undefined}
    >
      {props.rank ? (
        <div {...buttonProps} className="preview-map-badge" aria-label={props.accessibilityLabel}>
          <RankBadge rank={props.rank} scheme={props.scheme} />
        </div>
      ) : (
        <img {...getImageProps(image)} {...buttonProps} alt={props.accessibilityLabel} />
      )}
    </MapAnchor>
  );
});

export function PreviewPosition({ map, position }: { map: MapLibreMap; position: MapPosition }) {
  const { lat, lon, initial, headingDeg } = position;
  const pulseImage = getPulseImage(position);
  return (
    <MapAnchor map={map} lat={lat} lon={lon} zIndex={Z_INDEX.position} rotationDeg={headingDeg}>
      {pulseImage && <img {...getImageProps(pulseImage)} alt="" className="preview-map-pulse" />}
      {initial ? (
        <div className="preview-map-badge">
          <WalkerBadge {...position} />
        </div>
      ) : (
        <img {...getImageProps(getPositionImage(position))} alt="" />
      )}
    </MapAnchor>
  );
}
