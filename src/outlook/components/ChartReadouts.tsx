import { formatCompassPoint, MISSING_VALUE } from "@/format";
import { CHART_COLORS } from "@/outlook/dayCharts";
import {
  formatValueRange,
  getValueRange,
  getWeatherRange,
  type ValueRange,
} from "@/outlook/daySummary";
import type { ScoreSubject } from "@/scoring/activities";
import type { ScoredAssessment } from "@/scoring/assessment";
import { getRating } from "@/scoring/rating";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import type { ColorName } from "@/ui/theme";

/** `hours` holds the selected hour when `isSelection`, otherwise every hour of daylight. */
type Props = { hours: ScoredAssessment[]; isSelection: boolean };

export function ScoreReadout({ hours, isSelection, subject }: Props & { subject: ScoreSubject }) {
  const [hour] = hours;
  const rating = isSelection && hour && getRating(hour.scores[subject].value, hour.hazards);
  const range = getValueRange(hours.map(({ scores }) => scores[subject].value));
  return (
    <Row justify="space-between" wrap>
      <SeriesValue name="Score" range={range} color={CHART_COLORS.score} />
      {rating && (
        <Text variant="label" color={rating.tone}>
          {rating.label}
        </Text>
      )}
      {!isSelection && (
        <Text variant="caption" color="textSecondary">
          In daylight
        </Text>
      )}
    </Row>
  );
}

export function WindReadout({ hours, isSelection }: Props) {
  const { windMph, windDirDeg = null } = hours[0]?.weather ?? {};
  const hasDirection = isSelection && windMph !== 0 && windDirDeg !== null;
  return (
    <Row justify="space-between" wrap>
      <SeriesValue
        name="Wind"
        range={getWeatherRange(hours, "windMph")}
        color={CHART_COLORS.wind}
        suffix={hasDirection ? ` mph ${formatCompassPoint(windDirDeg)}` : " mph"}
      />
      <SeriesValue
        name="Gusts"
        range={getWeatherRange(hours, "gustMph")}
        color={CHART_COLORS.gust}
      />
    </Row>
  );
}

type SeriesValueProps = {
  name: string;
  range: ValueRange | null;
  color: ColorName;
  suffix?: string;
};

/** A series' name and its value or range, in the color of its line. */
function SeriesValue({ name, range, color, suffix = "" }: SeriesValueProps) {
  return (
    <Text variant="callout" color="textSecondary">
      {name}{" "}
      <Text variant="headline" color={color}>
        {range ? formatValueRange(range) + suffix : MISSING_VALUE}
      </Text>
    </Text>
  );
}
