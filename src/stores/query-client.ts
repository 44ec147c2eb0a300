import { QueryClient } from '@tanstack/react-query';

/** No statement is repeated unasked, and rows leave memory with the screen that showed them. */
export function createQueryClient(): QueryClient {
  const options = { retry: false, gcTime: 0, networkMode: 'always' } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...options, refetchOnWindowFocus: false },
      mutations: options,
    },
  });
}
