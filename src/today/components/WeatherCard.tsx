import { StyleSheet } from "react-native";
import type { Conditions } from "@/api/generated";
import { SkyIcon } from "@/conditions/components/SkyIcon";
import { formatObservedAt, isStale } from "@/conditions/freshness";
import { classifySky } from "@/conditions/sky";
import { formatSentenceCase, formatTemperature, NOT_REPORTED } from "@/format";
import type { Assessment } from "@/scoring/assessment";
import { getNextSunEvent } from "@/time/daylight";
import { formatClockTime } from "@/time/format";
import { getScoreLinkProps } from "@/today/scoreLink";
import { Card } from "@/ui/Card";
import { CardHeader } from "@/ui/CardHeader";
import { Divider } from "@/ui/Divider";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Row } from "@/ui/Row";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";

type Props = { conditions: Conditions; assessment: Assessment };

function describeCurrentWeather({ conditions, assessment }: Props): string {
  const { sky, observedAt } = conditions;
  const { timeMs, weather } = assessment;
  // The header shows the temperature's time, so a sky that is much older states its own.
  const isSkyOutdated = isStale(observedAt.sky, timeMs) && observedAt.sky !== observedAt.tempF;
  const skyTime = isSkyOutdated ? ` as of ${formatObservedAt(observedAt.sky, timeMs)}` : "";
  const details = [
    sky !== null && formatSentenceCase(sky) + skyTime,
    weather.precipPct !== null && `${weather.precipPct}% chance of rain`,
  ];
  return details.filter(Boolean).join(" · ") || NOT_REPORTED;
}

export function WeatherCard({ conditions, assessment }: Props) {
  const { sky, tempF, nextPeriodName, nextPeriodText, nextPeriodTempF, observedAt } = conditions;
  const { timeMs, isNight } = assessment;
  const sunEvent = getNextSunEvent(timeMs);
  const observedTitle = isStale(observedAt.tempF, timeMs) ? "Last reported" : "Now";
  return (
    <Card {...getScoreLinkProps()} style={styles.card}>
      <CardHeader
        symbol={SYMBOLS.temperature}
        title="Weather"
        detail={formatObservedAt(observedAt.tempF, timeMs)}
      />
      <WeatherRow
        title={conditions.isTempForecast ? "Forecast" : observedTitle}
        subtitle={describeCurrentWeather({ conditions, assessment })}
        sky={sky}
        tempF={tempF}
        isNight={isNight}
      />
      <Divider />
      <WeatherRow
        title={nextPeriodName ?? "Later"}
        subtitle={formatSentenceCase(nextPeriodText ?? NOT_REPORTED)}
        sky={nextPeriodText}
        tempF={nextPeriodTempF}
        isNight={/night/i.test(nextPeriodName ?? "")}
      />
      <Row justify="space-between" wrap>
        <Text variant="caption" color="textSecondary">
          {formatSentenceCase(sunEvent.name)} {formatClockTime(sunEvent.timeMs)}
        </Text>
        {observedAt.nextPeriod !== null && (
          <Text variant="caption" color="textSecondary">
            Forecast issued {formatObservedAt(observedAt.nextPeriod, timeMs)}
          </Text>
        )}
      </Row>
    </Card>
  );
}

type WeatherRowProps = Pick<Conditions, "sky" | "tempF"> & {
  title: string;
  subtitle: string;
  isNight: boolean;
};

function WeatherRow({ title, subtitle, sky, tempF, isNight }: WeatherRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={
        sky === null ? (
          <Icon symbol={SYMBOLS.temperature} size={30} />
        ) : (
          <SkyIcon kind={classifySky(sky)} isNight={isNight} size={30} />
        )
      }
      trailing={<Text variant="sheetTitle">{formatTemperature(tempF)}</Text>}
    />
  );
}

const styles = StyleSheet.create({ card: { gap: 2 } });
