import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { showError } from '../ui/notifications';
import { isAccessDenied } from './api-error';
import { sessionQuery } from './queries';

/** Reloads the session after a 401 or 403, so that `SessionBoundary` can ask for a new sign-in. */
function revalidateSession(error: Error): void {
  if (isAccessDenied(error)) void queryClient.invalidateQueries(sessionQuery);
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: revalidateSession }),
  mutationCache: new MutationCache({
    onError: revalidateSession,
    // Lists, counts and warnings depend on one another, so any change reloads whatever is on screen.
    onSuccess: () => void queryClient.invalidateQueries(),
  }),
  // Without a connection a request fails with a message; the default mode would pause it silently.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always', onError: showError },
  },
});
