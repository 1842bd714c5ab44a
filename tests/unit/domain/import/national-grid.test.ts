import { calculateDistanceM } from '@domain/geometry/coordinates';

import { parseText } from '../../../support/import-builders';

/** Caister water tower, the worked example in Ordnance Survey's guide to coordinate systems. */
const CAISTER = { lat: 52.657979, lon: 1.716052 };

describe('a British National Grid position', () => {
  it.each([
    'Easting,Northing\n651409.9,313177.3',
    'X,Y\n651409.9,313177.3',
    'FEAT_EAST;FEAT_NORTH\n651409,9;313177,3',
    'x_coord,y_coord\n"651,410","313,177"',
    'lat,lon,eastings,northings\n,,651410,313177',
  ])('in %j is converted to within 5 m', async (text) => {
    const { features } = await parseText(text);

    expect(calculateDistanceM(features[0], CAISTER)).toBeLessThan(5);
  });

  it('is reported as swapped when only the exchanged values are on land', async () => {
    const { rejectedRows } = await parseText('easting,northing\n173000,359000');

    expect(rejectedRows[0].reason).toBe(
      'Easting and northing look swapped: easting is 173000 and northing is 359000.',
    );
  });

  it('is rejected when it belongs to another grid', async () => {
    const { rejectedRows } = await parseText('x,y\n385000,6672000');

    expect(rejectedRows[0].reason).toContain('not on the British National Grid');
  });
});
