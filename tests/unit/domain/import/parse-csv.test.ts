import { NO_FILTER, restrictFilter } from '@domain/import/filter-rows';
import { readImportFile } from '@domain/import/read-import-file';

import { buildFile, parseText } from '../../../support/import-builders';

const HALL = { name: 'Hall', lat: 51.45, lon: -2.59 };

describe('a CSV file', () => {
  it('gives a feature for each row', async () => {
    const { features } = await parseText(
      'name,lat,lon,phone,notes\nHall,51.45,-2.59,0117 496 0000,Ring',
    );

    expect(features).toEqual([
      {
        ...HALL,
        type: 'safe_space',
        openingHours: null,
        phone: '0117 496 0000',
        active: true,
        note: 'Ring',
        assetId: null,
      },
    ]);
  });

  it.each([
    ['semicolons and decimal commas', 'name;lat;lon\nHall;51,45;-2,59'],
    ['tabs', 'name\tlat\tlon\nHall\t51.45\t-2.59'],
    ['a title above the header', 'Safe spaces, 2026\n\nname,lat,lon\nHall,51.45,-2.59'],
    ['a byte-order mark', '\uFEFF"lat",lon,name\n51.45,-2.59,Hall'],
    ['blank rows', 'name,lat,lon\n\n,,\n  \nHall,51.45,-2.59\n\n'],
    ['other letter case and spaces', ' NAME ,Latitude ,LONGITUDE\n Hall , 51.45 , -2.59 '],
    ['mixed line ends', 'name,lat,lon\r\n\rHall,51.45,-2.59\n'],
    ['longitude first', 'lng,lat,name\n-2.59,51.45,Hall'],
    ['a repeated header', 'name,lat,lon\nname,lat,lon\nHall,51.45,-2.59'],
    ['trailing separators', 'name,lat,lon,\nHall,51.45,-2.59,,'],
    ['units in the headers', 'Site name,Lat (WGS84),Long (WGS84)\nHall,51.45,-2.59'],
    ['degrees under X and Y', 'name,X,Y\nHall,-2.59,51.45'],
    ['hemisphere letters', 'name,lat,lon\nHall,51.45° N,2.59° W'],
    ['a typographic minus', 'name,lat,lon\nHall,51.45,−2.59'],
    ['both coordinates in one column', 'name,geo_point_2d\nHall,"51.45, -2.59"'],
    ['a WKT column', 'WKT,name\nPOINT (-2.59 51.45),Hall'],
    ['an area name beside the location', 'area_name,location,lat,lon\nCentral,Hall,51.45,-2.59'],
  ])('with %s reads like the clean file', async (_variant, text) => {
    expect(await parseText(text)).toMatchObject({ features: [HALL], rejectedRows: [] });
  });

  it('names a feature after its type when the row has no name', async () => {
    const { features } = await parseText('lat,lon\n51.45,-2.59', { type: 'light' });

    expect(features[0].name).toBe('Street light');
  });

  it('shortens a name to 80 characters', async () => {
    const { features } = await parseText(`name,lat,lon\n${'a'.repeat(90)},51.45,-2.59`);

    expect(features[0].name).toBe(`${'a'.repeat(79)}…`);
  });
});

describe('a rejected row', () => {
  it.each([
    ['Hall,,', 'It has no position.'],
    ['Hall,0,0', 'It has no position.'],
    ['Hall,51.45,n/a', 'One of its two coordinates is missing.'],
    ['Hall,51.45,west', 'The coordinate “west” is not a number.'],
    ['Hall,151.45,-2.59', 'Latitude 151.45 and longitude -2.59 are not a place on Earth.'],
    [
      'Hall,-2.59,51.45',
      'Latitude and longitude look swapped: latitude is -2.59 and longitude is 51.45.',
    ],
    ['Hall,51.45,-2.59,ask', '“ask” is not a phone number.'],
    ['Hall,51,45,-2,59', 'It has 5 values, but there are 4 headers.'],
    ['Caf\uFFFD,51.45,-2.59', 'Some letters in “Caf\uFFFD” could not be read.'],
  ])('%s gives its reason', async (row, reason) => {
    const { rejectedRows } = await parseText(`name,lat,lon,phone\n${row}`);

    expect(rejectedRows).toMatchObject([
      { label: 'Line 2', reason: expect.stringContaining(reason) },
    ]);
  });

  it('has the line number of the file, after titles, blank rows and line breaks in values', async () => {
    const { rejectedRows } = await parseText(
      'Title\nname,lat,lon\n"Old\r\nHall",51.45,-2.59\n\nInn,,',
    );

    expect(rejectedRows[0].label).toBe('Line 6');
  });

  it('is recognised as swapped in a town outside Britain', async () => {
    const townBounds = { minLat: 60.16, minLon: 24.93, maxLat: 60.18, maxLon: 24.96 };

    const { rejectedRows } = await parseText('lat,lon\n24.94,60.17', { townBounds });

    expect(rejectedRows[0].reason).toContain('look swapped');
  });
});

