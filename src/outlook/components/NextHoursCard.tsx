import { ScrollView, StyleSheet, View } from "react-native";
import { formatSentenceCase } from "@/format";
import { HourColumn } from "@/outlook/components/HourColumn";
import { OldForecastNote } from "@/outlook/components/OldForecastNote";
import { OUTLOOK_SYMBOLS } from "@/outlook/components/symbols";
import { listStripItems } from "@/outlook/hourlyStrip";
import { formatIssueTime } from "@/outlook/hourText";
import type { Outlook } from "@/outlook/outlook";
import { describeTrend } from "@/outlook/trend";
import type { SunEvent } from "@/time/daylight";
import { formatClockTime, preventTimeWrapping } from "@/time/format";
import { Card } from "@/ui/Card";
import { CardHeader } from "@/ui/CardHeader";
import { Icon } from "@/ui/Icon";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

export function NextHoursCard({ outlook }: { outlook: Outlook }) {
  const items = listStripItems(outlook);
  if (items.length === 0) return null;
  return (
    <Card>
      <CardHeader symbol={SYMBOLS.clock} title="Next 24 hours" detail={formatIssueTime(outlook)} />
      <OldForecastNote outlook={outlook} />
      <Text variant="headline">{preventTimeWrapping(describeTrend(outlook))}</Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.items}
      >
        {items.map((item) =>
          "scores" in item ? (
            <HourColumn key={item.isForecast ? item.timeMs : "now"} hour={item} />
          ) : (
            <SunMark key={item.name} event={item} />
          ),
        )}
      </ScrollView>
    </Card>
  );
}

function SunMark({ event: { name, timeMs } }: { event: SunEvent }) {
  const title = formatSentenceCase(name);
  const time = formatClockTime(timeMs);
  return (
    <View accessible role="group" aria-label={`${title} at ${time}`} style={styles.sunMark}>
      <Icon symbol={OUTLOOK_SYMBOLS[name]} size={26} color={name === "sunrise" ? "sun" : "moon"} />
      <Text variant="caption" color="textSecondary" style={styles.sunTitle}>
        {title}
      </Text>
      <Text variant="captionStrong">{time}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.lg },
  items: { paddingHorizontal: SPACING.sm },
  sunMark: { paddingHorizontal: 6, alignItems: "center", justifyContent: "flex-end" },
  sunTitle: { marginTop: SPACING.sm },
});
