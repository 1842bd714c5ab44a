import type { MapFeature } from '@domain/schemas/feature';
import type { Destination } from '@domain/schemas/route';

import type { SavedPlaceKind } from './saved-place';

export interface RouteParams {
  destination: Destination;
  /** The phone then draws the shortest path itself when offline or during an SOS. */
  isSafeSpace?: boolean;
  /** A start that the user chose. Without it, the route starts at their position. */
  origin?: Destination;
  /** Route opens with the choices of the last walk to this place. */
  savedPlaceKind?: SavedPlaceKind;
}

/** The screen chooses the start of `startFor`, the place to save as `saveAs`, or a destination. */
export type PlaceChoiceParams = { startFor?: RouteParams; saveAs?: SavedPlaceKind } | undefined;

export type RouteScreenParams = {
  Search: PlaceChoiceParams;
  ChooseOnMap: PlaceChoiceParams;
  Route: RouteParams;
  Following: undefined;
  /** Without `feature`, the pin starts at the walker's position. */
  Report: { feature?: MapFeature };
};
