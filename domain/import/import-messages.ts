import {
  MAX_FEATURE_COUNT,
  MAX_FEATURE_DISTANCE_FROM_BOUNDARY_M,
  MAX_IMPORT_ADDRESS_COUNT,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_JSON_CONTAINER_COUNT,
  MAX_IMPORT_JSON_DEPTH,
  MAX_IMPORT_LINE_COUNT,
  MAX_IMPORT_ROW_COUNT,
  MAX_IMPORT_ROW_LENGTH,
  MAX_IMPORT_VALUE_COUNT,
  MAX_NOTE_LENGTH,
} from '../limits';
import { FEATURE_TYPES, type FeatureType } from '../schemas/feature';

const MAX_QUOTED_LENGTH = 60;

const quoteValue = (value: string) =>
  value.length > MAX_QUOTED_LENGTH ? `“${value.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${value}”`;

/** Formats an integer without Intl, which is slow to start and which messages would start at launch. */
export const formatCount = (count: number) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** The name of a feature whose row gives none. */
export const DEFAULT_FEATURE_NAMES: Record<FeatureType, string> = {
  cctv: 'CCTV camera',
  light: 'Street light',
  guardian: 'Community guardian',
  safe_space: 'Safe space',
};

/** Text for the person importing, shown by both the app and the command. */
export const importMessages = {
  describeLine: (lineNumber: number) => `Line ${lineNumber}`,
  describeFeature: (featureNumber: number) => `Feature ${featureNumber}`,

  fileTooLarge: `The file is larger than ${MAX_IMPORT_FILE_BYTES / 1024 / 1024} MB. Split it into smaller files.`,
  tooManyLines: `The file has more than ${formatCount(MAX_IMPORT_LINE_COUNT)} lines. Remove the blank ones, or split it.`,
  tooManyRows: `A file can have ${formatCount(MAX_IMPORT_ROW_COUNT)} rows and ${formatCount(MAX_IMPORT_VALUE_COUNT)} cells. Remove the rows and columns that you don’t need.`,
  tooManyColumns: `The file has more than ${MAX_IMPORT_COLUMN_COUNT} columns or properties. Remove those that you don’t need.`,
  describeRowTooLong: (lineNumber: number) =>
    `Line ${lineNumber} has a quotation mark that is not closed, or is longer than ${formatCount(MAX_IMPORT_ROW_LENGTH)} characters.`,
  jsonTooDeep: `The file is nested more than ${MAX_IMPORT_JSON_DEPTH} levels deep. Export it as a FeatureCollection of points.`,
  jsonTooLarge: `The file has more than ${formatCount(MAX_IMPORT_JSON_CONTAINER_COUNT)} objects and lists. Export only its points.`,
  typeMissing: `Choose what the rows are: ${FEATURE_TYPES.join(', ')}.`,
  fileEmpty: 'The file has no rows to import.',
  fileIsArchive: 'This is a workbook or a zip file. Save the sheet as “CSV UTF-8” and try again.',
  fileNotUtf8: 'The file is not UTF-8 text. Save it as “CSV UTF-8” and try again.',
  headerMissing:
    'No position columns were found. The file needs headers such as “latitude” and “longitude”, “easting” and “northing”, or “address”.',
  describeUnmatchedQuote: (lineNumber: number) =>
    `Line ${lineNumber} has a quotation mark that is not closed properly. Correct it and try again.`,
  describeInvalidJson: (detail: string) => `The file is not valid GeoJSON: ${detail}`,
  featureCollectionMissing: 'The file is JSON, but not a GeoJSON FeatureCollection.',
  describeUnsupportedCoordinateSystem: (name: string) =>
    `The file uses the coordinate system ${quoteValue(name)}. Export it as WGS 84 or British National Grid.`,
  describeMissingFilterColumn: (column: string, columns: readonly string[]) =>
    `There is no column ${quoteValue(column)}. The columns are: ${columns.join(', ')}.`,
  describeUnmatchedFilter: (column: string, value: string) =>
    `No row has ${quoteValue(value)} in the column ${quoteValue(column)}.`,
  describeFeatureLimit: (newCount: number, existingCount: number) =>
    `A town can have ${formatCount(MAX_FEATURE_COUNT)} features. It has ${formatCount(existingCount)}, and this would add ${formatCount(newCount)}. Filter the rows or use a smaller file.`,

  describeTooManyValues: (valueCount: number, columnCount: number) =>
    `It has ${valueCount} values, but there are ${columnCount} headers. Put quotation marks around any value that contains the separator.`,
  notAFeature: 'It is not a GeoJSON feature.',
  describeUnsupportedGeometry: (type: string) =>
    `It is a ${type}. Only single points can be imported.`,
  positionMissing: 'It has no position.',
  describeUnknownAddress: (address: string) =>
    `It has no position, and ${quoteValue(address)} was not found in the town.`,
  tooManyAddresses: `It has no position, and only ${MAX_IMPORT_ADDRESS_COUNT} addresses are looked up for each file.`,
  describeRepeat: (label: string) => `It repeats ${label.toLowerCase()}.`,
  describeUnknownType: (value: string) =>
    `Its type ${quoteValue(value)} is not one of ${FEATURE_TYPES.join(', ')}.`,
  coordinateMissing: 'One of its two coordinates is missing.',
  describeUnreadableCoordinate: (value: string) =>
    `The coordinate ${quoteValue(value)} is not a number.`,
  describeSwappedDegrees: (lat: number, lon: number) =>
    `Latitude and longitude look swapped: latitude is ${lat} and longitude is ${lon}.`,
  describeDegreesOutOfRange: (lat: number, lon: number) =>
    `Latitude ${lat} and longitude ${lon} are not a place on Earth.`,
  describeSwappedGrid: (easting: number, northing: number) =>
    `Easting and northing look swapped: easting is ${easting} and northing is ${northing}.`,
  describeGridOutOfRange: (easting: number, northing: number) =>
    `Easting ${easting} and northing ${northing} are not on the British National Grid.`,
  describeNonUtf8Text: (value: string) =>
    `Some letters in ${quoteValue(value)} could not be read. Check them, and save the file as “CSV UTF-8”.`,
  describeUnreadablePhone: (value: string) => `${quoteValue(value)} is not a phone number.`,
  noteTooLong: `Its note is longer than ${MAX_NOTE_LENGTH} characters.`,
  describeUnreadableHours: (value: string) =>
    `The opening hours ${quoteValue(value)} could not be read. Write times like 09:00-17:30.`,
  describeUnreadableDays: (value: string) =>
    `The opening hours ${quoteValue(value)} could not be read. Write them like Mon-Fri 09:00-17:30; Sat 10:00-14:00.`,
  describePhoneRemark: (text: string) => `Phone: ${text}.`,
  holidayRemark: 'It may be closed or keep other hours on public holidays.',
  tooFarFromBoundary: `It is more than ${MAX_FEATURE_DISTANCE_FROM_BOUNDARY_M / 1000} km from the town-centre boundary.`,
};
