import type {
  CatalogItem,
  CollectionName,
  Favorite,
  Language,
  LikeCounts,
  LikeTarget,
  SavedLocation,
  SocialProvider,
  User,
} from '@/services/api-types';

type CatalogRow<Name extends CollectionName> = { item: CatalogItem<Name>; revision: number };

export type FakeAccount = { user: User; favorites: Favorite[]; savedLocations: SavedLocation[]; likes: LikeTarget[] };

export type FakeDatabase = {
  epoch: number;
  revision: number;
  rows: { [Name in CollectionName]: Map<string, CatalogRow<Name>> };
  likeCounts: LikeCounts;
  accountsByEmail: Map<string, FakeAccount>;
  accountsByToken: Map<string, FakeAccount>;
  signInCodesByEmail: Map<string, { code: string; language: Language; remainingAttemptCount: number }>;
  socialProvider: SocialProvider | null;
};

export function createFakeDatabase(socialProvider: SocialProvider | null): FakeDatabase {
  return {
    epoch: 1,
    revision: 0,
    rows: { spots: new Map(), courses: new Map(), events: new Map(), frames: new Map() },
    likeCounts: { spots: {}, courses: {} },
    accountsByEmail: new Map(),
    accountsByToken: new Map(),
    signInCodesByEmail: new Map(),
    socialProvider,
  };
}

/** Inserts or replaces `items`. An item's `likeCount` stands for other users' likes. */
export function saveItems<Name extends CollectionName>(
  database: FakeDatabase,
  name: Name,
  items: CatalogItem<Name>[],
): void {
  for (const item of items) {
    database.revision += 1;
    database.rows[name].set(item.id, { item, revision: database.revision });
    if ('likeCount' in item) database.likeCounts[name === 'spots' ? 'spots' : 'courses'][item.id] = item.likeCount;
  }
}

export function getOrCreateAccount(database: FakeDatabase, email: string, uiLanguage: Language = 'en'): FakeAccount {
  const displayName = email.slice(0, email.indexOf('@'));
  const createdAt = new Date().toISOString();
  const account = database.accountsByEmail.get(email) ?? {
    user: { id: crypto.randomUUID(), email, displayName, uiLanguage, socialLinked: false, role: 'visitor', createdAt },
    favorites: [],
    savedLocations: [],
    likes: [],
  };
  database.accountsByEmail.set(email, account);
  return account;
}

export function revokeTokens(database: FakeDatabase, email: string): void {
  for (const [token, account] of database.accountsByToken) {
    if (account.user.email === email) database.accountsByToken.delete(token);
  }
}
