import { formatPositionHeading } from '@domain/places/position-description';
import { createTown } from '@domain/town/town';

import { buildTown } from '../../../../scripts/town/build-town';
import { createGrid, getPoint } from '../../../support/street-grid';

const { extract } = createGrid(
  `
  a-----------------------------b
   h         v         n
  c
  `,
  { ab: { name: 'Bridge Street' }, ac: { highway: 'footway' } },
  {
    h: {
      amenity: 'cafe',
      name: 'Nora’s',
      'addr:housenumber': '12',
      'addr:street': 'Bridge Street',
    },
    v: { amenity: 'theatre', name: 'The Lantern', 'addr:street': 'Back Lane' },
    n: { place: 'neighbourhood', name: 'Old Market' },
  },
);
const data = buildTown(extract, {
  name: 'Millford',
  timeZone: 'Europe/London',
  emergencyNumber: '999',
  emergencyAdvice: null,
});
const loadStreets = jest.fn();
const town = createTown({ config: data.config, loadStreets, loadPlaces: () => data.places });

function describePoint(eastM, northM, accuracyM) {
  const description = town.describePosition({ ...getPoint(eastM, northM), accuracyM });
  return description && `${formatPositionHeading(description)}, ${description.townName}`;
}

it.each([
  [30, 'Near 12 Bridge Street, Millford'],
  [31, 'Near Bridge Street, Millford'],
  [100, 'Near Bridge Street, Millford'],
  [101, 'In the Old Market area, Millford'],
  [500, 'In the Old Market area, Millford'],
  [501, null],
])('describes a fix with an accuracy of %i m as %s', (accuracyM, expected) => {
  expect(describePoint(20, -20, accuracyM)).toBe(expected);
});

it('names a venue with the street that the position is on', () => {
  expect(describePoint(220, -10, 5)).toBe('Near The Lantern, Bridge Street, Millford');
});

it('names only the street when no address or venue is near', () => {
  expect(describePoint(120, -1, 5)).toBe('Near Bridge Street, Millford');
});

it('names no area outside the map', () => {
  expect(describePoint(420, 300, 5)).toBeNull();
});

it('returns null far from the town', () => {
  expect(describePoint(50_000, 0, 5)).toBeNull();
});

it('does not load the street graph', () => {
  describePoint(120, -1, 50);

  expect(loadStreets).not.toHaveBeenCalled();
});
