import { useConditions } from "@/conditions/hooks/useConditions";
import { OUTLOOK_SYMBOLS } from "@/outlook/components/symbols";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { SYMBOLS } from "@/ui/symbols";

export function NoForecastCard() {
  const { refetch } = useConditions();
  return (
    <Card>
      <EmptyState
        symbol={OUTLOOK_SYMBOLS.calendar}
        title="No forecast right now"
        message="The best times to go appear once a National Weather Service forecast arrives."
        action={{
          label: "Get the forecast",
          symbol: SYMBOLS.retry,
          variant: "secondary",
          onPress: () => void refetch(),
        }}
      />
    </Card>
  );
}
