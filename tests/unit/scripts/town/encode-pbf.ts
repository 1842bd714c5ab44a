// Field numbers are from OpenStreetMap's fileformat.proto and osmformat.proto.
import { deflateSync } from 'node:zlib';

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

const encodeZigzag = (value: number) => (value < 0 ? -2 * value - 1 : 2 * value);
const encodeNumber = (field: number, value: number) => [field * 8, ...encodeVarint(value)];
const encodeBytes = (field: number, bytes: number[]) => [
  field * 8 + 2,
  ...encodeVarint(bytes.length),
  ...bytes,
];
const encodeText = (field: number, text: string) => encodeBytes(field, [...Buffer.from(text)]);
const encodeDeltas = (field: number, deltas: number[]) =>
  encodeBytes(field, deltas.map(encodeZigzag).flatMap(encodeVarint));

function encodeBlock(type: string, content: number[]): number[] {
  const blob = encodeBytes(3, [...deflateSync(Buffer.from(content))]);
  const header = [...encodeText(1, type), ...encodeNumber(3, blob.length)];
  return [0, 0, 0, header.length, ...header, ...blob];
}

/** Returns an .osm.pbf file that holds two nodes joined by the residential street Mill Lane. */
export function encodePbf(): Buffer {
  const strings = ['', 'highway', 'residential', 'name', 'Mill Lane'].flatMap((text) =>
    encodeText(1, text),
  );
  const denseNodes = [
    ...encodeDeltas(1, [1, 1]),
    ...encodeDeltas(8, [514_500_000, 0]),
    ...encodeDeltas(9, [-25_900_000, 20_000]),
  ];
  const way = [
    ...encodeNumber(1, 1),
    ...encodeBytes(2, [1, 3]),
    ...encodeBytes(3, [2, 4]),
    ...encodeDeltas(8, [1, 1]),
  ];
  return Buffer.from([
    ...encodeBlock('OSMHeader', encodeText(4, 'DenseNodes')),
    ...encodeBlock('OSMData', [
      ...encodeBytes(1, strings),
      ...encodeBytes(2, encodeBytes(2, denseNodes)),
      ...encodeBytes(2, encodeBytes(3, way)),
    ]),
  ]);
}
