import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { hasStatus } from './request';
import { EDITOR_QUERY } from './session';

const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  /** A failed session check opens the sign-in dialog. */
  function recheckSession(error: unknown): void {
    if (hasStatus(error, 401, 403)) void queryClient.invalidateQueries(EDITOR_QUERY);
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (query.queryKey[0] !== EDITOR_QUERY.queryKey[0]) recheckSession(error);
      },
    }),
    mutationCache: new MutationCache({ onError: recheckSession }),
    // The default network mode pauses requests while offline, which would leave a save waiting without a message.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && hasStatus(error, 0, 502, 503, 504),
      },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
