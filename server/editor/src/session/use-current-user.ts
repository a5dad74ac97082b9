import { createContext, use } from 'react';

import type { User } from '../api/api-types';

export const CurrentUserContext = createContext<User | null>(null);

export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser must be called inside SessionBoundary');
  return user;
}
