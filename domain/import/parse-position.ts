import { type Bounds, type Coordinates, isWithinBounds } from '../geometry/coordinates';
import type { ColumnMapping, CoordinateSystem } from './columns';
import { importMessages } from './import-messages';
import { getValue, ImportError, type ImportRow } from './import-table';
import { convertGridReference } from './national-grid';

interface PositionText {
  system: CoordinateSystem;
  x: string;
  y: string;
}

const BRITISH_ISLES: Bounds = { minLat: 49.8, minLon: -10.7, maxLat: 60.9, maxLon: 1.8 };

/** Longer text is no position, and would make the patterns backtrack. */
const MAX_POSITION_LENGTH = 100;

const DEGREES_PATTERN = /^([+-]?(?:\d+[.,]?\d*|[.,]\d+)(?:e[+-]?\d+)?) ?°? ?([nsew])?$/i;
const METRES_PATTERN = /^(\d{1,3}(?:[,. ’']\d{3})+|\d+)(?:[.,](\d+))?$/;
const WKT_POINT_PATTERN = /^point ?z? ?\( ?(\S+) ([^\s)]+)/i;
const LAT_LON_PATTERN = /^\(?(\S+?)(?:[,;] ?| )([^\s,)]+)\)?$/;

function parseDegrees(text: string): number {
  if (text.length > MAX_POSITION_LENGTH) return NaN;
  const [, digits, hemisphere = ''] = DEGREES_PATTERN.exec(text.replace(/[−–]/, '-')) ?? [];
  const degrees = Number(digits?.replace(',', '.'));
  return /[sw]/i.test(hemisphere) ? -Math.abs(degrees) : degrees;
}

/** Groups of three digits are thousands, since no British land has a grid coordinate under 1 km. */
function parseMetres(text: string): number {
  if (text.length > MAX_POSITION_LENGTH) return NaN;
  const [, integerPart, fraction = '0'] = METRES_PATTERN.exec(text) ?? [];
  return integerPart ? Number(`${integerPart.replace(/\D/g, '')}.${fraction}`) : parseDegrees(text);
}

function requireNumber(text: string, parseNumber: (text: string) => number): number {
  if (text === '') throw new ImportError(importMessages.coordinateMissing);
  const value = parseNumber(text);
  if (Number.isNaN(value)) throw new ImportError(importMessages.describeUnreadableCoordinate(text));
  return value;
}

function readDegrees({ x, y }: PositionText, townArea: Bounds): Coordinates {
  const lat = requireNumber(y, parseDegrees);
  const lon = requireNumber(x, parseDegrees);
  if (isWithinBounds({ lat, lon }, townArea)) return { lat, lon };

  const swapped = { lat: lon, lon: lat };
  if (isWithinBounds(swapped, townArea) || isWithinBounds(swapped, BRITISH_ISLES)) {
    throw new ImportError(importMessages.describeSwappedDegrees(lat, lon));
  }
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    throw new ImportError(importMessages.describeDegreesOutOfRange(lat, lon));
  }
  return { lat, lon };
}

function readGridReference({ x, y }: PositionText, townArea: Bounds): Coordinates {
  const easting = requireNumber(x, parseMetres);
  const northing = requireNumber(y, parseMetres);
  const position = convertGridReference(easting, northing);
  if (position && isWithinBounds(position, townArea)) return position;

  const swapped = convertGridReference(northing, easting);
  if (swapped && (!position || isWithinBounds(swapped, townArea))) {
    throw new ImportError(importMessages.describeSwappedGrid(easting, northing));
  }
  if (!position) throw new ImportError(importMessages.describeGridOutOfRange(easting, northing));
  return position;
}

/** WKT is x then y. A bare pair is latitude then longitude, as map websites write it. */
function splitPoint(text: string): PositionText[] {
  if (text.length > MAX_POSITION_LENGTH) return [];
  const [, x, y] = WKT_POINT_PATTERN.exec(text) ?? [];
  if (x && y) return [{ system: 'either', x, y }];
  const [, lat, lon] = LAT_LON_PATTERN.exec(text) ?? [];
  return lat && lon ? [{ system: 'degrees', x: lon, y: lat }] : [];
}

function findPositionText(row: ImportRow, mapping: ColumnMapping): PositionText | undefined {
  const candidates: PositionText[] = [
    { system: 'either', x: row.point?.[0] ?? '', y: row.point?.[1] ?? '' },
    ...mapping.axes.map(({ system, x, y }) => ({
      system,
      x: getValue(row, x),
      y: getValue(row, y),
    })),
    ...mapping.point.flatMap((columnIndex) => splitPoint(getValue(row, columnIndex))),
  ];
  // Asset registers write 0, 0 for a position that was never surveyed.
  return candidates.find(({ x, y }) => /[^0.,]/.test(x + y));
}

function isInDegrees({ system, x, y }: PositionText): boolean {
  if (system !== 'either') return system === 'degrees';
  return Math.abs(parseDegrees(x)) <= 180 && Math.abs(parseDegrees(y)) <= 180;
}

/**
 * Returns the row's WGS 84 position, or null when it gives none. A position outside `townArea` is
 * rejected as swapped when exchanging its coordinates would put it in the town or in Britain.
 */
export function parsePosition(
  row: ImportRow,
  mapping: ColumnMapping,
  townArea: Bounds,
): Coordinates | null {
  const text = findPositionText(row, mapping);
  if (!text) return null;
  return isInDegrees(text) ? readDegrees(text, townArea) : readGridReference(text, townArea);
}
