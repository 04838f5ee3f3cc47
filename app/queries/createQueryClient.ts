import { QueryClient } from "@tanstack/react-query"

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Automatic retries would delay the Retry button that follows a timeout.
        retry: false,
        staleTime: 30_000,
        // A query that left the cache would also leave storage, and be unreadable offline.
        gcTime: Infinity,
      },
      // An offline mutation fails at once, and is not paused behind a spinner.
      mutations: { networkMode: "always" },
    },
  })
}
