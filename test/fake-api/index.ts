import type { CatalogItem, CollectionName, SocialProvider } from '@/services/api-types';

import { accountRoutes } from './account-routes';
import { catalogRoutes } from './catalog-routes';
import { createFakeConnection, type FakeConnection } from './connection';
import { createFakeDatabase, getOrCreateAccount, revokeTokens, saveItems, type FakeAccount } from './database';
import { likeRoutes } from './like-routes';
import { recordRoutes } from './record-routes';
import { handleRequest } from './router';

export type FakeApiContent = { [Name in CollectionName]?: CatalogItem<Name>[] } & { socialProvider?: SocialProvider };

/** An in-memory server with one connection. e2e/api-contract.spec.ts checks that it behaves like the real server. */
export type FakeApi = FakeConnection & {
  /** Returns an independent connection, for a second device. */
  createConnection: () => FakeConnection;
  /** Saves items as an editor would. An item with `published: false` leaves the catalog. */
  saveItems: <Name extends CollectionName>(name: Name, items: CatalogItem<Name>[]) => void;
  /** Replaces the catalog and invalidates every cursor, as restoring a backup does. */
  restoreCatalog: (content: FakeApiContent) => void;
  /** Returns the mutable account of `email`, creating it if necessary. */
  getAccount: (email: string) => FakeAccount;
  getSignInCode: (email: string) => string;
  revokeTokens: (email: string) => void;
};

const COLLECTION_NAMES = ['spots', 'courses', 'events', 'frames'] as const;
const ROUTES = { ...catalogRoutes, ...accountRoutes, ...recordRoutes, ...likeRoutes };

export function createFakeApi(initialContent: FakeApiContent = {}): FakeApi {
  const database = createFakeDatabase(initialContent.socialProvider ?? null);
  const createConnection = (): FakeConnection =>
    createFakeConnection((request) => handleRequest(ROUTES, database, request));

  function restoreCatalog(content: FakeApiContent): void {
    database.epoch += 1;
    for (const name of COLLECTION_NAMES) {
      database.rows[name].clear();
      saveItems(database, name, content[name] ?? []);
    }
  }
  restoreCatalog(initialContent);

  return {
    ...createConnection(),
    createConnection,
    restoreCatalog,
    saveItems: (name, items) => saveItems(database, name, items),
    getAccount: (email) => getOrCreateAccount(database, email),
    getSignInCode: (email) => {
      const storedCode = database.signInCodesByEmail.get(email);
      if (!storedCode) throw new Error(`No sign-in code was sent to ${email}`);
      return storedCode.code;
    },
    revokeTokens: (email) => revokeTokens(database, email),
  };
}
