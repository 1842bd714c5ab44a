import type { Destination } from '@domain/schemas/route';

export interface RouteParams {
  destination: Destination;
  /** The phone then draws the shortest path itself when offline or during an SOS. */
  isSafeSpace?: boolean;
  /** A start that the user chose. Without it, the route starts at their position. */
  origin?: Destination;
}

/** With `startFor`, the screen chooses the start of that route instead of a destination. */
export type PlaceChoiceParams = { startFor: RouteParams } | undefined;

export type RouteScreenParams = {
  Search: PlaceChoiceParams;
  ChooseOnMap: PlaceChoiceParams;
  Route: RouteParams;
  Following: undefined;
};
