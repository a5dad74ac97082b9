import type { Genre } from '../api/api-types';
import type { components } from '../api/api-types.generated';
import { apiClient, createFileBody, getResponseData } from '../api/client';
import { getToday } from '../lib/dates';

type Schemas = components['schemas'];

export type ImportReport = Schemas['ImportReport'];
export type ImportRow = Schemas['ImportRow'];
export type FileColumn = Schemas['FileColumn'];
export type Track = Schemas['Track'];
export type TrackLine = Schemas['TrackLine'];

export type SpreadsheetCollection = 'spots' | 'events';
export type SpreadsheetFormat = 'xlsx' | 'csv';

/** Without `columnKeys`, the server recognizes the columns by their titles. */
export type ImportOptions = { defaultGenre: Genre; columnKeys?: string[] };

type ImportRequest = ImportOptions & { collection: SpreadsheetCollection; file: File; isDryRun: boolean };

export function sendImport({
  collection,
  file,
  isDryRun,
  defaultGenre,
  columnKeys,
}: ImportRequest): Promise<ImportReport> {
  const query = { dryRun: isDryRun ? 'true' : 'false', defaultGenre, columnKeys: columnKeys?.join(',') } as const;
  return getResponseData(
    apiClient.POST('/admin/imports/{collection}', { params: { path: { collection }, query }, ...createFileBody(file) }),
  );
}

/** Unlike a link, a request reports its failure and gets the column titles in the editor's language. */
export async function downloadExport(collection: SpreadsheetCollection, format: SpreadsheetFormat): Promise<void> {
  const request = apiClient.GET('/admin/exports/{collection}', {
    params: { path: { collection }, query: { format } },
    parseAs: 'blob',
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await getResponseData(request));
  link.download = `kumoji-${collection}-${getToday()}.${format}`;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function analyzeTrack(file: File): Promise<Track> {
  // openapi-fetch widens the [longitude, latitude] tuples of a response to arrays.
  return getResponseData(apiClient.POST('/admin/tracks', createFileBody(file))) as Promise<Track>;
}
