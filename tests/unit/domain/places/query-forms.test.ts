import { parsePlaces } from '@domain/places/place';
import { createPlaceIndex } from '@domain/places/place-index';

import { buildTown } from '../../../../scripts/town/build-town';
import { createGrid, getPoint } from '../../../support/street-grid';

const buildAddress = (number, postcode = 'ZZ1 4AB') => ({
  'addr:housenumber': number,
  'addr:street': 'Mill Lane',
  'addr:postcode': postcode,
});

const { extract } = createGrid(
  `
  d         e         f
   ghijklmnopqrstuvwxyz
  a---------b---------c
  `,
  {
    abc: { name: 'Mill Lane', loc_name: 'Westside' },
    ad: { name: "St Anne's Road", loc_name: 'Westside' },
    be: { name: 'Saint Luke Street', loc_name: 'Westside' },
    cf: { name: 'Bridge Street', 'name:cy': 'Stryd y Bont' },
  },
  {
    g: buildAddress('4'),
    h: buildAddress('10-16'),
    i: buildAddress('22A'),
    j: buildAddress('31;33', 'ZZ1 4AD'),
    k: { amenity: 'fast_food', name: "Pat's Fish & Chips" },
    l: {
      amenity: 'hospital',
      name: 'Millford Royal Infirmary',
      short_name: 'MRI',
      emergency: 'yes',
    },
    m: {
      amenity: 'theatre',
      name: 'The Lantern',
      old_name: 'Guild Hall',
      alt_name: 'Corn Exchange;The Lamp',
    },
    n: { amenity: 'pharmacy', name: 'Harpers', ...buildAddress('40') },
    o: { amenity: 'taxi' },
    p: { highway: 'bus_stop', name: 'Stockmann' },
    q: { amenity: 'parking', name: 'Stockmann Q-Park' },
    r: { shop: 'department_store', name: 'Stockmann' },
    s: { railway: 'station', usage: 'tourism', name: 'Steam Halt' },
    t: { railway: 'station', name: 'Millford Central' },
    u: { shop: 'mall', name: 'Forum' },
    v: { place: 'suburb', name: 'Old Market' },
    w: { 'addr:housename': 'Tudor House', 'addr:street': 'Mill Lane' },
    x: { amenity: 'bar', name: 'Unit 5' },
    y: { amenity: 'pharmacy', name: 'Harpers', 'addr:street': 'Bridge Street' },
    z: { 'addr:housenumber': '8, 2nd floor', 'addr:street': 'Bridge Street' },
  },
);
const { places } = buildTown(extract, {
  name: 'Millford',
  timeZone: 'Europe/London',
  emergencyNumber: '999',
  emergencyAdvice: null,
});
const index = createPlaceIndex(parsePlaces(places), 'Millford');
const searchPlaces = (text) => index.search(text, getPoint(0));
const searchNames = (text) => searchPlaces(text).map(({ place }) => place.name);

