import { memo, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { ColorScheme } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import type { MapMarker, MapPosition, MapViewProps } from '@/types/map';

import { convertFromLatLng, convertToLatLng } from './lat-lng';
import {
  getMarkerImage,
  getPositionImage,
  getPulseImage,
  type MarkerImage,
  Z_INDEX,
} from './marker-images';
import { getRankZIndex, RankBadge } from './RankBadge';
import { WalkerBadge } from './WalkerBadge';

type MarkerHandlers = Pick<MapViewProps, 'onMarkerPress' | 'onMarkerDragEnd'>;
type GoogleMarkerProps = MapMarker & MarkerHandlers & { scheme: ColorScheme };

const PULSE_FRAME_MS = 125;
const PULSE_FRAME_COUNT = 16;

function getImageProps({ source, anchor, zIndex }: MarkerImage) {
  // On iOS, `image` makes a view that is redrawn continuously, and `icon` a plain bitmap.
  const bitmap = Platform.OS === 'ios' ? { icon: source } : { image: source };
  return { ...bitmap, anchor, zIndex, tracksViewChanges: false };
}

/** Its props are primitives, so a marker that stays in view is not rendered again after a pan. */
const GoogleMarker = memo(function GoogleMarker(props: GoogleMarkerProps) {
  const { id, rank, scheme, onMarkerPress, onMarkerDragEnd } = props;
  const appearance = rank
    ? { anchor: { x: 0.5, y: 0.5 }, zIndex: getRankZIndex(rank) }
    : getImageProps(getMarkerImage(props, scheme));
  return (
    <Marker
      {...appearance}
      identifier={id}
      accessibilityLabel={props.accessibilityLabel}
      coordinate={convertToLatLng(props)}
      draggable={props.isDraggable}
      stopPropagation
      onPress={() => onMarkerPress?.(id)}
      onDragEnd={({ nativeEvent }) =>
        onMarkerDragEnd?.(id, convertFromLatLng(nativeEvent.coordinate))
      }
    >
      {rank ? <RankBadge rank={rank} scheme={scheme} /> : null}
    </Marker>
  );
});

export const GoogleMarkers = memo(function GoogleMarkers({
  markers,
  ...handlers
}: MarkerHandlers & Pick<MapViewProps, 'markers'>) {
  const { scheme } = useTheme();
  return markers?.map((marker) => (
    <GoogleMarker key={marker.id} {...marker} {...handlers} scheme={scheme} />
  ));
});

/** A marker's opacity has no native animation, so it is stepped at a low frame rate. */
function Pulse({ position, image }: { position: MapPosition; image: MarkerImage }) {
  const isMotionReduced = useReducedMotion();
  const [frame, setFrame] = useState(0);

  useEffect(() => {
    if (isMotionReduced) return;
    const timer = setInterval(() => setFrame((previous) => previous + 1), PULSE_FRAME_MS);
    return () => clearInterval(timer);
  }, [isMotionReduced]);

  const opacity = 0.7 + 0.3 * Math.cos((2 * Math.PI * frame) / PULSE_FRAME_COUNT);
  return (
    <Marker
      {...getImageProps(image)}
      coordinate={convertToLatLng(position)}
      opacity={opacity}
      tappable={false}
    />
  );
}

interface GooglePositionProps {
  position: MapPosition;
  cameraHeadingDeg: number;
}

export function GooglePosition({ position, cameraHeadingDeg }: GooglePositionProps) {
  const coordinate = convertToLatLng(position);
  if (!position.initial) {
    const { headingDeg = cameraHeadingDeg } = position;
    return (
      <Marker
        {...getImageProps(getPositionImage(position))}
        coordinate={coordinate}
        // Android ignores the `flat` prop, so the rotation is relative to the screen.
        rotation={headingDeg - cameraHeadingDeg}
        tappable={false}
      />
    );
  }

  const pulseImage = getPulseImage(position);
  return (
    <>
      {pulseImage && <Pulse position={position} image={pulseImage} />}
      <Marker
        coordinate={coordinate}
        anchor={{ x: 0.5, y: 0.5 }}
        zIndex={Z_INDEX.position}
        tappable={false}
      >
        <WalkerBadge {...position} />
      </Marker>
    </>
  );
}
