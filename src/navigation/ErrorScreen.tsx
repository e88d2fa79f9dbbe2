import { router, type ErrorBoundaryProps } from "expo-router";
import { FallbackScreen } from "@/navigation/FallbackScreen";
import { AppTheme } from "@/ui/AppTheme";
import { EmptyState } from "@/ui/EmptyState";
import { SYMBOLS } from "@/ui/symbols";

/** Replaces the root layout, and so its providers, after a rendering error. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  async function returnToToday() {
    await retry();
    router.replace("/");
  }
  return (
    <AppTheme>
      <FallbackScreen>
        <EmptyState
          symbol={SYMBOLS.warning}
          title="Something went wrong"
          message="That screen couldn’t open, but your alerts and saved places are safe."
          action={{ label: "Go to Today", onPress: () => void returnToToday() }}
        />
      </FallbackScreen>
    </AppTheme>
  );
}
