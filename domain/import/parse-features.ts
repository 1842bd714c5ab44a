import { type Bounds, type Coordinates, expandBounds } from '../geometry/coordinates';
import { iterateInSteps, type Steps } from '../incremental-task';
import { MAX_ASSET_ID_LENGTH, MAX_IMPORT_ADDRESS_COUNT } from '../limits';
import type { Place } from '../places/place';
import type { RowFilter } from '../schemas/editor';
import type { FeatureFields, FeatureType } from '../schemas/feature';
import { idSchema } from '../schemas/fields';
import { type ColumnMapping, mapColumns } from './columns';
import { filterRows } from './filter-rows';
import { DEFAULT_FEATURE_NAMES, importMessages } from './import-messages';
import { getValue, ImportError, type ImportRow, type ImportTable, readText } from './import-table';
import { parseDetails, parseExportedType, readVerbatim } from './parse-details';
import { parseName, shortenName } from './parse-name';
import { parsePosition } from './parse-position';

export interface ParseOptions {
  /** An export gives each row's type. For an export, a type selects its rows and null takes all. */
  type: FeatureType | null;
  filter: RowFilter;
  /** The extent of the town's streets. It only helps to recognise swapped coordinates. */
  townBounds: Bounds;
  /** Returns the place search's best match for the address of a row without coordinates. */
  findPlace(query: string): Place | undefined;
}

export interface ParsedRow {
  label: string;
  feature: FeatureFields;
  /** The feature that an export's row names. */
  featureId?: string;
  /** Set when the position comes from the place search, and so needs confirming. */
  lookUp?: { address: string; placeName: string; isStreetOnly: boolean };
}

export interface RejectedRow {
  label: string;
  reason: string;
  /** What could be read of the row, so that its feature does not count as missing from the file. */
  identity?: { name?: string; assetId?: string | null; position?: Coordinates };
}

export interface ParseResult {
  parsedRows: ParsedRow[];
  rejectedRows: RejectedRow[];
}

const TOWN_AREA_MARGIN_M = 10_000;
/** A column in which fewer of the values are distinct holds a code, not an id. */
const MIN_DISTINCT_ID_RATIO = 0.8;

/** Seven decimal places are about 1 cm. */
const roundDegrees = (degrees: number) => Number(degrees.toFixed(7));

function findIdColumn({ rows }: ImportTable, mapping: ColumnMapping): number[] {
  if (mapping.isExport) return mapping.assetId;
  const columnIndex = mapping.assetId.find((index) => {
    const ids = rows.map((row) => getValue(row, index)).filter(Boolean);
    return ids.length > 0 && new Set(ids).size >= Math.floor(ids.length * MIN_DISTINCT_ID_RATIO);
  });
  return columnIndex === undefined ? [] : [columnIndex];
}

function createAddressLocator(mapping: ColumnMapping, findPlace: ParseOptions['findPlace']) {
  let addressCount = 0;
  return (row: ImportRow, name: string): Pick<ParsedRow, 'lookUp'> & { position: Coordinates } => {
    const address = readText(row, mapping.address);
    if (!address) throw new ImportError(importMessages.positionMissing);
    addressCount += 1;
    if (addressCount > MAX_IMPORT_ADDRESS_COUNT) {
      throw new ImportError(importMessages.tooManyAddresses);
    }
    const [firstPart = address] = address.split(',', 1);
    const place = findPlace(address) ?? findPlace(firstPart) ?? findPlace(name);
    if (!place) throw new ImportError(importMessages.describeUnknownAddress(address));
    return {
      position: place,
      lookUp: { address, placeName: place.name, isStreetOnly: place.category === 'street' },
    };
  };
}

/** Every row that passes the filter is either parsed or rejected with its reason. */
export function* parseFeatures(table: ImportTable, options: ParseOptions): Steps<ParseResult> {
  const mapping = mapColumns(table.columns);
  if (!mapping.isExport && !options.type) throw new ImportError(importMessages.typeMissing);
  const idColumn = findIdColumn(table, mapping);
  const townArea = expandBounds(options.townBounds, TOWN_AREA_MARGIN_M);
  const locateAddress = createAddressLocator(mapping, options.findPlace);
  const result: ParseResult = { parsedRows: [], rejectedRows: [] };

  /** Fills `identity` as it reads, so that it is available when a later value is rejected. */
  function parseRow(row: ImportRow, identity: NonNullable<RejectedRow['identity']>) {
    const type = (!mapping.isExport && options.type) || parseExportedType(row, mapping);
    if (options.type && type !== options.type) return;
    const readId = mapping.isExport ? readVerbatim : readText;
    const assetId = readId(row, idColumn)?.slice(0, MAX_ASSET_ID_LENGTH) ?? null;
    identity.assetId = assetId;
    const parsedName = mapping.isExport ? readVerbatim(row, mapping.name) : parseName(row, mapping);
    const name = shortenName(parsedName ?? DEFAULT_FEATURE_NAMES[type]);
    identity.name = name;
    if (row.rejectionReason) throw new ImportError(row.rejectionReason);

    const parsedPosition = parsePosition(row, mapping, townArea);
    const { position, lookUp } = parsedPosition
      ? { position: parsedPosition, lookUp: undefined }
      : locateAddress(row, name);
    identity.position = position;
    const [lat, lon] = [roundDegrees(position.lat), roundDegrees(position.lon)];
    const featureId = readVerbatim(row, mapping.featureId);
    result.parsedRows.push({
      label: row.label,
      feature: { type, name, lat, lon, ...parseDetails(row, mapping, type), assetId },
      featureId: featureId ? idSchema.safeParse(featureId).data : undefined,
      lookUp,
    });
  }

  yield* iterateInSteps(filterRows(table, options.filter), (row) => {
    const identity = {};
    try {
      parseRow(row, identity);
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      const reason = row.rejectionReason ?? error.message;
      result.rejectedRows.push({ label: row.label, reason, identity });
    }
  });
  return result;
}
