import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Bounds, Coordinates } from '@domain/geometry/coordinates';
import type { FeatureType } from '@domain/schemas/feature';

type MapMarkerIcon =
  | FeatureType
  | `${FeatureType}_inactive`
  | 'safe_space_closed'
  | 'guardian_closed'
  | 'closure'
  | 'report'
  | 'destination'
  | 'origin'
  | 'vertex';

export interface MapMarker extends Coordinates {
  id: string;
  icon: MapMarkerIcon;
  accessibilityLabel: string;
  /** Set on a cluster: the number of features that it represents. */
  count?: number;
  /** Drawn in place of `icon`. */
  rank?: number;
  isDraggable?: boolean;
}

/** A live position: the user's own, or a watched walker's when `initial` is set. */
export interface MapPosition extends Coordinates {
  accuracyM: number;
  /** Draws an arrow instead of a dot. */
  headingDeg?: number;
  initial?: string;
  color?: string;
  tone?: 'normal' | 'sos' | 'stale';
}

export interface MapLine {
  id: string;
  points: readonly Coordinates[];
  /** A `gap` or an `unscored` stretch lies on top of a `route`. A `connector` joins it to a pin. */
  kind:
    | 'route'
    | 'gap'
    | 'unscored'
    | 'connector'
    | 'alternative'
    | 'walked'
    | 'trail'
    | 'closure'
    | 'boundary'
    | 'unlit'
    | 'lit';
}

export interface MapCircle extends Coordinates {
  radiusM: number;
  color: string;
}

export interface MapPadding {
  top: number;
  bottom: number;
}

export interface MapCamera {
  centre: Coordinates;
  /** Google's scale, in which the world is 256 × 2^zoom points wide. */
  zoom: number;
  headingDeg?: number;
}

export interface MapViewport {
  centre: Coordinates;
  bounds: Bounds;
  zoom: number;
}

export interface MapHandle {
  moveCamera(camera: MapCamera): void;
  fitBounds(bounds: Bounds): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  style?: StyleProp<ViewStyle>;
  accessibilityLabel: string;
  initialCamera: MapCamera;
  /** The height that panels cover. The camera centres on the rest. */
  padding?: MapPadding;
  isInteractive?: boolean;
  markers?: readonly MapMarker[];
  lines?: readonly MapLine[];
  circle?: MapCircle | null;
  position?: MapPosition | null;
  onReady?(): void;
  /** Called when the map is ready and after each camera movement. */
  onViewportChange?(viewport: MapViewport): void;
  /** Called when the user, not the app, moves the camera. */
  onUserPan?(): void;
  onPress?(coordinates: Coordinates): void;
  onLinePress?(lineId: string): void;
  onMarkerPress?(markerId: string): void;
  onMarkerDragEnd?(markerId: string, coordinates: Coordinates): void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
