export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Applies to spreadsheets and tracks. */
export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_EXPANDED_WORKBOOK_MEGABYTES = 100;
export const MAX_WORKBOOK_CELL_COUNT = 5_000_000;
export const MAX_ROW_COUNT = 10_000;
export const MAX_COLUMN_COUNT = 200;
/** The header and the title rows above it. */
export const MAX_HEADER_ROW_COUNT = 20;
export const MAX_WORKSHEET_ROW_COUNT = MAX_HEADER_ROW_COUNT + MAX_ROW_COUNT;

/** Allows for the boundaries and part headers that make a request body larger than its file. */
export const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
