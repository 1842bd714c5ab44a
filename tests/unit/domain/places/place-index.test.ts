import { createPlaceIndex } from '@domain/places/place-index';

import { getPoint } from '../../../support/street-grid';

function buildPlace(name, eastM, category = 'shop', englishName = null) {
  return { id: `${name} ${eastM}`, name, englishName, category, address: null, ...getPoint(eastM) };
}

const index = createPlaceIndex(
  [
    buildPlace('Pääposti', 100),
    buildPlace('Tuomiokirkko', 200, 'worship', 'Helsinki Cathedral'),
    buildPlace('St Mary’s Church', 300, 'worship'),
    buildPlace('Corner Market', 900),
    buildPlace('Corner Market', 400),
    buildPlace('Market', 950),
    buildPlace('Marker Studio', 10),
    buildPlace('Temple Meads', 800, 'station'),
    buildPlace('Station Road', 500, 'street'),
    buildPlace('1 Station Road', 520, 'address'),
    buildPlace('12 Station Road', 510, 'address'),
  ],
  'Millford',
);
const searchIds = (text) => index.search(text, getPoint(0)).map(({ place }) => place.id);

it.each([
  ['case and accents', 'PAAPOSTI', 'Pääposti 100'],
  ['a prefix', 'tuom', 'Tuomiokirkko 200'],
  ['the English name', 'cathedral', 'Tuomiokirkko 200'],
  ['a missing letter', 'tuomiokirko', 'Tuomiokirkko 200'],
  ['swapped letters', 'cahtedral', 'Tuomiokirkko 200'],
  ['a missing apostrophe', 'st marys', 'St Mary’s Church 300'],
  ['words in another order', 'church mary', 'St Mary’s Church 300'],
  ['an abbreviated road', 'station rd', 'Station Road 500'],
  ['a house number after the street', 'station road 12', '12 Station Road 510'],
])('matches with %s', (_name, text, expectedId) => {
  expect(searchIds(text)).toEqual([expectedId]);
});

it('ranks an exact name first, then by distance, then fuzzy matches', () => {
  expect(searchIds('market')).toEqual([
    'Market 950',
    'Corner Market 400',
    'Corner Market 900',
    'Marker Studio 10',
  ]);
});

it('finds a station by its kind, and excludes addresses without a number', () => {
  expect(searchIds('station')).toEqual(['Temple Meads 800', 'Station Road 500']);
});

it('matches a house number exactly', () => {
  expect(searchIds('1 station')).toEqual(['1 Station Road 520']);
});

it.each(['', '   ', '?!', 'xylophone'])('finds nothing for %j', (text) => {
  expect(searchIds(text)).toEqual([]);
});

it('gives no distance without a position', () => {
  expect(index.search('tuom', null)).toMatchObject([{ distanceM: null }]);
});

it('ranks the shortest name first without a position', () => {
  expect(index.search('mark', null).map(({ place }) => place.name)[0]).toBe('Market');
});

it('returns at most the limit', () => {
  expect(index.search('market', getPoint(0), 2)).toHaveLength(2);
});
