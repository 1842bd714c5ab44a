import type { Coordinates } from '../geometry/coordinates';
import { parsePlaces, type Place } from '../places/place';
import { type TownConfig, townConfigSchema } from '../schemas/town';
import { streetDataSchema } from '../streets/street-data';
import {
  createStreetGraph,
  findNearestStreetName,
  type StreetGraph,
} from '../streets/street-graph';

/** The contents of `town/`. The large files are loaded on first use. */
export interface TownFiles {
  config: unknown;
  loadStreets(): unknown;
  loadPlaces(): unknown;
}

export interface Town {
  config: TownConfig;
  /** The first call loads the street graph. */
  getStreetGraph(): StreetGraph;
  /** The first call loads the place list. */
  getPlaces(): Place[];
  /** Returns null when no named street is near. The first call loads the street graph. */
  findNearestStreetName(position: Coordinates): string | null;
}

export function createTown(files: TownFiles): Town {
  let graph: StreetGraph | undefined;
  let places: Place[] | undefined;
  const getStreetGraph = () =>
    (graph ??= createStreetGraph(streetDataSchema.parse(files.loadStreets())));

  return {
    config: townConfigSchema.parse(files.config),
    getStreetGraph,
    getPlaces: () => (places ??= parsePlaces(files.loadPlaces())),
    findNearestStreetName: (position) => findNearestStreetName(getStreetGraph(), position),
  };
}
