import { QueryClient } from '@tanstack/react-query';

/** Queries read the local database: they never wait for a network or retry, and are dropped once unused. */
export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
