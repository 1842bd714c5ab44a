import { parseText } from '../../../support/import-builders';

async function parseRow(headers, values, options?) {
  const { features } = await parseText(`lat,lon,${headers}\n51.45,-2.59,${values}`, options);
  return features[0];
}

describe('a name', () => {
  it.each([
    ['location', '/King Street', 'King Street'],
    ['name', '/King Street', 'King Street'],
    ['location,street', '/King Street,Welsh Back', 'Welsh Back, at King Street'],
    [
      'location,street',
      'O/S 2 Nr J/O Tucker Street,Champion Square',
      'Champion Square, outside 2 near junction of Tucker Street',
    ],
    ['location,street', 'o/s 4 Mill Lane,Mill Lane', 'Outside 4 Mill Lane'],
    ['location,street', ',Mill Lane', 'Mill Lane'],
    ['Street Name,Ward Name,Location', 'MILL LANE,CENTRAL,"(51.451, -2.59)"', 'MILL LANE'],
    ['name,street', 'Op Shop,Mill Lane', 'Op Shop'],
  ])('under %s is read from %s', async (headers, values, expected) => {
    expect((await parseRow(headers, values)).name).toBe(expected);
  });
});

describe('a phone number', () => {
  it.each([
    '0117 496 0000 ext. 12',
    '0117 496 0000 x12',
    '0117 496 0000 (option 2)',
    '0117 496 0000 / 07700 900123',
  ])('keeps the rest of %s in the note', async (text) => {
    expect(await parseRow('phone', text)).toMatchObject({
      phone: '0117 496 0000',
      note: `Phone: ${text}.`,
    });
  });
});

describe('hours', () => {
  it('are kept for a guardian', async () => {
    const { openingHours } = await parseRow('duty hours', 'Fri 10pm-4am', { type: 'guardian' });

    expect(openingHours).toEqual([[], [], [], [], [['22:00', '04:00']], [], []]);
  });

  it('mention a rule for public holidays in the note', async () => {
    const { note } = await parseRow('hours', 'Mo-Fr 09:00-17:00; PH off');

    expect(note).toBe('It may be closed or keep other hours on public holidays.');
  });
});

describe('an asset id', () => {
  it('is preferred to the row number of a GIS export', async () => {
    expect((await parseRow('OBJECTID,UNITID', '1,SL0412')).assetId).toBe('SL0412');
  });

  it('is not read from a column of repeated codes', async () => {
    const { features } = await parseText(
      `asset number,lat,lon\n${'20801,51.45,-2.59\n'.repeat(5)}`,
    );

    expect(features[0].assetId).toBeNull();
  });
});

describe('an address', () => {
  it('is looked up without its town when the whole is not found', async () => {
    const findPlace = (query) =>
      query === '1 Mill Lane' ? { name: query, lat: 51.45, lon: -2.59 } : undefined;

    const { features } = await parseText('name,address\nHall,"1 Mill Lane, Bristol"', {
      findPlace,
    });

    expect(features).toMatchObject([{ name: 'Hall', lat: 51.45, lon: -2.59 }]);
  });

  it('rejects its row when it is not found', async () => {
    const { rejectedRows } = await parseText('name,address\nHall,1 Mill Lane');

    expect(rejectedRows[0].reason).toBe(
      'It has no position, and “1 Mill Lane” was not found in the town.',
    );
  });
});

it('requires a type', async () => {
  await expect(parseText('lat,lon\n51.45,-2.59', { type: null })).rejects.toThrow(
    'Choose what the rows are',
  );
});
