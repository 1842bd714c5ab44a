import type { Destination } from '@domain/schemas/route';

export type RouteScreenParams = {
  Search: undefined;
  /** With `isSafeSpace`, the phone draws the shortest path itself when the server is unreachable. */
  Route: { destination: Destination; isSafeSpace?: boolean };
  Following: undefined;
};
