import type { UseQueryResult } from "@tanstack/react-query";
import { useIsOnline } from "@/api/network";
import { Banner } from "@/ui/Banner";
import { SYMBOLS } from "@/ui/symbols";

type Props = {
  query: Pick<UseQueryResult, "isError" | "refetch">;
  /** Says what is shown instead, such as "Showing readings from 4:50 AM". */
  message: string;
  variant?: "neutral" | "onSky";
};

/** Explains why cached data is shown. Renders nothing while the query is up to date. */
export function ConnectionBanner({ query, message, variant = "neutral" }: Props) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Banner variant={variant} symbol={SYMBOLS.offline} title="You’re offline" message={message} />
    );
  }
  if (!query.isError) return null;
  return (
    <Banner
      variant={variant}
      symbol={SYMBOLS.serverError}
      title="Can’t refresh right now"
      message={message}
      action={{ hint: "Tries again", symbol: SYMBOLS.retry, onPress: () => void query.refetch() }}
    />
  );
}
