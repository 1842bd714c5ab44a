import type { Coordinates } from './coordinates';

/** Returns a universal link that opens the position in the recipient's maps app or browser. */
export function buildMapLink({ lat, lon }: Coordinates): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(5)}%2C${lon.toFixed(5)}`;
}
