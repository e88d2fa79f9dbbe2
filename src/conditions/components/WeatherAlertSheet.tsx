import { View } from "react-native";
import { useConditions } from "@/conditions/hooks/useConditions";
import { formatAlertPeriod, getAlertEndMs, parseAlertText } from "@/conditions/weatherAlerts";
import { formatSentenceCase } from "@/format";
import { useNow } from "@/time/useNow";
import { Banner } from "@/ui/Banner";
import { Sheet } from "@/ui/Sheet";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";

export function WeatherAlertSheet({ alertId }: { alertId: string | undefined }) {
  const nowMs = useNow();
  const alert = useConditions().data?.weatherAlerts.find(({ id }) => id === alertId);

  if (!alert || getAlertEndMs(alert) <= nowMs) {
    return (
      <Sheet title="This notice is out of date">
        <Text>It has ended or been replaced. Today shows the notices that apply now.</Text>
      </Sheet>
    );
  }

  const instructions = parseAlertText(alert.instruction ?? "").map(({ body }) => body);
  return (
    <Sheet title={alert.event} subtitle={formatAlertPeriod(alert, nowMs)}>
      {instructions.length > 0 && (
        <Banner
          variant="caution"
          symbol={SYMBOLS.warning}
          title="What to do"
          message={instructions.join("\n\n")}
        />
      )}
      {parseAlertText(alert.description ?? "").map(({ heading, body }, paragraphIndex) => (
        <View key={paragraphIndex}>
          {heading !== undefined && (
            <Text variant="captionStrong" color="textSecondary">
              {formatSentenceCase(heading)}
            </Text>
          )}
          <Text variant="callout">{body}</Text>
        </View>
      ))}
      <Text variant="caption" color="textSecondary">
        {alert.headline ?? "National Weather Service"}
      </Text>
    </Sheet>
  );
}
