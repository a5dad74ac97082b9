import { createContext, use } from 'react';

import type { AppStores } from '@/store/create-app-stores';

export const StoresContext = createContext<AppStores | null>(null);

export function useStores(): AppStores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores must be called inside AppProviders');
  return stores;
}
