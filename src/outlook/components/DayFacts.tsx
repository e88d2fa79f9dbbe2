import { StyleSheet, View } from "react-native";
import { formatTemperature, MISSING_VALUE, NOT_REPORTED } from "@/format";
import { OUTLOOK_SYMBOLS } from "@/outlook/components/symbols";
import type { DaySummary } from "@/outlook/daySummary";
import { getSunTimes } from "@/time/daylight";
import { formatClockTime, formatHour, preventTimeWrapping } from "@/time/format";
import { Card } from "@/ui/Card";
import { CardHeader } from "@/ui/CardHeader";
import { SYMBOLS, type SymbolName } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import { TwoColumnGrid } from "@/ui/TwoColumnGrid";

function describeChance(summary: DaySummary, field: "precipPct" | "thunderPct") {
  const percent = summary[field];
  const peakHour = summary.hours.find(({ weather }) => weather[field] === percent);
  if (percent === null || !peakHour) return { value: MISSING_VALUE, detail: NOT_REPORTED };
  const detail = percent === 0 ? "None expected" : `Highest at ${formatHour(peakHour.timeMs)}`;
  return { value: `${percent}%`, detail };
}

export function DayFacts({ summary, dayIndex }: { summary: DaySummary; dayIndex: number }) {
  const { sunriseMs, sunsetMs } = getSunTimes(dayIndex);
  return (
    <TwoColumnGrid>
      <FactCard
        symbol={SYMBOLS.temperature}
        title="High"
        value={formatTemperature(summary.highF)}
        detail={summary.lowF === null ? NOT_REPORTED : `Low ${formatTemperature(summary.lowF)}`}
      />
      <FactCard
        symbol={OUTLOOK_SYMBOLS.sunrise}
        title="Sunrise"
        value={formatClockTime(sunriseMs)}
        detail={`Sunset ${formatClockTime(sunsetMs)}`}
      />
      <FactCard symbol={SYMBOLS.rain} title="Rain" {...describeChance(summary, "precipPct")} />
      <FactCard
        symbol={OUTLOOK_SYMBOLS.thunder}
        title="Thunder"
        {...describeChance(summary, "thunderPct")}
      />
    </TwoColumnGrid>
  );
}

type FactCardProps = { symbol: SymbolName; title: string; value: string; detail: string };

function FactCard({ symbol, title, value, detail }: FactCardProps) {
  const [figure, unit] = value.split(" ");
  return (
    <Card style={styles.card}>
      <CardHeader symbol={symbol} title={title} />
      <View accessible>
        <Text variant="title">
          {figure}
          {unit && <Text variant="headline"> {unit}</Text>}
        </Text>
        <Text color="textSecondary">{preventTimeWrapping(detail)}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
