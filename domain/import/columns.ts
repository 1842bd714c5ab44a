import { FEATURE_ID_COLUMN } from '../file-export/write-features';
import {
  DAY_INDEXES,
  DAY_NAME_PATTERN,
  expandDayGroups,
  listDaysInRange,
} from '../hours/day-names';

/** `either` is a pair of axes whose unit only the values reveal, as with "X" and "Y". */
export type CoordinateSystem = 'degrees' | 'grid' | 'either';

interface AxisColumns {
  system: CoordinateSystem;
  x: number;
  y: number;
}

/** Column indexes by meaning. Lists are in order of preference: a row uses the first with a value. */
export interface ColumnMapping {
  axes: AxisColumns[];
  /** Columns that hold both coordinates. */
  point: number[];
  name: number[];
  /** Where the feature is, in words. */
  location: number[];
  address: number[];
  street: number[];
  assetId: number[];
  active: number[];
  /** True for a file that Waylight exported. Only then are `featureId` and `type` read. */
  isExport: boolean;
  featureId: number[];
  type: number[];
  phone: number[];
  note: number[];
  weekHours: number[];
  hoursExceptions: number[];
  /** Monday first. A day has one column of periods, or pairs of opening and closing times. */
  dayHours: number[][];
}

// The patterns match a header as `normalizeHeader` returns it, and earlier patterns are preferred.
const AXIS_PATTERNS: { system: CoordinateSystem; x: RegExp[]; y: RegExp[] }[] = [
  {
    system: 'degrees',
    x: [/^(lon|long|lng|longitude)$/, /longitude|\b(lon|lng)\b|\blong( wgs| dd| deg|$)/],
    y: [/^(lat|latitude)$/, /latitude|\blat\b/],
  },
  { system: 'grid', x: [/easting/, /\beast$/], y: [/northing/, /\bnorth$/] },
  {
    system: 'either',
    x: [/^x$/, /^(geo|point|os|grid)? ?x ?(co ?ord.*|ref)?$/, /\bx$/],
    y: [/^y$/, /^(geo|point|os|grid)? ?y ?(co ?ord.*|ref)?$/, /\by$/],
  },
];
const POINT_PATTERNS = [
  /^(geo ?point.*|lat(itude)? ?(lon|long|lng|longitude)|co ?ordinates|wkt|geom|geometry)$/,
];
const NAME_PATTERNS = [
  /^(name|title|label)$/,
  /^(?!.*(area|ward|parish|district|town|city|county|council|authority|owner|contact|operator|manager|officer|user|first|last|sur|street|road|file|layer|type) ?name).+name$/,
  /^(venue|premises|site|place|library|business|organisation)$/,
];
const LOCATION_PATTERNS = [/location( description)?$/, /^description$/];
const ADDRESS_PATTERNS = [/^((full|street|postal|site) ?)?address( ?line)?( ?1)?$/];
const STREET_PATTERNS = [/^(street|road) ?(name)?$/];
const ASSET_ID_PATTERNS = [
  /^(asset|unit|feature|camera|cam|column|lamp|light|site|venue|member|central asset) ?(id|ref|reference)$/,
  /^(id|uid|ref|reference|identifier|unique ?(id|ref))$/,
  /^(asset|camera|cam) ?(no|number|code)$/,
  /^(global ?id|uprn)$/,
  /^(object ?id|fid)$/,
];
const PHONE_PATTERNS = [/^(contact )?(tel|telephone|phone) ?(no|number)?$/];
const NOTE_PATTERNS = [/^notes?$/];
const WEEK_HOURS_PATTERNS = [
  /^(opening|open|duty|patrol|operating|shift) ?(hours|times)$/,
  /^(hours|on duty)$/,
];
const MAX_HEADER_LENGTH = 100;
const DAY_SUFFIX_PATTERN = '( ?(hours|times?|open(s|ing)?|clos(es?|ing)|from|to|\\d))*';
const DAY_RANGE_DASH_PATTERN = new RegExp(`(${DAY_NAME_PATTERN}) ?[-–_] ?(?=${DAY_NAME_PATTERN})`);
const DAYS_HEADER_PATTERN = new RegExp(
  `^(?:(?:opening )?hours )?(${DAY_NAME_PATTERN})(?: (to |and )?(${DAY_NAME_PATTERN}))?${DAY_SUFFIX_PATTERN}$`,
);

