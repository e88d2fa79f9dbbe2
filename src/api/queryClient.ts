import { QueryClient } from "@tanstack/react-query";
import { MINUTE_MS } from "@/time/units";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Requests are attempted offline too, and not retried, so that a failure shows at once.
      queries: {
        networkMode: "always",
        retry: false,
        staleTime: 10 * MINUTE_MS,
        gcTime: Infinity,
        refetchOnReconnect: "always",
      },
      mutations: { networkMode: "always" },
    },
  });
}
