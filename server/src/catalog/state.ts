import { randomUUID } from 'node:crypto';
import { getFirstRow, type Database } from '../database/client.ts';
import { catalogState } from '../database/schema.ts';

export type CatalogState = { epoch: string; revision: number };

export function getCatalogState(database: Database): Promise<CatalogState> {
  return database
    .select({ epoch: catalogState.epoch, revision: catalogState.revision })
    .from(catalogState)
    .then(getFirstRow);
}

/** Invalidates every sync cursor, so that each device downloads the whole catalog again. */
export async function rotateCatalogEpoch(database: Database): Promise<void> {
  await database.update(catalogState).set({ epoch: randomUUID() });
}
