import { parseText } from '../../../support/import-builders';

const HEADER = 'name,lat,lon,hours\n';
const ROW = 'Hall,51.45,-2.59,24/7\n';

const buildGeoJson = (featureCount, buildProperties) =>
  JSON.stringify({
    features: Array.from({ length: featureCount }, (_, index) => ({
      properties: buildProperties(index),
    })),
  });

describe('a file past a limit', () => {
  it.each([
    ['20 MB of blank lines', () => HEADER + '\n'.repeat(20e6) + ROW, 'more than 1,500,000 lines'],
    ['millions of columns', () => `lat,lon${',a'.repeat(3e6)}\n1,1`, 'more than 500 columns'],
    [
      'a row of millions of cells',
      () => HEADER + ','.repeat(5e6),
      'longer than 250,000 characters',
    ],
    ['too many rows', () => HEADER + 'a\n'.repeat(200_001), 'can have 200,000 rows'],
    [
      'a different property for each feature',
      () => buildGeoJson(5_000, (index) => ({ [`p${index}`]: 1 })),
      'more than 500 columns',
    ],
    [
      'deep nesting',
      () => `{"features":${'['.repeat(1e5)}${']'.repeat(1e5)}}`,
      'more than 32 levels',
    ],
    [
      'a million objects',
      () => `{"features":[${'{},'.repeat(1e6)}{}]}`,
      'more than 1,000,000 objects',
    ],
  ])('is refused for %s', async (_cause, buildText, message) => {
    await expect(parseText(buildText())).rejects.toThrow(message);
  });
});

describe('a file within the limits', () => {
  it('is read past 200,000 carriage returns', async () => {
    const { features } = await parseText(`${HEADER}${'\r'.repeat(200_000)}${ROW}`);

    expect(features).toHaveLength(1);
  });

  it.each([
    ['hours', `Hall,51.45,-2.59,"${'Mo, '.repeat(25_000)}"`],
    ['coordinate', `Hall,${'1'.repeat(100_000)}x,-2.59`],
  ])('rejects only the row with a 100 KB %s cell', async (_column, row) => {
    expect(await parseText(`${HEADER}${ROW}${row}`)).toMatchObject({
      features: [{ name: 'Hall' }],
      rejectedRows: [{ label: 'Line 3' }],
    });
  });

  it('keeps quoted line breaks and line numbers across the chunks of a long file', async () => {
    const rows = '"Old\n""Hall""",51.45,-2.59\n'.repeat(20_000);

    const { features, rejectedRows } = await parseText(`${HEADER}${rows}Inn,,`);

    expect(new Set(features.map(({ name }) => name))).toEqual(new Set(['Old "Hall"']));
    expect(rejectedRows).toMatchObject([{ label: 'Line 40002' }]);
  });
});
