import { parseText } from '../../../support/import-builders';

const buildFeature = (geometry, properties = {}) => ({ type: 'Feature', geometry, properties });
const buildPoint = (...coordinates) => ({ type: 'Point', coordinates });
const parseCollection = (features, members = {}) =>
  parseText(JSON.stringify({ type: 'FeatureCollection', features, ...members }));

describe('a GeoJSON file', () => {
  it.each([
    ['a point', buildPoint(-2.59, 51.45)],
    ['a point with a height', buildPoint(-2.59, 51.45, 12)],
    ['a MultiPoint of one', { type: 'MultiPoint', coordinates: [[-2.59, 51.45]] }],
  ])('gives a feature for %s', async (_kind, geometry) => {
    const { features } = await parseCollection([buildFeature(geometry, { location: 'Hall' })]);

    expect(features).toMatchObject([{ name: 'Hall', lat: 51.45, lon: -2.59 }]);
  });

  it('treats blank and null notes as absent', async () => {
    const { features } = await parseCollection(
      [' ', null].map((notes) => buildFeature(buildPoint(-2.59, 51.45), { notes })),
    );

    expect(features.map(({ note }) => note)).toEqual([null, null]);
  });

  it('reads the id member of a feature as its asset id', async () => {
    const { features } = await parseCollection([
      { ...buildFeature(buildPoint(-2.59, 51.45)), id: 7 },
    ]);

    expect(features[0].assetId).toBe('7');
  });

  it('converts grid coordinates', async () => {
    const crs = { properties: { name: 'urn:ogc:def:crs:EPSG::27700' } };

    const { features } = await parseCollection([buildFeature(buildPoint(651410, 313177))], { crs });

    expect(features[0].lat).toBeCloseTo(52.658, 3);
  });

  it('names each feature that it rejects', async () => {
    const line = {
      type: 'LineString',
      coordinates: [
        [0, 51],
        [1, 51],
      ],
    };

    const { rejectedRows } = await parseCollection([
      buildFeature(line),
      buildFeature(null),
      buildFeature(buildPoint(51.45, -2.59)),
      7,
    ]);

    expect(rejectedRows).toMatchObject([
      { label: 'Feature 1', reason: 'It is a LineString. Only single points can be imported.' },
      { label: 'Feature 2', reason: 'It has no position.' },
      { label: 'Feature 3', reason: expect.stringContaining('look swapped') },
      { label: 'Feature 4', reason: 'It is not a GeoJSON feature.' },
    ]);
  });

  it('is refused in another coordinate system', async () => {
    const crs = { properties: { name: 'EPSG:29903' } };

    const parsing = parseCollection([buildFeature(buildPoint(333000, 374000))], { crs });

    await expect(parsing).rejects.toThrow('The file uses the coordinate system “EPSG:29903”.');
  });

  it('is refused when it is truncated', async () => {
    await expect(parseText('{"features": [')).rejects.toThrow('The file is not valid GeoJSON');
  });
});
