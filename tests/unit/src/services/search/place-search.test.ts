import { createTown } from '@domain/town/town';

import { createPlaceSearch } from '@/services/search/place-search';

import { simulateSlowSteps } from '../../../../support/slow-steps';

const VERSION_1_CONFIG = {
  formatVersion: 1,
  name: 'Millford',
  timeZone: 'Europe/London',
  emergencyNumber: '999',
  emergencyAdvice: null,
  credit: '© OpenStreetMap contributors',
  bounds: { minLat: 51.44, minLon: -2.6, maxLat: 51.46, maxLon: -2.58 },
  centre: { lat: 51.45, lon: -2.59 },
};
const VERSION_1_PLACES = [
  ['Central', 'Central Station', 'station', '1 Mill Lane', 51.455, -2.59],
  ['10-16 Mill Lane', null, 'address', null, 51.45, -2.59],
  ['Unit 4 Mill Lane', null, 'address', null, 51.452, -2.59],
  ['Mill Lane', null, 'street', null, 51.451, -2.59],
];

function createVersion1Town(places = VERSION_1_PLACES) {
  return createTown({ config: VERSION_1_CONFIG, loadStreets: jest.fn(), loadPlaces: () => places });
}

it.each([
  ['12 Mill Ln, Millford ZZ1 4AB', '10-16 Mill Lane'],
  ['Unit 4 Mill Lane', 'Unit 4 Mill Lane'],
  ['train station', 'Central'],
])('finds %j in a town of format version 1', (text, expectedName) => {
  const matches = createPlaceSearch(createVersion1Town()).search(text, null);

  expect(matches[0].place.name).toBe(expectedName);
});

it('describes a position in a town of format version 1', () => {
  const description = createVersion1Town().describePosition({
    lat: 51.45,
    lon: -2.59,
    accuracyM: 5,
  });

  expect(description).toMatchObject({
    preposition: 'near',
    name: '10-16 Mill Lane',
    townName: 'Millford',
  });
});

it('yields to the event loop while it builds the index', async () => {
  simulateSlowSteps();
  const places = Array.from({ length: 2_000 }, () => VERSION_1_PLACES[0]);
  const placeSearch = createPlaceSearch(createVersion1Town(places));

  const preparation = placeSearch.prepare();
  await new Promise((resolve) => setTimeout(resolve));
  const wasReadyAfterOneTurn = placeSearch.isReady();
  await preparation;

  expect([wasReadyAfterOneTurn, placeSearch.isReady()]).toEqual([false, true]);
});
