import { createIncrementalTask } from '../incremental-task';
import { parsePlaceList, type Place, type PlaceList } from '../places/place';
import {
  describePosition,
  type MeasuredPosition,
  type PositionDescription,
} from '../places/position-description';
import { type TownConfig, townConfigSchema } from '../schemas/town';
import { parseStreetGraphInSteps, type StreetGraph } from '../streets/street-graph';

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
  /** Loads the street graph without blocking the thread for long. */
  loadStreetGraph(): Promise<StreetGraph>;
  /** The first call loads the place list. */
  getPlaces(): Place[];
  /** For work in steps: it creates each place only when it is reached. */
  iteratePlaces(): Iterable<Place>;
  /** For an emergency call. Needs neither the street graph nor the search index. */
  describePosition(position: MeasuredPosition): PositionDescription | null;
}

export function createTown(files: TownFiles): Town {
  const graphTask = createIncrementalTask(() => parseStreetGraphInSteps(files.loadStreets()));
  const config = townConfigSchema.parse(files.config);
  let placeList: PlaceList | undefined;
  const getPlaceList = () => (placeList ??= parsePlaceList(files.loadPlaces()));
  let places: Place[] | undefined;

  return {
    config,
    getStreetGraph: graphTask.getResult,
    loadStreetGraph: graphTask.waitForResult,
    getPlaces: () => (places ??= getPlaceList().getAll()),
    iteratePlaces: () => getPlaceList().iterate(),
    describePosition: (position) => describePosition(getPlaceList(), config, position),
  };
}