describe('a file that cannot be read', () => {
  it.each([
    ['is empty', ' \n', 'The file has no rows to import.'],
    ['has only a header', 'name,lat,lon', 'The file has no rows to import.'],
    ['has no position columns', 'name,postcode\nHall,BS1', 'No position columns were found.'],
    ['is a workbook', 'PK\u0003\u0004\0', 'This is a workbook'],
    ['is UTF-16', 'l\0a\0t\0', 'The file is not UTF-8 text.'],
    [
      'has an unclosed quote',
      'name,lat,lon\nA,51,-2\n"B,51,-2\nC,51,-2',
      'Line 3 has a quotation mark',
    ],
  ])('says that it %s', async (_cause, text, message) => {
    await expect(parseText(text)).rejects.toThrow(message);
  });

  it('is refused unread when it exceeds 25 MB', async () => {
    const readText = jest.fn();

    const reading = readImportFile({ sizeBytes: 25 * 1024 * 1024 + 1, readText });

    await expect(reading).rejects.toThrow('The file is larger than 25 MB.');
    expect(readText).not.toHaveBeenCalled();
  });
});

describe('a filter', () => {
  const TEXT = 'name,UNIT_TYPE,lat,lon\nA,Lamp,51.45,-2.59\nB,Bollard,,\nC,LAMP,51.45,-2.58';

  const selectValues = (column, ...values) => ({
    filter: { ...NO_FILTER, conditions: [{ column, values }] },
  });

  it('keeps the rows with the value, in any letter case', async () => {
    const result = await parseText(TEXT, selectValues('unit type', 'lamp'));

    expect(result).toMatchObject({ features: [{ name: 'A' }, { name: 'C' }], rejectedRows: [] });
  });

  it('takes several values', async () => {
    const { features } = await parseText(TEXT, selectValues('name', 'A', 'C'));

    expect(features).toMatchObject([{ name: 'A' }, { name: 'C' }]);
  });

  it('excludes names with a whole word, singular or plural', async () => {
    const rows = ['Lift 2', 'North stairwells', 'Clifton Road'].map(
      (name) => `${name},51.45,-2.59`,
    );
    const filter = { ...NO_FILTER, excludedWords: ['lift', 'Stairwell'] };

    const { features } = await parseText(['location,lat,lon', ...rows].join('\n'), { filter });

    expect(features).toMatchObject([{ name: 'Clifton Road' }]);
  });

  it('is reused without the values that a newer file lacks', async () => {
    const table = await readImportFile(buildFile(TEXT));

    const { conditions } = restrictFilter(selectValues('unit type', 'lamp', 'Sign').filter, table);

    expect(conditions).toEqual([{ column: 'UNIT_TYPE', values: ['Lamp'] }]);
  });

  it('lists the columns when its own is missing', async () => {
    const parsing = parseText(TEXT, selectValues('kind', 'Lamp'));

    await expect(parsing).rejects.toThrow('The columns are: name, UNIT_TYPE, lat, lon.');
  });

  it('says when no row has the value', async () => {
    const parsing = parseText(TEXT, selectValues('UNIT_TYPE', 'Lamp', 'Sign'));

    await expect(parsing).rejects.toThrow('No row has “Sign” in the column “UNIT_TYPE”.');
  });
});
