import { calculateDistanceM } from '@domain/geometry/coordinates';
import {
  calculateLineLengthM,
  createLineLocator,
  decodePolyline,
  encodePolyline,
  projectOntoLine,
  sampleLine,
  sliceLine,
} from '@domain/geometry/polyline';

import { getPoint } from '../../../support/street-grid';

const CORNER_LINE = [getPoint(0), getPoint(100), getPoint(100, 50)];

it('keeps six decimal places through encoding', () => {
  const line = [
    { lat: 60.171321, lon: 24.941457 },
    { lat: -33.000001, lon: -70.999999 },
  ];

  expect(decodePolyline(encodePolyline(line))).toEqual(line);
});

it('projects a point onto the nearest segment', () => {
  const projection = projectOntoLine(getPoint(110, 30), CORNER_LINE);

  expect(projection.offsetM).toBeCloseTo(130, 1);
  expect(projection.distanceM).toBeCloseTo(10, 1);
});

it('slices across a corner', () => {
  const slice = sliceLine(CORNER_LINE, 80, 120);

  expect(slice).toHaveLength(3);
  expect(calculateLineLengthM(slice)).toBeCloseTo(40, 1);
});

it('slices to the end of the line by default', () => {
  expect(calculateLineLengthM(sliceLine(CORNER_LINE, 50))).toBeCloseTo(100, 1);
});

it('clamps a slice to the ends of the line', () => {
  expect(sliceLine(CORNER_LINE, -10, 500)).toEqual(CORNER_LINE);
});

it('locates an offset that is exactly at a vertex', () => {
  const cornerM = calculateDistanceM(CORNER_LINE[0], CORNER_LINE[1]);

  expect(createLineLocator(CORNER_LINE)(cornerM)).toEqual(CORNER_LINE[1]);
});

it('locates an offset that is before the previous one', () => {
  const locatePoint = createLineLocator(CORNER_LINE);
  locatePoint(140);

  expect(calculateDistanceM(locatePoint(30), getPoint(30))).toBeCloseTo(0, 1);
});

it('carries the sampling interval around a corner', () => {
  const samples = sampleLine(CORNER_LINE, 40);

  expect(samples).toHaveLength(4);
  expect(calculateDistanceM(samples[3], getPoint(100, 20))).toBeCloseTo(0, 1);
});

it('samples a line of zero length once', () => {
  expect(sampleLine([getPoint(0), getPoint(0)], 20)).toEqual([getPoint(0)]);
});
