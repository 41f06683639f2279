import {QueryClient} from '@tanstack/react-query';
import {hasErrorCode, isTransientError} from './ApiError';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With `networkMode: 'always'`, an offline request fails and shows Retry instead of pausing.
      queries: {
        networkMode: 'always',
        retry: (failureCount, error) =>
          failureCount < 1 &&
          isTransientError(error) &&
          !hasErrorCode(error, 'timeout', 'network_error'),
      },
      mutations: {networkMode: 'always'},
    },
  });
}
