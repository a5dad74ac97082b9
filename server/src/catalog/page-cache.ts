import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { limitAsync } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { batchReads } from '../common/batch-reads.ts';
import type { Collection } from '../common/taxonomy.ts';
import type { Database } from '../database/client.ts';
import { parseCursor } from './cursor.ts';
import { getCatalogPage, type PageQuery } from './service.ts';
import { getCatalogState } from './state.ts';

// Likes do not advance the revision, so this bounds the age of a page's likeCount.
const PAGE_TTL_MS = 5_000;
const MAX_PAGE_COUNT = 1_000;
const MAX_CACHE_BYTES = 16 * 1024 * 1024;
// Building a page takes several megabytes of temporary memory.
const MAX_CONCURRENT_BUILD_COUNT = 2;

export type EncodedPage = { json: Buffer<ArrayBuffer>; gzippedJson: Buffer<ArrayBuffer>; etag: string };

type PageCache = { getPage: (collection: Collection, since: string | undefined) => Promise<EncodedPage> };

async function buildPage(database: Database, query: PageQuery): Promise<EncodedPage> {
  const json = Buffer.from(JSON.stringify(await getCatalogPage(database, query)));
  return { json, gzippedJson: await promisify(gzip)(json), etag: `W/"${hash('sha1', json, 'base64url')}"` };
}

/** Caches compressed pages by revision. Every request reads the revision, so an edit by any process shows at once. */
export function createPageCache(database: Database): PageCache {
  const getCurrentState = batchReads(() => getCatalogState(database));
  const queuePageBuild = limitAsync(buildPage, MAX_CONCURRENT_BUILD_COUNT);
  const pages = new LRUCache<string, EncodedPage, PageQuery>({
    ttl: PAGE_TTL_MS,
    max: MAX_PAGE_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (page) => page.json.length + page.gzippedJson.length,
    // A request still needs its page when the entry is evicted while it loads.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stalePage, { context }) => queuePageBuild(database, context),
  });

  return {
    async getPage(collection, since = '') {
      const state = await getCurrentState();
      const cursor = since === '' ? null : parseCursor(since, state);
      const key = `${collection} ${state.epoch} ${state.revision} ${since}`;
      return pages.forceFetch(key, { context: { collection, state, cursor } });
    },
  };
}
