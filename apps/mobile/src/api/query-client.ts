import { isRefusal } from '@live-chat/protocol';
import { QueryClient } from '@tanstack/react-query';

/** Server data of the plain screens. Offline, a call fails in view instead of waiting unseen. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: (tries, error) => tries < 2 && !isRefusal(error) },
    mutations: { networkMode: 'always' },
  },
});
