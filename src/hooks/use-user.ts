import { useStore } from 'zustand';

import { useStores } from '@/hooks/use-stores';
import type { User } from '@/services/api-types';

/** Returns the signed-in user, or null. */
export function useUser(): User | null {
  return useStore(useStores().session, (state) => state.session?.user ?? null);
}