/** Returns lower-case words: "FEAT_CENT_EAST" gives "feat cent east". A bracketed unit is dropped. */
export function normalizeHeader(header: string): string {
  return header
    .slice(0, MAX_HEADER_LENGTH)
    .toLowerCase()
    .replace(/(?!^)[([].*[)\]]/, '')
    .replace(/[^a-z0-9\u00C0-\uFFFF]+/g, ' ')
    .trim();
}

function findColumns(headers: readonly string[], patterns: readonly RegExp[]): number[] {
  const indexes = patterns.flatMap((pattern) =>
    headers.flatMap((header, index) => (pattern.test(header) ? [index] : [])),
  );
  return [...new Set(indexes)];
}

/** Returns the days whose hours a column such as "sat_open", "Mon-Fri" or "Sat & Sun" holds. */
function listColumnDays(column: string): number[] {
  const text = expandDayGroups(column.slice(0, MAX_HEADER_LENGTH).toLowerCase()).replace(
    DAY_RANGE_DASH_PATTERN,
    '$1 to ',
  );
  const [, firstName, separator, lastName] = DAYS_HEADER_PATTERN.exec(normalizeHeader(text)) ?? [];
  if (!firstName) return [];
  if (separator === 'to ') return listDaysInRange(firstName, lastName);
  return [firstName, lastName ?? firstName].flatMap((name) => listDaysInRange(name));
}

export function mapColumns(columns: readonly string[]): ColumnMapping {
  const headers = columns.map(normalizeHeader);
  const daysByColumn = columns.map(listColumnDays);
  const featureId = findColumns(headers, [new RegExp(`^${normalizeHeader(FEATURE_ID_COLUMN)}$`)]);
  return {
    axes: AXIS_PATTERNS.flatMap(({ system, ...patterns }) => {
      const [x] = findColumns(headers, patterns.x);
      const [y] = findColumns(headers, patterns.y);
      return x === undefined || y === undefined || x === y ? [] : [{ system, x, y }];
    }),
    point: findColumns(headers, POINT_PATTERNS),
    name: findColumns(headers, NAME_PATTERNS),
    location: findColumns(headers, LOCATION_PATTERNS),
    address: findColumns(headers, ADDRESS_PATTERNS),
    street: findColumns(headers, STREET_PATTERNS),
    assetId: findColumns(headers, ASSET_ID_PATTERNS),
    active: findColumns(headers, [/^(is ?)?active$/]),
    isExport: featureId.length > 0,
    featureId,
    type: findColumns(headers, [/^type$/]),
    phone: findColumns(headers, PHONE_PATTERNS),
    note: findColumns(headers, NOTE_PATTERNS),
    weekHours: findColumns(headers, WEEK_HOURS_PATTERNS),
    hoursExceptions: findColumns(headers, [/^special dates$/]),
    dayHours: DAY_INDEXES.map((dayIndex) =>
      daysByColumn.flatMap((days, columnIndex) => (days.includes(dayIndex) ? [columnIndex] : [])),
    ),
  };
}

export function hasPositionColumns(columns: readonly string[]): boolean {
  const { axes, point } = mapColumns(columns);
  return axes.length > 0 || point.length > 0;
}

export function hasAddressColumn(columns: readonly string[]): boolean {
  return mapColumns(columns).address.length > 0;
}

export function isExportTable({ columns }: { columns: readonly string[] }): boolean {
  return mapColumns(columns).isExport;
}
