import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type PropsWithChildren } from "react";
import { observeAppState, observeNetworkState } from "@/api/network";
import { createQueryClient } from "@/api/queryClient";

export function QueryProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => observeNetworkState(), []);
  useEffect(() => observeAppState(), []);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
