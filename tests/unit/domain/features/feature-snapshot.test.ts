import { encodeChunks, parseChunk } from '@domain/features/feature-snapshot';

import { buildFeature } from '../../../support/builders';

const buildLights = (count, fields = {}) =>
  Array.from({ length: count }, (_, index) =>
    buildFeature({ id: `light-${index}`, type: 'light', lat: 51.5, lon: -2.5, ...fields }),
  );

it('puts the safe spaces in the first chunk', () => {
  const [firstChunk] = encodeChunks([...buildLights(3), buildFeature({ id: 'hall' })]);

  expect(parseChunk(firstChunk).map(({ id }) => id)).toEqual(['hall']);
});

it('stores 50,000 features in 17 chunks', () => {
  expect(encodeChunks(buildLights(50_000))).toHaveLength(17);
});

describe('with the longest notes in a three-byte script', () => {
  const lights = buildLights(1_500, { note: '灯'.repeat(500) });

  it('keeps each chunk within the 1 MiB of a document', () => {
    const byteCounts = encodeChunks(lights).map(({ rows }) => Buffer.byteLength(rows));

    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });

  it('keeps every feature', () => {
    expect(encodeChunks(lights).flatMap(parseChunk)).toEqual(lights);
  });
});

it.each([undefined, {}, { rows: '[["a",1' }, { rows: '[["a",9,"Lamp",1,2]]' }])(
  'parses the chunk %j as null',
  (data) => {
    expect(parseChunk(data)).toBeNull();
  },
);
