import { ApiError } from '../http/api-error.ts';
import type { CatalogState } from './state.ts';

/** A position in (revision, id) order. The client has received every change up to and including it. */
export type Cursor = { epoch: string; revision: number; id: string };

const CURSOR_PATTERN = /^([0-9a-f-]{36})\.(\d{1,10})\.([\w-]{0,100})$/;

export function formatCursor({ epoch, revision, id }: Cursor): string {
  return `${epoch}.${revision}.${id}`;
}

/** Returns the position after every row of the current revision, and before every row of the next. */
export function getLatestCursor({ epoch, revision }: CatalogState): Cursor {
  return { epoch, revision: revision + 1, id: '' };
}

/** Throws 410 for a cursor that this database cannot have issued. */
export function parseCursor(since: string, state: CatalogState): Cursor {
  const [, epoch, revision, id = ''] = CURSOR_PATTERN.exec(since) ?? [];
  if (epoch !== state.epoch || Number(revision) > getLatestCursor(state).revision) {
    throw new ApiError(410, 'unknown_cursor', 'since is not a cursor of this catalog; repeat the request without it');
  }
  return { epoch, revision: Number(revision), id };
}
