// The large files are required on first use, so that launch does not wait for them to be parsed.
import { createTown } from '@domain/town/town';

import config from './town/town.json';

export const bundledTown = createTown({
  config,
  loadStreets: () => require('./town/streets.json'),
  loadPlaces: () => require('./town/places.json'),
});
