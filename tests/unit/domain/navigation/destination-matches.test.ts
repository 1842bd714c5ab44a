import { convertSafeSpaceToPlace, mergeMatches } from '@domain/navigation/destination-matches';

import { buildFeature, buildPosition } from '../../../support/builders';

function buildPlaceMatch(name: string, eastM = 0) {
  const place = convertSafeSpaceToPlace(buildFeature({ name, ...buildPosition(eastM) }));
  return { place, distanceM: eastM };
}

const hotel = { ...buildPlaceMatch('Station Hotel'), safeSpace: buildFeature() };

it('lists a safe space after the two best places', () => {
  const places = ['Central Station', 'Station Road', 'Station Café'].map((name) =>
    buildPlaceMatch(name),
  );

  expect(mergeMatches(places, [hotel]).map(({ place }) => place.name)).toEqual([
    'Central Station',
    'Station Road',
    'Station Hotel',
    'Station Café',
  ]);
});

it('lists a venue that is also a safe space once, as the safe space', () => {
  expect(mergeMatches([buildPlaceMatch('station hotel', 20)], [hotel])).toEqual([hotel]);
});

it('keeps another branch of the same name', () => {
  const otherBranch = buildPlaceMatch('Station Hotel', 400);

  expect(mergeMatches([otherBranch], [hotel])).toEqual([otherBranch, hotel]);
});
