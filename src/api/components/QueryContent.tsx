import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useIsOnline } from "@/api/network";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { SYMBOLS } from "@/ui/symbols";

type Props<Data> = {
  query: UseQueryResult<Data>;
  /** Completes "Can’t load …". */
  resourceName: string;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders the query's data, however old. Without any, renders the skeleton or the failure. */
export function QueryContent<Data>({ query, resourceName, skeleton, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return skeleton;
  return <LoadError resourceName={resourceName} onRetry={() => void query.refetch()} />;
}

export function LoadError({
  resourceName,
  onRetry,
}: {
  resourceName: string;
  onRetry: () => void;
}) {
  const isOnline = useIsOnline();
  return (
    <Card>
      <EmptyState
        symbol={isOnline ? SYMBOLS.serverError : SYMBOLS.offline}
        title={isOnline ? `Can’t load ${resourceName}` : "You’re offline"}
        message={
          isOnline
            ? "Lake Day isn’t answering right now, so try again in a moment."
            : `Connect once to load ${resourceName} for use without a signal.`
        }
        action={{ label: "Try again", symbol: SYMBOLS.retry, onPress: onRetry }}
      />
    </Card>
  );
}
