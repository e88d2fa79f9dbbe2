import { useMemo, useState } from "react";
import { TimeSeriesChart } from "@/charts/components/TimeSeriesChart";
import { ScoreReadout, WindReadout } from "@/outlook/components/ChartReadouts";
import { Legend, LOWER_BAND_ITEMS, type LegendItem } from "@/outlook/components/Legend";
import { OUTLOOK_SYMBOLS } from "@/outlook/components/symbols";
import { buildDayCharts, CHART_COLORS } from "@/outlook/dayCharts";
import { describeSlot, formatSlotWeather } from "@/outlook/hourText";
import type { Outlook } from "@/outlook/outlook";
import { SUBJECT_LABELS, type ScoreSubject } from "@/scoring/activities";
import { formatHour } from "@/time/format";
import { Card } from "@/ui/Card";
import { CardHeader } from "@/ui/CardHeader";
import { Divider } from "@/ui/Divider";
import { Text } from "@/ui/Text";

const CHART_HEIGHT = 140;

const LEGEND_ITEMS: LegendItem[] = [
  { label: "Good", color: "goodFill" },
  ...LOWER_BAND_ITEMS,
  { label: "Night", color: CHART_COLORS.night },
];

type Props = { outlook: Outlook; dayIndex: number; subject: ScoreSubject };

/** Two charts with one cursor. The readouts give the hour under it, or else the daylight's range. */
export function DayChartCard({ outlook, dayIndex, subject }: Props) {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { slots, scoreChart, windChart } = useMemo(
    () => buildDayCharts(outlook, dayIndex, subject),
    [outlook, dayIndex, subject],
  );
  const selectedSlot = selectedIndex === null ? undefined : slots[selectedIndex];
  const readoutHours = (
    selectedSlot ? [selectedSlot] : slots.filter(({ hour }) => !hour?.isNight)
  ).flatMap(({ hour }) => hour ?? []);

  function describePoint(index: number) {
    const slot = slots[index];
    return slot ? describeSlot(slot, subject) : "";
  }

  const chartProps = {
    height: CHART_HEIGHT,
    selectedIndex,
    onSelectIndex: setSelectedIndex,
    describePoint,
  };
  return (
    <Card>
      <CardHeader
        symbol={OUTLOOK_SYMBOLS.chart}
        title={selectedSlot ? `${formatHour(selectedSlot.startMs)} forecast` : "Hourly forecast"}
      />
      <ScoreReadout hours={readoutHours} subject={subject} isSelection={Boolean(selectedSlot)} />
      <TimeSeriesChart
        {...chartProps}
        data={scoreChart}
        accessibilityLabel={`${SUBJECT_LABELS[subject]} score forecast by hour`}
      />
      <Text variant="caption" color={selectedSlot ? "textPrimary" : "textSecondary"}>
        {selectedSlot ? formatSlotWeather(selectedSlot) : "Drag across a chart for each hour"}
      </Text>
      <Divider />
      <WindReadout hours={readoutHours} isSelection={Boolean(selectedSlot)} />
      <TimeSeriesChart
        {...chartProps}
        data={windChart}
        accessibilityLabel="Wind and gust forecast by hour"
      />
      <Legend items={LEGEND_ITEMS} />
    </Card>
  );
}
