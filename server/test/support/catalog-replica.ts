import type { Spot } from '../../src/catalog/schemas.ts';
import type { SendRequest } from './api-client.ts';

type SpotPage = { items: Spot[]; removedIds: string[]; cursor: string; hasMore: boolean };

/** A copy of the spot collection that follows the sync rules, as a device does. */
export function createCatalogReplica(sendRequest: SendRequest) {
  const spotsById = new Map<string, Spot>();
  let nextPath = '/spots';

  /** Returns the paths of the pages that it applied. */
  async function sync(): Promise<string[]> {
    const path = nextPath;
    const response = await sendRequest('GET', path);
    if (response.status === 410) {
      spotsById.clear();
      nextPath = '/spots';
      return sync();
    }
    if (response.status !== 200) throw new Error(`GET ${path} failed with status ${response.status}`);

    const page = response.body as SpotPage;
    for (const spot of page.items) spotsById.set(spot.id, spot);
    for (const id of page.removedIds) spotsById.delete(id);
    nextPath = `/spots?since=${page.cursor}`;
    return page.hasMore ? [path, ...(await sync())] : [path];
  }

  return { spotsById, sync, getNextPath: () => nextPath };
}
