import { Fragment } from "react";
import { View } from "react-native";
import { DIMMED_OPACITY } from "@/outlook/components/DaylightStrip";
import { Legend, LOWER_BAND_ITEMS, type LegendItem } from "@/outlook/components/Legend";
import { OldForecastNote } from "@/outlook/components/OldForecastNote";
import { OUTLOOK_SYMBOLS } from "@/outlook/components/symbols";
import { WeekRow } from "@/outlook/components/WeekRow";
import type { Outlook } from "@/outlook/outlook";
import { useSavedSubject } from "@/outlook/subjectStore";
import { Card } from "@/ui/Card";
import { CardHeader } from "@/ui/CardHeader";
import { Divider } from "@/ui/Divider";

const LEGEND_ITEMS: LegendItem[] = [
  { label: "Best", color: "goodFill" },
  { label: "Good", color: "goodFill", opacity: DIMMED_OPACITY },
  ...LOWER_BAND_ITEMS,
];

export function WeekCard({ outlook, dayIndexes }: { outlook: Outlook; dayIndexes: number[] }) {
  const subject = useSavedSubject();
  return (
    <Card>
      <CardHeader
        symbol={OUTLOOK_SYMBOLS.calendar}
        title="Best times this week"
        detail={subject === "overall" ? "All activities" : `For ${subject}`}
      />
      <OldForecastNote outlook={outlook} />
      <View>
        {dayIndexes.map((dayIndex) => (
          <Fragment key={dayIndex}>
            <WeekRow outlook={outlook} dayIndex={dayIndex} subject={subject} />
            <Divider />
          </Fragment>
        ))}
      </View>
      <Legend items={LEGEND_ITEMS} />
    </Card>
  );
}
