import { onlineManager, QueryClient } from '@tanstack/react-query';
import { NetworkError } from './errors';

// Requests are always tried: one that fails at once lets a screen say "You're offline" instead of waiting.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && error instanceof NetworkError && onlineManager.isOnline(),
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