describe.each([
  [
    'a house number',
    [
      ['10 Mill Lane', '10-16 Mill Lane'],
      ['12 Mill Lane', '10-16 Mill Lane'],
      ['10-16 Mill Lane', '10-16 Mill Lane'],
      ['33 Mill Lane', '31, 33 Mill Lane'],
      ['22 a Mill Lane', '22A Mill Lane'],
      ['Mill Lane 22 a', '22A Mill Lane'],
      ['22 Mill Lane', '22A Mill Lane'],
      ['8 Bridge Street', '8 Bridge Street'],
      ['4 m', '4 Mill Lane'],
    ],
  ],
  [
    'an unmapped number',
    [
      ['7 Mill Lane', 'Mill Lane'],
      ['13 Mill Lane', 'Mill Lane'],
      ['2 St Annes Road, Millford', "St Anne's Road"],
    ],
  ],
  [
    'an abbreviation',
    [
      ["Saint Anne's Road", "St Anne's Road"],
      ['St Luke Street', 'Saint Luke Street'],
      ['Bridge St', 'Bridge Street'],
      ['St. Annes Rd', "St Anne's Road"],
      ['4 Mill Ln', '4 Mill Lane'],
      ['pats fish and chips', "Pat's Fish & Chips"],
    ],
  ],
  [
    'words beyond the name',
    [
      ['4 Mill Lane', '4 Mill Lane'],
      ['4 Mill Lane, Millford', '4 Mill Lane'],
      ['4 Mill Lane, Millf', '4 Mill Lane'],
      ['4 Mill Lane ZZ1 4AB', '4 Mill Lane'],
      ['4 Mill Lane ZZ9 9ZZ', '4 Mill Lane'],
      ['4 Mill Lane Old Market Millford zz14ab UK', '4 Mill Lane'],
      ['4 Mill Lane, Unmapped Village', '4 Mill Lane'],
      ['Bridge Street Millford', 'Bridge Street'],
      ['Harpers Mill Lane', 'Harpers'],
      ['Mill Lane Harpers', 'Harpers'],
      ['Lantern theatre', 'The Lantern'],
    ],
  ],
  [
    'a flat',
    [
      ['Flat 10, 4 Mill Lane', '4 Mill Lane'],
      ['flat b 4 mill lane', '4 Mill Lane'],
      ['4 Mill Lane, Apt 2a', '4 Mill Lane'],
      ['Top floor flat, 4 Mill Lane', '4 Mill Lane'],
      ['10/4 Mill Lane', '4 Mill Lane'],
      ['Flat 2, Unmapped Court, 4 Mill Lane', '4 Mill Lane'],
      ['Flat 2, Tudor House', 'Tudor House'],
      ['Unit 5', 'Unit 5'],
    ],
  ],
  [
    'a postcode',
    [
      ['ZZ1 4AB', 'ZZ1 4AB'],
      ['zz14ad', 'ZZ1 4AD'],
      ['40 ZZ1 4AB', '40 Mill Lane'],
    ],
  ],
  [
    'another name',
    [
      ['MRI', 'Millford Royal Infirmary'],
      ['A&E', 'Millford Royal Infirmary'],
      ['Guild Hall', 'The Lantern'],
      ['Corn Exchange', 'The Lantern'],
      ['the lamp', 'The Lantern'],
      ['Stryd y Bont', 'Bridge Street'],
      ['8 Stryd y Bont', '8 Bridge Street'],
    ],
  ],
  [
    'a typo',
    [
      ['Fourm', 'Forum'],
      ['oFrum', 'Forum'],
      ['Lnate', 'The Lantern'],
      ['Garpers', 'Harpers'],
      ['4 Mlil Lane', '4 Mill Lane'],
    ],
  ],
  [
    'a kind of place',
    [
      ['train station', 'Millford Central'],
      ['taxi rank', 'Taxi rank'],
      ['pharmacy', 'Harpers'],
      ['nearest chemist', 'Harpers'],
      ['bus stop', 'Stockmann'],
      ['bus stops near me', 'Stockmann'],
    ],
  ],
])('with %s', (_form, cases) => {
  it.each(cases)('finds %j as %j first', (text, expectedName) => {
    expect(searchNames(text)[0]).toBe(expectedName);
  });
});

it('ranks a shop above the nearer stop and car park that are named after it', () => {
  expect(searchPlaces('Stokmann').map(({ place }) => place.category)).toEqual([
    'shop',
    'bus_stop',
    'parking',
  ]);
});

it('finds the branch on the street that is typed', () => {
  expect(searchPlaces('Harpers Bridge St').map(({ place }) => place.address)).toEqual([
    'Bridge Street',
  ]);
});

it('reports the other name that matched', () => {
  expect(searchPlaces('guild')[0].otherName).toBe('Guild Hall');
});

it('does not offer a heritage railway as a train station', () => {
  expect(searchNames('train station')).toEqual(['Millford Central']);
});

it('does not treat a district as the name of each of its streets', () => {
  expect(searchNames('Westside')).toEqual([]);
});

it.each(['4 Mill Pond Road', 'Nowhere Lane, Millford', 'ZZ9 9ZZ', '4 ZZ1 4AD'])(
  'offers no other place for %j',
  (text) => {
    expect(searchNames(text)).toEqual([]);
  },
);
