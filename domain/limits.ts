export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
export const MAX_PROFILE_TEXT_LENGTH = 200;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_CONTACT_COUNT = 10;
export const MAX_INVITATIONS_PER_DAY = 20;
export const MAX_LOCATION_MESSAGES_PER_DAY = 100;
export const MAX_ASSET_ID_LENGTH = 80;
export const MAX_FEATURE_COUNT = 50_000;
export const MAX_FEATURE_DISTANCE_FROM_BOUNDARY_M = 2_000;
export const MAX_BOUNDARY_VERTEX_COUNT = 1_000;
export const MAX_IMPORT_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 200_000;
export const MAX_IMPORT_COLUMN_COUNT = 500;
/** Rows times columns. */
export const MAX_IMPORT_VALUE_COUNT = 5_000_000;
/** Blank lines included. A spreadsheet has up to 1,048,576. */
export const MAX_IMPORT_LINE_COUNT = 1_500_000;
export const MAX_IMPORT_ROW_LENGTH = 250_000;
export const MAX_IMPORT_JSON_DEPTH = 32;
export const MAX_IMPORT_JSON_CONTAINER_COUNT = 1_000_000;
export const MAX_IMPORT_ADDRESS_COUNT = 200;
export const MAX_STREET_DISTANCE_M = 300;
