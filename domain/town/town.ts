import type { Coordinates } from '../geometry/coordinates';
import { type TownConfig, townConfigSchema } from '../schemas/town';

/** The contents of `town/`. The large files are loaded on first use. */
export interface TownFiles {
  config: unknown;
  loadStreets(): unknown;
  loadPlaces(): unknown;
}

export interface Town {
  config: TownConfig;
  /** Returns null when no named street is near. The first call loads the street graph. */
  findNearestStreetName(position: Coordinates): string | null;
}

export function createTown(files: TownFiles): Town {
  return { config: townConfigSchema.parse(files.config), findNearestStreetName: () => null };
}
