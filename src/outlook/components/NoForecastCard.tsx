import { useIsOnline } from "@/api/network";
import { useConditions } from "@/conditions/hooks/useConditions";
import { OUTLOOK_SYMBOLS } from "@/outlook/components/symbols";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { SYMBOLS } from "@/ui/symbols";

export function NoForecastCard() {
  const { refetch, isFetching } = useConditions();
  const isOnline = useIsOnline();
  return (
    <Card>
      <EmptyState
        symbol={OUTLOOK_SYMBOLS.calendar}
        title="No forecast right now"
        message={
          isOnline
            ? "The best times to go appear once a National Weather Service forecast arrives."
            : "The best times to go appear once you’re back online."
        }
        action={{
          label: "Get the forecast",
          symbol: SYMBOLS.retry,
          variant: "secondary",
          isBusy: isFetching,
          onPress: () => void refetch(),
        }}
      />
    </Card>
  );
}
